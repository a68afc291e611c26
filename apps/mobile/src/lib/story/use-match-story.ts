import { useQuery, type UseQueryResult } from "@tanstack/react-query";

import { Failure } from "@companion/core/failure";
import {
  findParticipant,
  type MatchDetail,
  type Participant,
} from "@companion/core/match/match";
import { ranking } from "@companion/core/match/scoreboard";
import { openMatch } from "@companion/sync/matches/open-match";
import { readBetween, START_SLACK } from "@companion/sync/matches/read-series";
import { rrUpdates } from "@companion/sync/matches/records";
import type { Sync } from "@companion/sync/sync";
import { useAccount } from "@/lib/accounts/use-account";
import { useSync } from "@/lib/runtime/use-runtime";

export interface SharedMatch {
  match: MatchDetail;
  /** From whose side the match is told. */
  player: Participant;
  isOwn: boolean;
  rr: number | null;
}

async function readSharedMatch(
  sync: Sync,
  accountId: string,
  matchId: string,
  playerId: string,
): Promise<SharedMatch> {
  const match = await openMatch(sync, accountId, matchId);
  const player =
    findParticipant(match, playerId) ??
    findParticipant(match, accountId) ??
    ranking(match)[0];
  if (!player)
    throw new Failure("invalid", { message: "No one played in this match." });
  const isOwn = player.puuid === accountId;
  const updates = await readBetween(
    sync,
    accountId,
    rrUpdates,
    match.startedAt - START_SLACK,
    match.startedAt + START_SLACK,
  );
  const update = updates.find((other) => other.matchId === match.id);
  return { match, player, isOwn, rr: isOwn && update ? update.earned : null };
}

export function useMatchStory(
  matchId: string,
  playerId: string,
): UseQueryResult<SharedMatch> {
  const sync = useSync();
  const { id } = useAccount();
  return useQuery({
    queryKey: ["match-story", id, matchId, playerId],
    queryFn: () => readSharedMatch(sync, id, matchId, playerId),
    gcTime: 0,
  });
}
