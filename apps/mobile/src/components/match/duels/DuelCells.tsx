import type { ReactElement } from "react";
import { View } from "react-native";

import Svg, { G, Rect, Text } from "react-native-svg";

import type { Duel } from "@companion/core/match/duels";
import { colors } from "@companion/ui/colors";
import { fonts } from "@companion/ui/fonts";
import { TONE_WASHES } from "@/lib/match/washes";
import { tally, tallyTone } from "@/lib/match/words";

/** One row of the matrix. */
export default function DuelCells({ duels }: { duels: Duel[] }): ReactElement {
  const across = (cells: number): string => `${(100 * cells) / duels.length}%`;
  return (
    <View className="flex-1">
      <Svg width="100%" height={40}>
        {duels.map(({ opponent, won, lost }, index) => {
          const tone = tallyTone(won, lost);
          return (
            <G key={opponent.seat}>
              <Rect
                x={across(index + 0.04)}
                y={2}
                width={across(0.92)}
                height={36}
                fill={TONE_WASHES[tone]}
              />
              <Text
                x={across(index + 0.5)}
                y={25}
                fontSize={14}
                fontFamily={fonts.medium}
                textAnchor="middle"
                fill={colors[tone]}
              >
                {tally(won, lost)}
              </Text>
            </G>
          );
        })}
      </Svg>
    </View>
  );
}
