import type { ReactElement } from "react";
import { ScrollView, View } from "react-native";

import { byPeriod, type RoundLine } from "@companion/core/match/rounds";
import Card from "@/components/Card";
import Text from "@/components/Text";
import { dotted, SIDE_NAMES, tally } from "@/lib/match/words";

import RoundCell from "./RoundCell";

const PERIOD_NAMES = {
  "first-half": "Rounds",
  "second-half": "Second half",
  overtime: "Overtime",
};

export default function RoundStrip({
  lines,
  current,
  onPick,
}: {
  lines: RoundLine[];
  current: number;
  onPick(number: number): void;
}): ReactElement {
  return (
    <Card>
      <ScrollView horizontal>
        {byPeriod(lines).map(({ period, side, won, lost, lines }, index) => (
          <View
            key={period}
            className={`gap-1 px-1.5 py-2 ${index > 0 ? "border-outline border-l" : ""}`}
          >
            <Text size="caption" tone="muted" className="px-1.5">
              {dotted(
                side && period !== "overtime"
                  ? SIDE_NAMES[side]
                  : PERIOD_NAMES[period],
                tally(won, lost),
              )}
            </Text>
            <View className="flex-row">
              {lines.map((line) => (
                <RoundCell
                  key={line.number}
                  line={line}
                  isCurrent={line.number === current}
                  onPress={() => onPick(line.number)}
                />
              ))}
            </View>
          </View>
        ))}
      </ScrollView>
    </Card>
  );
}
