import type { ReactElement } from "react";

import { G, Rect, Text } from "react-native-svg";

import { colors } from "@companion/ui/colors";
import { fonts } from "@companion/ui/fonts";

/** A numbered death, inside an `Svg`: square for a teammate's, round for an opponent's. */
export default function DeathMark({
  x,
  y,
  number,
  isTeammate,
}: {
  x: number;
  y: number;
  number: number;
  isTeammate: boolean;
}): ReactElement {
  return (
    <G>
      <Rect
        x={x - 9}
        y={y - 9}
        width={18}
        height={18}
        rx={isTeammate ? 0 : 9}
        fill={isTeammate ? colors.loss : colors.win}
        stroke={colors.background}
      />
      <Text
        x={x}
        y={y + 4}
        fontSize={11}
        fontFamily={fonts.medium}
        textAnchor="middle"
        fill={colors.background}
      >
        {String(number)}
      </Text>
    </G>
  );
}
