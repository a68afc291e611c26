import { formatTime } from "../format";
import { rotationStart } from "../store/rotation";
import { MINUTE } from "../time";

const AFTER_RESET = 5 * MINUTE;

/** When the daily notification is due, in the rotation that ends at `resetsAt`. */
export function dailyTime(
  resetsAt: number,
  dailyMinute: number | null,
): number {
  const start = rotationStart(resetsAt);
  if (dailyMinute === null) return start + AFTER_RESET;
  const date = new Date(start);
  date.setHours(0, dailyMinute, 0, 0);
  if (date.getTime() < start) {
    date.setDate(new Date(start).getDate() + 1);
    date.setHours(0, dailyMinute, 0, 0);
  }
  // When the clocks go back, a rotation can lack the chosen time altogether.
  const time = Math.min(date.getTime(), resetsAt - AFTER_RESET);
  return Math.max(time, start + AFTER_RESET);
}

const NIGHT = { from: 23, until: 8 };

/** By the phone's local time. */
export function isNight(time: number): boolean {
  const hour = new Date(time).getHours();
  return hour >= NIGHT.from || hour < NIGHT.until;
}

/** "23:00 to 8:00". */
export function describeNight(): string {
  return [NIGHT.from, NIGHT.until]
    .map((hour) => describeDailyMinute(hour * 60))
    .join(" to ");
}

/** Every half hour, as minutes past midnight. */
export const DAILY_MINUTES = Array.from({ length: 48 }, (_, step) => step * 30);

export function describeDailyMinute(dailyMinute: number | null): string {
  if (dailyMinute === null) return "Just after the reset";
  return formatTime(new Date(2001, 0, 15, 0, dailyMinute).getTime());
}
