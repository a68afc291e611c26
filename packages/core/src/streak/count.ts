import { nextReset, rotationNumber, rotationStart } from "../store/rotation";
import type { Snapshot } from "../store/storefront";
import { DAY } from "../time";
import { extend, joinSpans, runsOf } from "./runs";
import { BADGE_DAYS, type Span, type Streak } from "./streak";

/** The newest store of any account: the last that Riot said of the time. */
type LastStore = Pick<Snapshot, "resetsAt" | "fetchedAt">;

/** Before any store is saved, resets are taken to be at midnight UTC. */
const NO_STORE: LastStore = { resetsAt: 0, fetchedAt: 0 };

export function lastRotation({ lastResetCounted }: Streak): number {
  return lastResetCounted === null
    ? -1
    : rotationNumber(lastResetCounted + DAY);
}

export function badgesFor(best: number, held: number[]): number[] {
  const reached = BADGE_DAYS.filter((days) => days <= best);
  return [...new Set([...held, ...reached])].sort((a, b) => a - b);
}

/**
 * A store fetched after an open, yet for an earlier rotation, shows that the
 * phone's clock was ahead. Left in, such an open would break the streak and
 * stop all counting until its date came.
 */
function withoutFutureOpens(streak: Streak, store: LastStore): Streak {
  const today = rotationNumber(store.resetsAt);
  if (store.fetchedAt <= streak.heardAt || lastRotation(streak) <= today)
    return streak;
  const opened = streak.opened
    .filter(([first]) => first <= today)
    .map(([first, last]): Span => [first, Math.min(last, today)]);
  const run = runsOf(opened).at(-1);
  return {
    ...streak,
    opened,
    count: run?.count ?? 0,
    shields: run?.shields ?? 0,
    lastResetCounted: run
      ? rotationStart(store.resetsAt) - (today - run.last) * DAY
      : null,
  };
}

/** The streak once the app is opened. It is the same object if nothing changes. */
export function countOpen(
  saved: Streak,
  now: number,
  store: LastStore = NO_STORE,
): Streak {
  const streak = withoutFutureOpens(saved, store);
  const resetsAt = nextReset(store.resetsAt, now);
  const today = rotationNumber(resetsAt);
  const last = lastRotation(streak);
  if (today <= last) return streak;

  const { count, shields } = extend(
    { first: last, last, count: streak.count, shields: streak.shields },
    [today, today],
  );
  const best = Math.max(streak.best, count);
  return {
    count,
    best,
    shields,
    lastResetCounted: rotationStart(resetsAt),
    badges: badgesFor(best, streak.badges),
    opened: joinSpans([...streak.opened, [today, today]]),
    heardAt: Math.max(streak.heardAt, store.fetchedAt),
  };
}

/** When the streak is lost unless the app is opened again, shields included. */
export function breaksAt({ lastResetCounted, shields }: Streak): number {
  return (lastResetCounted ?? 0) + (2 + shields) * DAY;
}
