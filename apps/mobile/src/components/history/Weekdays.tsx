import type { ReactElement } from "react";
import { View } from "react-native";

import { weekdayLabels } from "@companion/core/history/labels";
import Text from "@/components/Text";

export default function Weekdays({
  firstDay,
}: {
  firstDay: number;
}): ReactElement {
  return (
    <View aria-hidden className="flex-row pb-1">
      {weekdayLabels(firstDay).map((name) => (
        <Text
          key={name}
          size="caption"
          tone="muted"
          maxFontSizeMultiplier={1.3}
          className="flex-1 text-center"
        >
          {name}
        </Text>
      ))}
    </View>
  );
}
