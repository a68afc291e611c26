import type { ReactElement } from "react";
import { View } from "react-native";

import { formatNumber, formatPercent } from "@companion/core/format";
import ProgressBar from "@/components/ProgressBar";
import Text from "@/components/Text";

/** A count with its percent of the whole, over a bar of that length. */
export default function ShareLine({
  label,
  count,
  share,
}: {
  label: string;
  count: number;
  share: number | null;
}): ReactElement {
  return (
    <View accessible className="gap-1">
      <View className="flex-row gap-2">
        <Text size="small" className="flex-1">
          {label}
        </Text>
        <Text size="small" medium>
          {formatNumber(count)}
        </Text>
        <Text size="small" tone="muted" className="min-w-10 text-right">
          {formatPercent(share)}
        </Text>
      </View>
      <View aria-hidden>
        <ProgressBar label={label} fraction={(share ?? 0) / 100} />
      </View>
    </View>
  );
}
