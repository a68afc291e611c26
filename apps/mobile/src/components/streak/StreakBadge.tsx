import type { ReactElement } from "react";
import { View } from "react-native";

import { router } from "expo-router";

import { formatNumber, plural } from "@companion/core/format";
import { streakRecord } from "@companion/sync/streak/records";
import Icon from "@/components/Icon";
import Text from "@/components/Text";
import Touchable from "@/components/Touchable";
import { useRecord } from "@/lib/records/use-record";

export default function StreakBadge(): ReactElement | null {
  const count = useRecord(streakRecord)?.count;
  if (!count) return null;
  return (
    <Touchable
      aria-label={`Streak: ${plural(count, "day")}`}
      onPress={() => router.push("/streak")}
      className="justify-center"
    >
      <View className="border-outline bg-raised min-h-9 flex-row items-center justify-center gap-1 border px-2">
        <Icon name="fire" tone="warning" size={16} />
        <Text size="small" medium maxFontSizeMultiplier={1.3}>
          {formatNumber(count)}
        </Text>
      </View>
    </Touchable>
  );
}
