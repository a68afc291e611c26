import { badgesFor, lastRotation } from "./count";
import { joinSpans, runsOf } from "./runs";
import type { Streak } from "./streak";

/**
 * The streak of a player who made the opens of both. So yesterday's backup
 * carries on from today's open, and one from before a break stays history.
 */
export function mergeStreaks(a: Streak, b: Streak): Streak {
  const opened = joinSpans([...a.opened, ...b.opened]);
  const runs = runsOf(opened);
  // An extra open moves the days on which shields come, which can cost one at
  // the cap. A merge must not shorten a streak, so the two compete as well.
  const [current = a] = [
    ...[a, b].map((streak) => ({ ...streak, last: lastRotation(streak) })),
    ...runs.slice(-1),
  ].sort(
    (x, y) => y.last - x.last || y.count - x.count || y.shields - x.shields,
  );
  const best = runs.reduce(
    (most, { count }) => Math.max(most, count),
    Math.max(a.best, b.best),
  );
  return {
    count: current.count,
    best,
    shields: current.shields,
    lastResetCounted:
      Math.max(a.lastResetCounted ?? 0, b.lastResetCounted ?? 0) || null,
    badges: badgesFor(best, [...a.badges, ...b.badges]),
    opened,
    heardAt: Math.max(a.heardAt, b.heardAt),
  };
}
