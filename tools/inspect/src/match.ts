import { Failure } from "@companion/core/failure";
import { acs, adr, headshotRate, kast } from "@companion/core/match/formulas";
import { participants, type MatchDetail } from "@companion/core/match/match";
import { outcomeFor } from "@companion/core/match/outcome";
import { countedRounds, totalsOf } from "@companion/core/match/totals";
import { parseMatch } from "@companion/riot/match/details";
import { unpackMatch } from "@companion/sync/match/packed-match";
import { MATCH_FORMAT } from "@companion/sync/match/records";
import { packToFit, storedBytes } from "@companion/sync/match/saved-match";
import { decodeRecord, encodeRecord } from "@companion/sync/records/records";

function figuresOf(match: MatchDetail): object[] {
  return participants(match).map((player) => {
    const totals = totalsOf(match, player);
    return {
      puuid: player.puuid,
      kills: totals.kills,
      deaths: totals.deaths,
      assists: totals.assists,
      acs: acs(totals),
      adr: adr(totals),
      kast: kast(totals),
      headshotRate: headshotRate(totals),
      ...outcomeFor(match, player),
    };
  });
}

/** The figures come from the stored record, as they do in the app. */
export function inspectMatch(text: string): object {
  const stored = encodeRecord(MATCH_FORMAT, packToFit(parseMatch(text)));
  const packed = decodeRecord(MATCH_FORMAT, stored);
  if (!packed)
    throw new Failure("storage", {
      message: "The match's stored record could not be read back.",
    });
  const match = unpackMatch(packed);
  return {
    id: match.id,
    queue: match.queue,
    mode: match.mode,
    kind: match.kind,
    completion: match.completion,
    rounds: countedRounds(match).length,
    storedBytes: storedBytes(packed),
    players: figuresOf(match),
  };
}
