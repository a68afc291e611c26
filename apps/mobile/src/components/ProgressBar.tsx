import type { ReactElement } from "react";
import { View } from "react-native";

export default function ProgressBar({
  label,
  fraction,
}: {
  /** What a screen reader says. */
  label: string;
  fraction: number;
}): ReactElement {
  const percent = Math.round(Math.min(Math.max(fraction || 0, 0), 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="bg-raised h-1"
    >
      <View className="bg-accent-ink h-1" style={{ width: `${percent}%` }} />
    </View>
  );
}
