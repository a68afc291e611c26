import * as v from "valibot";

import {
  COMPLETIONS,
  GAME_MODES,
  MATCH_KINDS,
  type MatchDetail,
} from "@companion/core/match/match";

import { NumbersSchema } from "./numbers";
import { PackedPlayerSchema, packPlayer, unpackPlayer } from "./packed-player";
import { packRound, unpackRound } from "./packed-round";

const Seat = v.nullable(v.number());

/** A whole `MatchDetail` in about a sixtieth of the size of Riot's reply. */
export const PackedMatchSchema = v.object({
  id: v.string(),
  startedAt: v.number(),
  duration: v.nullable(v.number()),
  mapId: v.string(),
  queue: v.string(),
  actId: v.nullable(v.string()),
  mode: v.picklist(GAME_MODES),
  kind: v.picklist(MATCH_KINDS),
  isCustom: v.boolean(),
  completion: v.picklist(COMPLETIONS),
  mvp: Seat,
  teams: v.array(v.object({ won: v.boolean(), score: v.number(), mvp: Seat })),
  players: v.array(PackedPlayerSchema),
  /** The weapons and spike sites that the rounds refer to. */
  words: v.array(v.string()),
  rounds: v.array(NumbersSchema),
});

export type PackedMatch = v.InferOutput<typeof PackedMatchSchema>;

export function packMatch(match: MatchDetail): PackedMatch {
  const words = [
    ...new Set(
      match.rounds.flatMap(({ kills, plant }) => [
        ...kills.map(({ weapon }) => weapon),
        ...(plant ? [plant.site] : []),
      ]),
    ),
  ];
  return {
    ...match,
    players: match.players.map(packPlayer),
    words,
    rounds: match.rounds.map((round) => packRound(round, words)),
  };
}

export function unpackMatch({ words, ...packed }: PackedMatch): MatchDetail {
  const seats = packed.players.length;
  return {
    ...packed,
    players: packed.players.map((player) => unpackPlayer(player, seats)),
    rounds: packed.rounds.map((round) => unpackRound(round, words, seats)),
  };
}
