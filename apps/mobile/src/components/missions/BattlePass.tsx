import type { ReactElement } from "react";
import { View } from "react-native";

import { formatNumber } from "@companion/core/format";
import type { PassStanding } from "@companion/core/progress/pass";
import Card from "@/components/Card";
import Notice from "@/components/Notice";
import ProgressBar from "@/components/ProgressBar";
import Section from "@/components/Section";
import Text from "@/components/Text";
import TimeLeft from "@/components/TimeLeft";

import RewardCarousel from "./RewardCarousel";

export default function BattlePass({
  pass,
}: {
  pass: PassStanding | null;
}): ReactElement {
  if (!pass) {
    return (
      <Section title="Battle pass">
        <Notice
          icon="timer-sand"
          tone="muted"
          text="This act's pass is not listed yet. Check back in a day or two."
        />
      </Section>
    );
  }
  const { level, levelCount, next } = pass;
  return (
    <Section title="Battle pass" note={pass.name}>
      <Card className="gap-2 p-3">
        <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
          <Text size="heading" medium>
            {`Level ${level} of ${levelCount}`}
          </Text>
          <TimeLeft endsAt={pass.endsAt} />
        </View>
        <ProgressBar label="Next pass level" fraction={next?.fraction ?? 1} />
        <Text size="caption" tone="muted">
          {next
            ? `${formatNumber(next.xp)} / ${formatNumber(next.cost)} XP to level ${level + 1}`
            : "Every level is done."}
        </Text>
      </Card>
      <RewardCarousel key={pass.id} rewards={pass.rewards} />
    </Section>
  );
}
