import { getCalendars } from "expo-localization";

/** The day on which the phone's weeks begin. Sunday is 0. */
export function firstWeekday(): number {
  return (getCalendars()[0]?.firstWeekday ?? 1) - 1;
}
