import type { ReactElement } from "react";
import { View } from "react-native";

import { formatCountdown, SECOND, spokenTimeLeft } from "@companion/core/time";
import Text from "@/components/Text";
import { useNow } from "@/lib/time/use-clock";

/** The only thing on the Store that renders every second. */
export default function ResetClock({
  resetsAt,
}: {
  resetsAt: number;
}): ReactElement {
  const left = resetsAt - useNow(SECOND);
  return (
    <View
      accessible
      role="timer"
      aria-label={
        left > 0
          ? `New offers in ${spokenTimeLeft(left)}`
          : "Expired. A new store is waiting"
      }
    >
      <Text size="caption" tone="muted">
        {left > 0 ? "New offers in" : "A new store is waiting"}
      </Text>
      <Text size="title" medium tone={left > 0 ? "ink" : "warning"}>
        {left > 0 ? formatCountdown(left) : "Expired"}
      </Text>
    </View>
  );
}
