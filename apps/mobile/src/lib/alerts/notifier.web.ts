import {
  IN_APP_ONLY,
  type NotificationPermission,
  type Notifier,
} from "@companion/sync/alerts/notifier";

export function requestPermission(): Promise<NotificationPermission> {
  return IN_APP_ONLY.permission();
}

export function createNotifier(): Notifier {
  return IN_APP_ONLY;
}
