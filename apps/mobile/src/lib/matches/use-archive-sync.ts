import { skipToken, useQuery, useQueryClient } from "@tanstack/react-query";

import { Failure } from "@companion/core/failure";
import { MINUTE, SECOND } from "@companion/core/time";
import { syncMarksRecord } from "@companion/sync/matches/records";
import type { SyncProgress } from "@companion/sync/matches/run";
import { useAccount } from "@/lib/accounts/use-account";
import { useIsShown } from "@/lib/network/use-is-shown";
import { useRecord } from "@/lib/records/use-record";
import { useSync } from "@/lib/runtime/use-runtime";

import { archiveQuery, canAskRiot, progressKey } from "./archive-query";

const SIGNED_OUT = new Failure("signed-out");
const NO_REGION = new Failure("invalid", {
  message: "Pick this account's region on the Store tab first.",
});

/** After this, the progress bar takes over from the pull's spinner. */
const LONGEST_SPIN = 2 * SECOND;

export interface ArchiveSync {
  error: unknown;
  /** No sync has ever ended, so an empty archive says nothing yet. */
  isFirst: boolean;
  refresh(): Promise<unknown>;
}

/** Keeps the archive current for as long as the calling tab is shown. */
export function useArchiveSync(): ArchiveSync {
  const sync = useSync();
  const queries = useQueryClient();
  const account = useAccount();
  const canAsk = canAskRiot(account);
  const { error } = useQuery({
    ...archiveQuery(sync, account.id),
    enabled: useIsShown() && canAsk,
    refetchInterval: 3 * MINUTE,
  });
  const marks = useRecord(syncMarksRecord(account.id));
  const obstacle = account.signedOutAt === null ? NO_REGION : SIGNED_OUT;
  return {
    error: canAsk ? error : obstacle,
    isFirst: !marks?.syncedAt,
    refresh: () =>
      Promise.race([
        queries.prefetchQuery(archiveQuery(sync, account.id, 0)),
        sync.ports.clock.sleep(LONGEST_SPIN),
      ]),
  };
}

/** Null while no sync is under way. */
export function useSyncProgress(): SyncProgress | null {
  const { data } = useQuery<SyncProgress | null>({
    queryKey: progressKey(useAccount().id),
    queryFn: skipToken,
  });
  return data ?? null;
}
