import type { ReactElement } from "react";
import { View } from "react-native";

import Svg, { Path } from "react-native-svg";

import { hitShare, type Totals } from "@companion/core/match/formulas";
import { colors } from "@companion/ui/colors";
import Card from "@/components/Card";
import Section from "@/components/Section";

import ShareLine from "./ShareLine";

const PARTS = [
  { key: "headshots", label: "Head", path: "M24 0a10 10 0 1 0 .01 0z" },
  {
    key: "bodyshots",
    label: "Body",
    path: "M9 23h30l7 35h-7l-4-21v25H13V37L9 58H2z",
  },
  { key: "legshots", label: "Legs", path: "M13 64h22l2 44h-9l-4-32-4 32h-9z" },
] as const;

export default function HitSplit({ hits }: { hits: Totals }): ReactElement {
  const parts = PARTS.map((part) => ({
    ...part,
    share: hitShare(hits, part.key),
  }));
  return (
    <Section title="Where shots landed">
      <Card className="flex-row items-center gap-4 p-3">
        <View aria-hidden>
          <Svg width={48} height={108}>
            {parts.map(({ key, path, share }) => (
              <Path
                key={key}
                d={path}
                fill={colors["accent-ink"]}
                fillOpacity={0.15 + (share ?? 0) / 120}
              />
            ))}
          </Svg>
        </View>
        <View className="flex-1 gap-3">
          {parts.map(({ key, label, share }) => (
            <ShareLine
              key={key}
              label={label}
              count={hits[key]}
              share={share}
            />
          ))}
        </View>
      </Card>
    </Section>
  );
}
