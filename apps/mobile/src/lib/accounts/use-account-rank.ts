import { useQuery } from "@tanstack/react-query";

import type { Account } from "@companion/core/account";
import type { Rank } from "@companion/core/rank/rank";
import { refreshRank } from "@companion/sync/matches/rank";
import { rankRecord } from "@companion/sync/matches/records";
import { useRecord } from "@/lib/records/use-record";
import { useSync } from "@/lib/runtime/use-runtime";

/** Any account's saved rank, which is refreshed behind it where Riot can be asked. */
export function useAccountRank({ id, region, signedOutAt }: Account): {
  rank: Rank | null;
  isLoading: boolean;
} {
  const sync = useSync();
  const rank = useRecord(rankRecord(id));
  const { isFetching } = useQuery({
    queryKey: ["account-rank", id],
    queryFn: () => refreshRank(sync, id),
    enabled: region !== null && signedOutAt === null,
  });
  return { rank: rank ?? null, isLoading: rank === undefined || isFetching };
}
