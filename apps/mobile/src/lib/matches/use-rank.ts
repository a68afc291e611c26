import { useQuery } from "@tanstack/react-query";

import { isBehind, type Rank } from "@companion/core/rank/rank";
import type { RrUpdate } from "@companion/core/rank/rr";
import { MINUTE } from "@companion/core/time";
import { refreshRank } from "@companion/sync/matches/rank";
import { rankRecord, rrUpdates } from "@companion/sync/matches/records";
import { readLatestRr } from "@companion/sync/matches/rr";
import { useAccount } from "@/lib/accounts/use-account";
import { useIsShown } from "@/lib/network/use-is-shown";
import { useRecord } from "@/lib/records/use-record";
import { useSaved } from "@/lib/records/use-saved";
import { useSync } from "@/lib/runtime/use-runtime";

import { canAskRiot } from "./archive-query";

const CHARTED = 20;

/** The saved rank, refreshed when it is old or a newer RR update disagrees. */
export function useRank(): {
  rank: Rank | null | undefined;
  /** The latest RR updates, newest first. */
  updates: RrUpdate[];
  hasFailed: boolean;
} {
  const sync = useSync();
  const account = useAccount();
  const { id } = account;
  const rank = useRecord(rankRecord(id));
  const { data: updates = [] } = useSaved(
    ["latest-rr", id],
    [rrUpdates.scope(id)],
    () => readLatestRr(sync, id, CHARTED),
  );
  const [newest] = updates;
  const { isError } = useQuery({
    queryKey: ["rank", id, newest?.startedAt],
    queryFn: () =>
      refreshRank(sync, id, {
        force: Boolean(rank && newest && isBehind(rank, newest)),
      }),
    enabled: useIsShown() && canAskRiot(account) && rank !== undefined,
    staleTime: MINUTE,
  });
  return { rank, updates, hasFailed: isError || !canAskRiot(account) };
}
