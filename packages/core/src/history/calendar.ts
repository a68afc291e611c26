import { rotationDay } from "../store/rotation";
import type { Snapshot } from "../store/storefront";
import { localDay } from "../time";

// Days are written "2027-01-06" and months "2027-01", on the phone's calendar.

export function monthOf(day: string): string {
  return day.slice(0, 7);
}

/** Local noon, which no change of the clocks moves to another date. */
export function noonOf(day: string): number {
  const [year = 0, month = 1, date = 1] = day.split("-").map(Number);
  return new Date(year, month - 1, date, 12).getTime();
}

export function addMonths(month: string, count: number): string {
  const date = new Date(noonOf(month));
  date.setMonth(date.getMonth() + count);
  return monthOf(localDay(date.getTime()));
}

/**
 * A month's snapshots by day. Where the reset is at local midnight, a change
 * of the clocks can put two rotations on one day.
 */
export function storesByDay(
  snapshots: Snapshot[],
  month: string,
): Record<string, Snapshot[]> {
  const days: Record<string, Snapshot[]> = {};
  for (const snapshot of snapshots) {
    const day = rotationDay(snapshot.resetsAt);
    if (monthOf(day) === month) (days[day] ??= []).push(snapshot);
  }
  return days;
}
