import type { ReactElement } from "react";
import { View } from "react-native";

import { formatNumber } from "@companion/core/format";
import type { MissionLine } from "@companion/core/progress/missions";
import Card from "@/components/Card";
import ProgressBar from "@/components/ProgressBar";
import Text from "@/components/Text";

export default function MissionCard({
  mission: { info, done, fraction, isComplete },
}: {
  mission: MissionLine;
}): ReactElement {
  const title = info?.title || "Unknown mission";
  const count = info
    ? `${formatNumber(done)} / ${formatNumber(info.target)}`
    : `${formatNumber(done)} so far`;
  return (
    <Card className="gap-2 p-3">
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
        <Text medium className="shrink">
          {title}
        </Text>
        <Text size="small" tone={isComplete ? "win" : "ink"}>
          {isComplete ? "Complete" : count}
        </Text>
      </View>
      {info && (
        <>
          <ProgressBar label={title} fraction={fraction} />
          <Text size="caption" tone="muted">
            {`+${formatNumber(info.xp)} XP`}
          </Text>
        </>
      )}
    </Card>
  );
}
