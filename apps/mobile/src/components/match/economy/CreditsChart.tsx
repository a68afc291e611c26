import type { ReactElement } from "react";
import { View } from "react-native";

import Svg, { G, Line, Rect, Text as SvgText } from "react-native-svg";

import { formatNumber } from "@companion/core/format";
import { colors } from "@companion/ui/colors";
import { fonts } from "@companion/ui/fonts";
import Card from "@/components/Card";
import Text from "@/components/Text";

interface Series {
  label: string;
  /** One per round. */
  values: (number | null)[];
}

const TOP = 8;
const BOTTOM = 128;
const HEIGHT = 146;
const LABEL = { fontSize: 11, fontFamily: fonts.regular, fill: colors.muted };

function spoken({ label, values }: Series): string {
  return `${label}: ${values.map((value) => (value === null ? "none" : formatNumber(value))).join("; ")}`;
}

/** Credits by round: a bar for one series, and a level mark for the other. */
export default function CreditsChart({
  bars,
  marks,
}: {
  bars: Series;
  marks: Series;
}): ReactElement {
  const count = bars.values.length;
  const most = Math.max(
    1,
    ...[...bars.values, ...marks.values].map((value) => value ?? 0),
  );
  const step = 1000 * Math.ceil(most / 3000);
  const levels = [0, step, 2 * step, 3 * step];
  const down = (value: number): number =>
    BOTTOM - ((BOTTOM - TOP) * value) / (3 * step);
  const across = (rounds: number): string => `${(100 * rounds) / count}%`;
  const labelEvery = Math.ceil(count / 9);

  return (
    <Card
      accessible
      role="img"
      aria-label={`Chart of credits by round. ${spoken(bars)}. ${spoken(marks)}`}
      className="gap-2 p-3"
    >
      <View className="flex-row">
        <Svg width={22} height={HEIGHT}>
          {levels.map((level) => (
            <SvgText key={level} x={0} y={down(level) + 4} {...LABEL}>
              {level > 0 ? `${formatNumber(level / 1000)}k` : "0"}
            </SvgText>
          ))}
        </Svg>
        <View className="flex-1">
          <Svg width="100%" height={HEIGHT}>
            {levels.map((level) => (
              <Line
                key={level}
                x1="0%"
                x2="100%"
                y1={down(level)}
                y2={down(level)}
                stroke={colors.raised}
              />
            ))}
            {bars.values.map((value, index) => {
              const mark = marks.values[index] ?? null;
              return (
                <G key={index}>
                  <Rect
                    x={across(index + 0.2)}
                    width={across(0.6)}
                    y={down(value ?? 0)}
                    height={BOTTOM - down(value ?? 0)}
                    fill={colors["accent-ink"]}
                    fillOpacity={0.7}
                  />
                  {mark !== null && (
                    <Rect
                      x={across(index + 0.04)}
                      width={across(0.92)}
                      y={down(mark) - 1}
                      height={2}
                      fill={colors.ink}
                    />
                  )}
                  {index % labelEvery === 0 && (
                    <SvgText
                      x={across(index + 0.5)}
                      y={HEIGHT - 3}
                      textAnchor="middle"
                      {...LABEL}
                    >
                      {String(index + 1)}
                    </SvgText>
                  )}
                </G>
              );
            })}
          </Svg>
        </View>
      </View>
      <View className="flex-row flex-wrap items-center justify-center gap-x-1.5">
        <View className="bg-accent-ink h-2.5 w-2.5 opacity-70" />
        <Text size="caption" tone="muted">
          {bars.label}
        </Text>
        <View className="bg-ink ml-3 h-0.5 w-3" />
        <Text size="caption" tone="muted">
          {marks.label}
        </Text>
      </View>
    </Card>
  );
}
