export type NotificationPermission = "granted" | "denied" | "undetermined";

export interface NotificationOptions {
  /** The route that a tap opens. */
  link?: string;
}

/** Local notifications. */
export interface Notifier {
  /** Returns the id that `cancel` takes. */
  schedule(
    at: number,
    title: string,
    body: string,
    options?: NotificationOptions,
  ): Promise<string>;
  cancel(id: string): Promise<void>;
  permission(): Promise<NotificationPermission>;
}
