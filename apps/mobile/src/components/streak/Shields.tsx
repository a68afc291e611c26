import type { ReactElement } from "react";
import { View } from "react-native";

import { plural } from "@companion/core/format";
import { daysToNextShield } from "@companion/core/streak/history";
import { MOST_SHIELDS, type Streak } from "@companion/core/streak/streak";
import Icon from "@/components/Icon";
import Row from "@/components/Row";

export default function Shields({ streak }: { streak: Streak }): ReactElement {
  const days = daysToNextShield(streak);
  const next =
    days === null ? "You hold the most." : `Next in ${plural(days, "day")}.`;
  return (
    <Row
      title={plural(streak.shields, "shield")}
      detail={`Each covers a missed day.\n${next}`}
      trailing={
        <View className="flex-row">
          {Array.from({ length: MOST_SHIELDS }, (_, index) =>
            index < streak.shields ? (
              <Icon key={index} name="shield" tone="accent-ink" />
            ) : (
              <Icon key={index} name="shield-outline" tone="muted" />
            ),
          )}
        </View>
      }
    />
  );
}
