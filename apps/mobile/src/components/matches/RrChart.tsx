import { useState, type ReactElement } from "react";
import { View } from "react-native";

import Svg, {
  Circle,
  Line,
  Polygon,
  Polyline,
  Text as SvgText,
} from "react-native-svg";

import { plural } from "@companion/core/format";
import { rankName, type Names } from "@companion/core/match/labels";
import { describeTrend } from "@companion/core/rank/ladder";
import type { RrTrend } from "@companion/core/rank/ladder";
import { colors } from "@companion/ui/colors";
import { fonts } from "@companion/ui/fonts";

const HEIGHT = 84;
const DOT = 3.5;
/** Room at the right for the names of the ranks. */
const LABELS = 72;

/** One line across promotions, with a dashed rule where each rank begins. */
export default function RrChart({
  trend,
  names,
}: {
  trend: RrTrend;
  names: Names;
}): ReactElement {
  const [width, setWidth] = useState(0);
  const { points, low, high, steps } = trend;
  const right = width - (steps.length > 0 ? LABELS : DOT);
  const last = points.length - 1;
  const x = (index: number): number => (index / last) * right;
  const y = (value: number): number =>
    6 + ((high - value) / (high - low)) * (HEIGHT - 12);
  const line = points
    .map((value, index) => `${x(index)},${y(value)}`)
    .join(" ");

  return (
    <View
      accessible
      role="img"
      aria-label={`Chart of your RR over its last ${plural(last, "change")}: ${describeTrend(trend)}`}
      style={{ height: HEIGHT }}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      {width > 0 && (
        <Svg width={width} height={HEIGHT}>
          <Polygon
            points={`0,${HEIGHT} ${line} ${right},${HEIGHT}`}
            fill={colors["accent-wash"]}
            opacity={0.5}
          />
          {steps.map((step) => [
            <Line
              key="rule"
              x1={0}
              x2={right}
              y1={y(step.points)}
              y2={y(step.points)}
              stroke={colors.outline}
              strokeDasharray="3 4"
            />,
            <SvgText
              key="name"
              x={width}
              y={y(step.points) + 4}
              textAnchor="end"
              fontSize={11}
              fontFamily={fonts.regular}
              fill={colors.muted}
            >
              {rankName(names, step.tier)}
            </SvgText>,
          ])}
          <Polyline
            points={line}
            fill="none"
            stroke={colors["accent-ink"]}
            strokeWidth={2}
            strokeLinejoin="round"
          />
          <Circle
            cx={right}
            cy={y(points[last] ?? low)}
            r={DOT}
            fill={colors["accent-ink"]}
          />
        </Svg>
      )}
    </View>
  );
}
