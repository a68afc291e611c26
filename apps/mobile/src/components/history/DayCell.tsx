import type { ReactElement } from "react";
import { View } from "react-native";

import type { DateData } from "react-native-calendars";

import { dayLabel } from "@companion/core/history/labels";
import Text from "@/components/Text";
import Touchable from "@/components/Touchable";

/** The calendar's own cell is round, and too small for a thumb. */
export default function DayCell({
  date,
  marking = {},
  onPress,
}: {
  date?: DateData;
  marking?: { marked?: boolean; selected?: boolean; today?: boolean };
  onPress?(date: DateData): void;
}): ReactElement | null {
  if (!date) return null;
  const { marked, selected, today } = marking;
  const label = [
    ...(today ? ["Today"] : []),
    dayLabel(date.dateString, ""),
    marked ? "store saved" : "no store",
    ...(selected ? ["selected"] : []),
  ].join(", ");
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress?.(date)}
      className={`items-center justify-center self-stretch border pb-1.5 ${selected ? "bg-accent" : ""} ${today ? "border-accent-ink" : "border-card"}`}
    >
      <Text
        size="small"
        tone={marked || selected ? "ink" : "muted"}
        maxFontSizeMultiplier={1.6}
      >
        {date.day}
      </Text>
      {marked && (
        <View
          testID="day-dot"
          className={`absolute bottom-1.5 size-1 ${selected ? "bg-ink" : "bg-accent-ink"}`}
        />
      )}
    </Touchable>
  );
}
