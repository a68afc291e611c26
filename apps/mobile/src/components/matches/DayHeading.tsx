import type { ReactElement } from "react";
import { View } from "react-native";

import { dayName, type DayHeading as Day } from "@companion/core/matches/list";
import { spokenTally, tallyText } from "@companion/core/matches/tally";
import { rrText } from "@companion/core/rank/rr";
import Section from "@/components/Section";
import { dotted } from "@/lib/match/words";
import { useNow } from "@/lib/time/use-clock";

export default function DayHeading({ day }: { day: Day }): ReactElement {
  const now = useNow();
  const rr = day.netRr !== null && rrText(day.netRr);
  return (
    <View className="pb-2">
      <Section
        title={dayName(day.at, now)}
        note={dotted(tallyText(day.tally), rr)}
        spokenNote={dotted(spokenTally(day.tally), rr)}
      />
    </View>
  );
}
