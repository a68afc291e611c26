import * as v from "valibot";

export const ALERT_KINDS = [
  "wish",
  "lastCall",
  "daily",
  "market",
  "signIn",
] as const;

export type AlertKind = (typeof ALERT_KINDS)[number];

/** Each kind's switch in Settings, and its channel on Android. */
export const KIND_LABELS: Record<AlertKind, { name: string; about: string }> = {
  wish: {
    name: "Wishlist alerts",
    about: "A wished skin is in the store, the Night Market or a bundle.",
  },
  lastCall: {
    name: "Last call",
    about: "A wished skin's offer is about to end.",
  },
  daily: { name: "Daily store", about: "The new skins, after each reset." },
  market: { name: "Night Market", about: "A Night Market has opened." },
  signIn: {
    name: "Sign-in needed",
    about: "Alerts have stopped for an account.",
  },
};

export const AlertSchema = v.object({
  /** Also its notification's id, so that sending it again replaces it. */
  id: v.string(),
  /** What it is about. One topic has one alert per offer period. */
  topic: v.string(),
  kind: v.picklist(ALERT_KINDS),
  /** Null for the plain reminder, which speaks for every account. */
  accountId: v.nullable(v.string()),
  title: v.string(),
  body: v.string(),
  /** The route that a tap opens. */
  link: v.string(),
  /** When it is due. */
  at: v.number(),
  /** When it stops being true. */
  endsAt: v.number(),
  /** Tells the player nothing new, so it makes no sound and gets no badge. */
  isQuiet: v.boolean(),
  isSeen: v.boolean(),
  /**
   * waiting: the system does not have it.
   * parked: the system holds it for a time that never comes.
   * scheduled: the system holds it for its own time.
   * done: it was shown, by the system or only in the app's list.
   */
  stage: v.picklist(["waiting", "parked", "scheduled", "done"]),
});

export type Alert = v.InferOutput<typeof AlertSchema>;

/** An alert that the saved data calls for, whether or not it exists yet. */
export interface Draft extends Omit<Alert, "id" | "isSeen" | "stage"> {
  /** If it does not exist by then, it is not worth making. */
  makeBy?: number;
}

const BADGED: AlertKind[] = ["wish", "lastCall", "signIn"];

/** Whether it counts on the Wishlist tab's badge. A last call that is over does not. */
export function isUnseen(alert: Alert, now: number): boolean {
  if (alert.kind === "lastCall" && alert.endsAt <= now) return false;
  return BADGED.includes(alert.kind) && !alert.isSeen && alert.at <= now;
}

/** The alerts that are due, newest first. */
export function dueAlerts(alerts: Alert[], now: number): Alert[] {
  return alerts.filter(({ at }) => at <= now).sort((a, b) => b.at - a.at);
}
