import { useQuery, type UseQueryResult } from "@tanstack/react-query";

import type { MatchDetail } from "@companion/core/match/match";
import { matchRecord } from "@companion/sync/match/records";
import { namePlayers } from "@companion/sync/matches/names";
import { openMatch } from "@companion/sync/matches/open-match";
import { rrUpdates } from "@companion/sync/matches/records";
import { readRrChange } from "@companion/sync/matches/rr";
import { useAccount } from "@/lib/accounts/use-account";
import { useSaved } from "@/lib/records/use-saved";
import { useSync } from "@/lib/runtime/use-runtime";

/** The saved match, downloaded first if need be. Names fill in without holding it up. */
export function useMatch(matchId: string): UseQueryResult<MatchDetail> {
  const sync = useSync();
  const accountId = useAccount().id;
  const id = matchId.toLowerCase();
  const query = useSaved(
    ["match", accountId, id],
    [matchRecord(accountId, id).key],
    () => openMatch(sync, accountId, id),
  );
  useQuery({
    queryKey: ["match-names", accountId, id],
    queryFn: () => namePlayers(sync, accountId, [id]).then(() => null),
    enabled: query.data?.players.some(({ name }) => name === null) ?? false,
  });
  return query;
}

/** The active account's own. Null outside ranked play, and until it is known. */
export function useRrChange({ id, startedAt }: MatchDetail): number | null {
  const accountId = useAccount().id;
  const { data } = useSaved(
    ["match-rr", accountId, id],
    [rrUpdates.scope(accountId)],
    (sync) => readRrChange(sync, accountId, id, startedAt),
  );
  return data ?? null;
}
