import * as v from "valibot";

import { PlayerIdSchema } from "@companion/core/account";
import { Failure } from "@companion/core/failure";
import type { MatchDetail } from "@companion/core/match/match";
import { summarize } from "@companion/core/match/summary";
import type { MatchRow } from "@companion/core/matches/row";
import { fetchMatch } from "@companion/riot/match/details";

import { matchRecord } from "../match/records";
import { readMatch, saveMatch } from "../match/saved-match";
import type { Sync } from "../sync";
import { readBetween, START_SLACK } from "./read-series";
import { matchRows, mergeRows } from "./records";

/** The list and the match's own screen share one download. */
export function savedOrDownloaded(
  sync: Sync,
  accountId: string,
  matchId: string,
): Promise<MatchDetail> {
  return sync.jobs.run(matchRecord(accountId, matchId).key, async () => {
    const saved = await readMatch(sync, accountId, matchId);
    if (saved) return saved;
    const match = await fetchMatch(sync.sessions.game(accountId), matchId);
    await saveMatch(sync, accountId, match);
    return match;
  });
}

/** Comes after the match is saved, so a filled row always opens offline. */
export function fillRow(
  sync: Sync,
  accountId: string,
  row: MatchRow,
  match: MatchDetail,
): Promise<void> {
  const filled = {
    ...row,
    summary: summarize(match, accountId),
    problem: null,
  };
  return matchRows.put(sync.records, accountId, [filled], mergeRows);
}

/** The saved match, with no request. Else it is downloaded and its row filled. */
export async function openMatch(
  sync: Sync,
  accountId: string,
  matchId: string,
): Promise<MatchDetail> {
  const id = matchId.toLowerCase();
  // The id comes from a link. A match's has the same form as a player's.
  if (!v.is(PlayerIdSchema, id))
    throw new Failure("invalid", { message: "This link is not to a match." });
  const saved = await readMatch(sync, accountId, id);
  if (saved) return saved;

  const match = await savedOrDownloaded(sync, accountId, id);
  const near = await readBetween(
    sync,
    accountId,
    matchRows,
    match.startedAt - START_SLACK,
    match.startedAt + START_SLACK,
  );
  const row = near.find((other) => other.id === id);
  if (row) await fillRow(sync, accountId, row, match);
  return match;
}
