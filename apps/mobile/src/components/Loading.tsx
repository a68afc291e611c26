import type { ReactElement } from "react";
import { ActivityIndicator, View } from "react-native";

import { colors } from "@companion/ui/colors";

import Text from "./Text";

export default function Loading({ label }: { label: string }): ReactElement {
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      className="items-center gap-3 py-16"
    >
      <ActivityIndicator color={colors["accent-ink"]} aria-hidden />
      <Text size="small" tone="muted">
        {label}
      </Text>
    </View>
  );
}
