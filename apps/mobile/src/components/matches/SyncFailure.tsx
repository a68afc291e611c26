import type { ReactElement } from "react";

import FailureNotice from "@/components/FailureNotice";
import RateLimitNotice from "@/components/RateLimitNotice";
import {
  useSyncProgress,
  type ArchiveSync,
} from "@/lib/matches/use-archive-sync";

/** Why the sync is waiting or has stopped. Else nothing. */
export default function SyncFailure({
  archive,
}: {
  archive: ArchiveSync;
}): ReactElement | null {
  const progress = useSyncProgress();
  const retry = (): void => void archive.refresh();
  if (progress?.resumesAt)
    return <RateLimitNotice retryAt={progress.resumesAt} onRetry={retry} />;
  return progress?.total ? null : (
    <FailureNotice error={archive.error} onRetry={retry} />
  );
}
