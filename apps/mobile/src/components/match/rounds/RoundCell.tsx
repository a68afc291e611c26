import type { ReactElement } from "react";
import { View } from "react-native";

import Svg, { Circle, Rect } from "react-native-svg";

import { plural } from "@companion/core/format";
import type { RoundEnding } from "@companion/core/match/match";
import { ACE } from "@companion/core/match/performance";
import { ENDING_NAMES, type RoundLine } from "@companion/core/match/rounds";
import { colors } from "@companion/ui/colors";
import Icon, { type IconName } from "@/components/Icon";
import Text from "@/components/Text";
import Touchable from "@/components/Touchable";
import { TONE_WASHES } from "@/lib/match/washes";
import { SIDE_NAMES } from "@/lib/match/words";

const ICONS: Record<RoundEnding, IconName> = {
  elimination: "skull-outline",
  defuse: "content-cut",
  detonation: "bomb",
  time: "timer-outline",
  other: "flag-outline",
};

/** High if won and low if lost, with its side, how it ended and a dot for each kill. */
export default function RoundCell({
  line: { number, won, side, round, kills },
  isCurrent,
  onPress,
}: {
  line: RoundLine;
  isCurrent: boolean;
  onPress(): void;
}): ReactElement {
  const tone = won ? "win" : "loss";
  const top = won ? 0 : 16;
  const dots = Math.min(kills, ACE);
  const spoken = [
    `Round ${number}`,
    won ? "won" : "lost",
    side && SIDE_NAMES[side],
    ENDING_NAMES[round.ending],
    plural(kills, "kill"),
    isCurrent && "selected",
  ];
  return (
    <Touchable
      aria-label={spoken.filter(Boolean).join(", ")}
      onPress={onPress}
      className={`min-w-11 items-center gap-1 border py-1 ${isCurrent ? "border-accent-ink bg-accent-wash" : "border-transparent"}`}
    >
      <View className="flex-row items-center gap-0.5">
        {side && (
          <Icon
            name={side === "attack" ? "sword" : "shield-outline"}
            tone="muted"
            size={12}
          />
        )}
        <Text size="caption" tone={isCurrent ? "ink" : "muted"}>
          {number}
        </Text>
      </View>
      <View>
        <Svg width={34} height={58}>
          <Rect y={top} width={34} height={32} fill={TONE_WASHES[tone]} />
          <Rect y={won ? 0 : 46} width={34} height={2} fill={colors[tone]} />
          {Array.from({ length: dots }, (_, dot) => (
            <Circle
              key={dot}
              cx={17 + 6.5 * (dot - (dots - 1) / 2)}
              cy={55}
              r={2}
              fill={colors.ink}
            />
          ))}
        </Svg>
        <View
          className="absolute h-8 w-[34px] items-center justify-center"
          style={{ top }}
        >
          <Icon name={ICONS[round.ending]} tone={tone} size={18} />
        </View>
      </View>
    </Touchable>
  );
}
