import type { ReactElement } from "react";
import { View } from "react-native";

import { formatNumber } from "@companion/core/format";
import FailureNotice from "@/components/FailureNotice";
import ProgressBar from "@/components/ProgressBar";
import RateLimitNotice from "@/components/RateLimitNotice";
import Text from "@/components/Text";
import {
  useSyncProgress,
  type ArchiveSync,
} from "@/lib/matches/use-archive-sync";

/** The sync's progress, its wait or its failure. Else nothing. */
export default function SyncStatus({
  archive,
}: {
  archive: ArchiveSync;
}): ReactElement | null {
  const progress = useSyncProgress();
  const retry = (): void => void archive.refresh();
  if (progress?.resumesAt)
    return <RateLimitNotice retryAt={progress.resumesAt} onRetry={retry} />;
  if (!progress?.total)
    return <FailureNotice error={archive.error} onRetry={retry} />;
  const { done, total } = progress;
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
