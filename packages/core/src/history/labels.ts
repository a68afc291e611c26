import { dateFormat } from "../format";
import { noonOf } from "./calendar";

const formatMonth = dateFormat({ month: "long", year: "numeric" });
const formatDay = dateFormat({
  weekday: "long",
  day: "numeric",
  month: "long",
});
const formatWeekday = dateFormat({ weekday: "short" });

/** "January 2027". */
export function monthLabel(month: string): string {
  return formatMonth(noonOf(month));
}

/** "Tuesday, January 5", or "Today" for the day of the running rotation. */
export function dayLabel(day: string, today: string): string {
  if (day === today) return "Today";
  return formatDay(noonOf(day));
}

/** The seven short names, from `firstDay` on. Sunday is 0. */
export function weekdayLabels(firstDay: number): string[] {
  // 2023 began on a Sunday.
  return Array.from({ length: 7 }, (_, index) =>
    formatWeekday(noonOf(`2023-01-${1 + firstDay + index}`)),
  );
}
