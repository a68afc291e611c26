export const HOUR = 3_600_000;
export const DAY = 24 * HOUR;

/** Days since 1970. The store resets when this changes, at 00:00 UTC. */
export function dayOf(time: number): number {
  return Math.floor(time / DAY);
}

export function secondsUntilDay(day: number, time: number): number {
  return Math.floor((day * DAY - time) / 1000);
}
