import type { ReactElement } from "react";

// The package's root would also load its agenda, timeline and lists.
import Calendar from "react-native-calendars/src/calendar";

import { colors } from "@companion/ui/colors";
import { firstWeekday } from "@/lib/history/first-weekday";

import DayCell from "./DayCell";
import Weekdays from "./Weekdays";

const THEME = { calendarBackground: colors.card, weekVerticalMargin: 0 };

export default function MonthGrid({
  month,
  savedDays,
  selected,
  today,
  onSelect,
}: {
  month: string;
  savedDays: string[];
  selected: string;
  today: string;
  onSelect(day: string): void;
}): ReactElement {
  const marks = Object.fromEntries(
    [...savedDays, selected, today].map((day) => [
      day,
      {
        marked: savedDays.includes(day),
        selected: day === selected,
        today: day === today,
      },
    ]),
  );
  return (
    <Calendar
      key={month}
      current={`${month}-01`}
      firstDay={firstWeekday()}
      markedDates={marks}
      hideExtraDays
      disableMonthChange
      customHeader={Weekdays}
      dayComponent={DayCell}
      onDayPress={({ dateString }) => onSelect(dateString)}
      theme={THEME}
      style={{ paddingLeft: 0, paddingRight: 0 }}
    />
  );
}
