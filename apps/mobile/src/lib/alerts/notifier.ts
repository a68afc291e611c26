import type { Notifier } from "@companion/sync/alerts/notifier";

export function createNotifier(): Notifier {
  return {
    schedule: async () => "",
    cancel: async () => {},
    permission: async () => "denied",
  };
}
