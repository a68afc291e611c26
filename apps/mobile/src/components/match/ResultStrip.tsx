import type { ReactElement } from "react";
import { View } from "react-native";

import Svg, { Rect } from "react-native-svg";

import type { RoundLine } from "@companion/core/match/rounds";
import { colors } from "@companion/ui/colors";

const STEP = 14;
const PERIOD_GAPS = { "first-half": 0, "second-half": 6, overtime: 12 };

/** A round won sits high and a round lost sits low, with a gap at each half. */
export default function ResultStrip({
  rounds,
}: {
  rounds: RoundLine[];
}): ReactElement {
  const leftOf = ({ number, period }: RoundLine): number =>
    (number - 1) * STEP + PERIOD_GAPS[period];
  const width = Math.max(...rounds.map(leftOf)) + STEP - 3;
  const won = rounds.filter((line) => line.won).map(({ number }) => number);
  return (
    <View
      accessible
      role="img"
      aria-label={`Rounds won: ${won.join(", ") || "none"}`}
      className="mt-2 w-full"
      style={{ maxWidth: width }}
    >
      <Svg
        width="100%"
        height={24}
        viewBox={`0 0 ${width} 24`}
        preserveAspectRatio="none"
      >
        {rounds.map((line) => (
          <Rect
            key={line.number}
            x={leftOf(line)}
            y={line.won ? 0 : 10}
            width={STEP - 3}
            height={14}
            fill={line.won ? colors.win : colors.loss}
          />
        ))}
      </Svg>
    </View>
  );
}
