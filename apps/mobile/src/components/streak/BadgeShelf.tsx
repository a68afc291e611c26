import type { ReactElement } from "react";
import { View } from "react-native";

import { BADGE_DAYS } from "@companion/core/streak/streak";
import Card from "@/components/Card";
import Icon from "@/components/Icon";
import Text from "@/components/Text";

export default function BadgeShelf({
  badges,
}: {
  badges: number[];
}): ReactElement {
  return (
    <View className="flex-row flex-wrap gap-1.5">
      {BADGE_DAYS.map((days) => {
        const isEarned = badges.includes(days);
        return (
          <Card
            key={days}
            accessible
            role="img"
            aria-label={`${days}-day badge, ${isEarned ? "earned" : "locked"}`}
            className="min-w-12 grow items-center px-1 py-2.5"
          >
            <Icon
              name={isEarned ? "medal" : "lock-outline"}
              tone={isEarned ? "warning" : "muted"}
            />
            <Text medium tone={isEarned ? "ink" : "muted"}>
              {days}
            </Text>
            <Text size="caption" tone="muted">
              days
            </Text>
          </Card>
        );
      })}
    </View>
  );
}
