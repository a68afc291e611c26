import type { ReactElement } from "react";
import { View } from "react-native";

import { formatNumber } from "@companion/core/format";
import type { SyncProgress } from "@companion/sync/matches/run";
import ProgressBar from "@/components/ProgressBar";
import Text from "@/components/Text";

/** It docks at the bottom, so that no row moves when it comes or goes. */
export default function SyncProgressBar({
  done,
  total,
}: SyncProgress): ReactElement {
  return (
    <View className="gap-1.5">
      <Text size="caption" tone="muted">
        Saving matches to this phone: {formatNumber(done)} of{" "}
        {formatNumber(total)}
      </Text>
      <ProgressBar label="Saving matches" fraction={done / total} />
    </View>
  );
}
