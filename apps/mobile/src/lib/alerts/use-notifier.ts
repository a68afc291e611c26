import { IN_APP_ONLY, type Notifier } from "@companion/sync/alerts/notifier";
import { useRuntime } from "@/lib/runtime/use-runtime";

/** The demo never reaches the system, so it cannot disturb a real account's alerts. */
export function useNotifier(): Notifier {
  const { sync, demo } = useRuntime();
  return demo ? IN_APP_ONLY : sync.ports.notifier;
}
