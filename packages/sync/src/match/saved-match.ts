import type { Kill, MatchDetail } from "@companion/core/match/match";

import { encodeRecord } from "../records/records";
import type { Sync } from "../sync";
import { packMatch, unpackMatch, type PackedMatch } from "./packed-match";
import { MATCH_FORMAT, matchRecord } from "./records";

export const MOST_STORED_BYTES = 16_000;

/** What a match of some fifty rounds gives up to fit, in order. No figure uses it. */
const SAVINGS: Partial<Kill>[] = [
  { killerPosition: null },
  { killerPosition: null, victimPosition: null },
];

export function storedBytes(packed: PackedMatch): number {
  return new TextEncoder().encode(encodeRecord(MATCH_FORMAT, packed)).length;
}

export function packToFit(match: MatchDetail): PackedMatch {
  let packed = packMatch(match);
  for (const saving of SAVINGS) {
    if (storedBytes(packed) <= MOST_STORED_BYTES) break;
    const rounds = match.rounds.map((round) => ({
      ...round,
      kills: round.kills.map((kill) => ({ ...kill, ...saving })),
    }));
    packed = packMatch({ ...match, rounds });
  }
  return packed;
}

export async function saveMatch(
  sync: Sync,
  accountId: string,
  match: MatchDetail,
): Promise<void> {
  await sync.records.write(matchRecord(accountId, match.id), packToFit(match));
}

/** Null when the match is not saved. */
export async function readMatch(
  sync: Sync,
  accountId: string,
  matchId: string,
): Promise<MatchDetail | null> {
  const packed = await sync.records.read(matchRecord(accountId, matchId));
  return packed && unpackMatch(packed);
}
