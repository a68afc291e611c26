import type { AlertKind } from "@companion/core/alerts/alert";

export type NotificationPermission = "granted" | "denied" | "undetermined";

export interface NotificationOptions {
  /** Replaces, in one step, the pending notification that has this id. */
  id?: string;
  /** The route that a tap opens. */
  link?: string;
  /** The account to open it under. */
  accountId?: string | null;
  /** Picks the channel on Android. */
  kind?: AlertKind;
  isSilent?: boolean;
}

/** Local notifications. Times are by the phone's own clock. */
export interface Notifier {
  /** Returns the id that `cancel` takes. A time in the past means at once. */
  schedule(
    at: number,
    title: string,
    body: string,
    options?: NotificationOptions,
  ): Promise<string>;
  /** Takes it back, whether it is pending or on show. */
  cancel(id: string): Promise<void>;
  permission(): Promise<NotificationPermission>;
  /** The ids that are scheduled and have not been shown. */
  pending(): Promise<string[]>;
}

/** For where the system must be left alone. Alerts then show only in the app. */
export const IN_APP_ONLY: Notifier = {
  schedule: async () => "",
  cancel: async () => {},
  permission: async () => "denied",
  pending: async () => [],
};
