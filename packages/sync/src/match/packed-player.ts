import * as v from "valibot";
import { encode } from "vlq";

import type { MatchPlayer } from "@companion/core/match/match";

import { NONE, NumberReader, NumbersSchema } from "./numbers";

/** Id, name, tag, agent, then every number. */
export const PackedPlayerSchema = v.tuple([
  v.string(),
  v.nullable(v.string()),
  v.string(),
  v.nullable(v.string()),
  NumbersSchema,
]);

type PackedPlayer = v.InferOutput<typeof PackedPlayerSchema>;

export function packPlayer({ stats, ...player }: MatchPlayer): PackedPlayer {
  const counts = stats
    ? [
        stats.combatScore,
        stats.kills,
        stats.deaths,
        stats.assists,
        stats.headshots,
        stats.bodyshots,
        stats.legshots,
        ...stats.damageTo,
      ]
    : [];
  return [
    player.puuid,
    player.name,
    player.tag,
    player.agentId,
    encode([player.team ?? NONE, player.party, player.tier, ...counts]),
  ];
}

export function unpackPlayer(
  [puuid, name, tag, agentId, text]: PackedPlayer,
  seats: number,
): MatchPlayer {
  const numbers = new NumberReader(text);
  return {
    puuid,
    name,
    tag,
    agentId,
    team: numbers.nextOrNull(),
    party: numbers.next(),
    tier: numbers.next(),
    stats: numbers.hasMore
      ? {
          combatScore: numbers.next(),
          kills: numbers.next(),
          deaths: numbers.next(),
          assists: numbers.next(),
          headshots: numbers.next(),
          bodyshots: numbers.next(),
          legshots: numbers.next(),
          damageTo: numbers.list(seats),
        }
      : null,
  };
}
