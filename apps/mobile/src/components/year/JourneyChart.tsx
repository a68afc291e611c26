import type { ReactElement } from "react";

import Svg, { Polygon, Polyline } from "react-native-svg";

import type { RrTrend } from "@companion/core/rank/ladder";
import { colors } from "@companion/ui/colors";
import StoryPanel from "@/components/story/StoryPanel";
import { useCanvasStyle } from "@/lib/story/canvas";

const SIZE = { width: 310, height: 190 };
const TOP = 16;

/** The year's RR as one line, from its first ranked match to its last. */
export default function JourneyChart({
  trend: { points, low, high },
}: {
  trend: RrTrend;
}): ReactElement {
  const { width, height } = SIZE;
  const x = (index: number): number => (index / (points.length - 1)) * width;
  const y = (value: number): number =>
    TOP + ((high - value) / (high - low)) * (height - 2 * TOP);
  const line = points.map((value, at) => `${x(at)},${y(value)}`).join(" ");
  return (
    <StoryPanel padding={0}>
      <Svg {...useCanvasStyle(SIZE)} viewBox={`0 0 ${width} ${height}`}>
        <Polygon
          points={`0,${height} ${line} ${width},${height}`}
          fill={colors["accent-wash"]}
        />
        <Polyline
          points={line}
          fill="none"
          stroke={colors["accent-ink"]}
          strokeWidth={2}
          strokeLinejoin="round"
        />
      </Svg>
    </StoryPanel>
  );
}
