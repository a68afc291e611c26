import { DAY } from "../time";
import { lastRotation } from "./count";
import { runsOf } from "./runs";
import { DAYS_PER_SHIELD, MOST_SHIELDS, type Streak } from "./streak";

export interface PastRun {
  /** The resets that began its first and last opened rotations. */
  from: number;
  to: number;
  count: number;
  shieldsUsed: number;
}

export type DayState = "opened" | "shielded" | "missed" | "before";

function startOf(streak: Streak, rotation: number): number {
  const daysBack = lastRotation(streak) - rotation;
  return (streak.lastResetCounted ?? 0) - daysBack * DAY;
}

/** Every streak so far, the current one first. */
export function pastRuns(streak: Streak): PastRun[] {
  return runsOf(streak.opened)
    .map(({ first, last, count }) => ({
      from: startOf(streak, first),
      to: startOf(streak, last),
      count,
      shieldsUsed: last - first + 1 - count,
    }))
    .reverse();
}

/** The last counted rotation and those before it, oldest first. */
export function recentDays(
  streak: Streak,
  length: number,
): { startsAt: number; state: DayState }[] {
  const runs = runsOf(streak.opened);
  const stateOf = (day: number): DayState => {
    if (streak.opened.some(([first, last]) => first <= day && day <= last))
      return "opened";
    if (runs.some(({ first, last }) => first < day && day < last))
      return "shielded";
    return day > (runs[0]?.first ?? Infinity) ? "missed" : "before";
  };
  return Array.from({ length }, (_, index) => {
    const day = lastRotation(streak) - length + 1 + index;
    return { startsAt: startOf(streak, day), state: stateOf(day) };
  });
}

/** Null while no more shields can be held. */
export function daysToNextShield({ count, shields }: Streak): number | null {
  if (shields >= MOST_SHIELDS) return null;
  return DAYS_PER_SHIELD - (count % DAYS_PER_SHIELD);
}
