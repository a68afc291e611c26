import { useDeferredValue, type ReactElement } from "react";
import { View } from "react-native";

import StreakChip from "./StreakChip";

/** Holds the chip's place in the header, and fills it after the first paint. */
export default function StreakBadge(): ReactElement {
  const hasPainted = useDeferredValue(true, false);
  return (
    <View className="mr-1 min-h-11 min-w-16">
      {hasPainted && <StreakChip />}
    </View>
  );
}
