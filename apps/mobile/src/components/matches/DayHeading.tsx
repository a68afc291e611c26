import type { ReactElement } from "react";
import { View } from "react-native";

import { dayName, type DayHeading as Day } from "@companion/core/matches/list";
import { tallyText } from "@companion/core/matches/tally";
import { rrText } from "@companion/core/rank/rr";
import Section from "@/components/Section";
import { useNow } from "@/lib/time/use-clock";

export default function DayHeading({ day }: { day: Day }): ReactElement {
  const now = useNow();
  const parts = [tallyText(day.tally), day.netRr !== null && rrText(day.netRr)];
  return (
    <View className="pb-2">
      <Section
        title={dayName(day.at, now)}
        note={parts.filter(Boolean).join(" · ")}
      />
    </View>
  );
}
