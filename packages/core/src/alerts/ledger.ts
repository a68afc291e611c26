import { rotationNumber } from "../store/rotation";
import type { Alert, Draft } from "./alert";

export const ID_PREFIX = "alert/";

/** What a ledger is brought up to date with. */
export interface Drafts {
  list: Draft[];
  /** When Riot last answered. Unlike `now`, a wrong phone clock cannot move it. */
  knownAt: number;
  /** Past alerts that ended before this are forgotten. */
  keepFrom: number;
  now: number;
}

function idOf({ accountId, topic, endsAt }: Draft): string {
  return `${ID_PREFIX}${accountId ?? "all"}/${topic}/${rotationNumber(endsAt)}`;
}

/** Riot can move the end of a market or bundle. While it runs, it is one period. */
function isAlertOf(alert: Alert, draft: Draft, knownAt: number): boolean {
  return (
    alert.topic === draft.topic &&
    (alert.id === idOf(draft) || alert.endsAt > knownAt)
  );
}

export function draftOf(
  alert: Alert,
  { list, knownAt }: Drafts,
): Draft | undefined {
  return list.find((draft) => isAlertOf(alert, draft, knownAt));
}

/** The drafts that have no alert yet and are still worth one. */
export function newDrafts(alerts: Alert[], drafts: Drafts): Draft[] {
  return drafts.list.filter(
    (draft) =>
      drafts.now < (draft.makeBy ?? Infinity) &&
      !alerts.some((alert) => isAlertOf(alert, draft, drafts.knownAt)),
  );
}

export function withNewAlerts(alerts: Alert[], drafts: Drafts): Alert[] {
  const added = newDrafts(alerts, drafts).map(
    ({ makeBy, ...draft }): Alert => ({
      ...draft,
      id: idOf(draft),
      at: Math.max(draft.at, drafts.now),
      isSeen: draft.isQuiet,
      stage: "waiting",
    }),
  );
  return added.length > 0 ? [...alerts, ...added] : alerts;
}

function changed(alert: Alert, changes: Partial<Alert>): Alert {
  const keys = Object.keys(changes) as (keyof Alert)[];
  const isSame = keys.every((key) => alert[key] === changes[key]);
  return isSame ? alert : { ...alert, ...changes };
}

function revise(
  alert: Alert,
  drafts: Drafts,
  pendingIds: ReadonlySet<string>,
): Alert | null {
  const { now, keepFrom } = drafts;
  const draft = draftOf(alert, drafts);
  // The system was handed it and holds it no longer: so it was shown.
  const wasShown =
    alert.stage === "done" ||
    (alert.stage !== "waiting" && !pendingIds.has(alert.id));

  // Once the account is signed in again, its alert would only mislead.
  if (!draft && (alert.kind === "signIn" || alert.endsAt < keepFrom))
    return null;
  if (wasShown)
    return changed(alert, { stage: "done", endsAt: (draft ?? alert).endsAt });
  // One that ended before it could be sent stays in the app's list.
  if (!draft)
    return alert.endsAt <= now ? changed(alert, { stage: "waiting" }) : null;
  // It is on its way to the screen, and sending it again could show it twice.
  if (alert.stage === "scheduled" && Math.max(alert.at, draft.at) <= now)
    return alert;

  const { title, body, endsAt } = draft;
  const at = draft.at > now ? draft.at : Math.min(alert.at, now);
  const revised = changed(alert, { title, body, at, endsAt });
  return revised !== alert && alert.stage === "scheduled"
    ? { ...revised, stage: "parked" }
    : revised;
}

/**
 * Marks what the system has shown, rewords what it has not, and drops what is
 * no longer called for. With no change, it returns the same list.
 */
export function reviseAlerts(
  alerts: Alert[],
  drafts: Drafts,
  pendingIds: ReadonlySet<string>,
): Alert[] {
  const revised = alerts.map((alert) => revise(alert, drafts, pendingIds));
  return revised.every((alert, index) => alert === alerts[index])
    ? alerts
    : revised.filter((alert) => alert !== null);
}

/** Gives the chosen alerts this stage, and the times that they carry. */
export function withStage(
  alerts: Alert[],
  chosen: Alert[],
  stage: Alert["stage"],
): Alert[] {
  if (chosen.length === 0) return alerts;
  const times = new Map(chosen.map(({ id, at }) => [id, at]));
  return alerts.map((alert) => {
    const at = times.get(alert.id);
    return at === undefined ? alert : { ...alert, at, stage };
  });
}

/** Whether the system should be holding a notification for it. */
export function isHeld({ stage }: Alert): boolean {
  return stage === "parked" || stage === "scheduled";
}
