import { noonOf } from "./calendar";

const formats = new Map<string, Intl.DateTimeFormat>();

/** A formatter is slow to build on a phone, and a month has 31 labels. */
function label(day: string, options: Intl.DateTimeFormatOptions): string {
  const key = JSON.stringify(options);
  const format =
    formats.get(key) ?? new Intl.DateTimeFormat(undefined, options);
  formats.set(key, format);
  return format.format(noonOf(day));
}

/** "January 2027". */
export function monthLabel(month: string): string {
  return label(month, { month: "long", year: "numeric" });
}

/** "Tuesday, January 5", or "Today" for the day of the running rotation. */
export function dayLabel(day: string, today: string): string {
  if (day === today) return "Today";
  return label(day, { weekday: "long", day: "numeric", month: "long" });
}

/** The seven short names, from `firstDay` on. Sunday is 0. */
export function weekdayLabels(firstDay: number): string[] {
  // 2023 began on a Sunday.
  return Array.from({ length: 7 }, (_, index) =>
    label(`2023-01-${1 + firstDay + index}`, { weekday: "short" }),
  );
}
