import type { ReactElement } from "react";
import { View } from "react-native";

import { plural } from "@companion/core/format";
import type { Streak } from "@companion/core/streak/streak";
import { colors } from "@companion/ui/colors";
import Card from "@/components/Card";
import Icon from "@/components/Icon";
import Text from "@/components/Text";
import Wash from "@/components/Wash";

export default function CurrentStreak({
  streak: { count, best },
}: {
  streak: Streak;
}): ReactElement {
  return (
    <Card className="gap-2 p-4">
      <Wash color={colors["accent-wash"]} />
      <View
        accessible
        role="summary"
        aria-label={`Current streak: ${plural(count, "day")}. Best: ${plural(best, "day")}.`}
        className="flex-row items-center gap-3"
      >
        <Icon name="fire" tone="warning" size={48} />
        <View className="flex-1">
          <Text size="display" medium maxFontSizeMultiplier={1.3}>
            {plural(count, "day")}
          </Text>
          <Text size="small">{`Best: ${plural(best, "day")}`}</Text>
        </View>
      </View>
      <Text size="small" tone="muted">
        Open the app once after each store reset to add a day. It counts offline
        too.
      </Text>
    </Card>
  );
}
