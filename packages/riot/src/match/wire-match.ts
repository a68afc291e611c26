import * as v from "valibot";

import { Id } from "../wire";

// What a figure is made from must be readable, since a match is saved for good.
// What only decorates it falls back to nothing.

const MOST_PLAYERS = 30;
const MOST_ROUNDS = 200;

const Whole = v.pipe(
  v.number(),
  v.minValue(-1e8),
  v.maxValue(1e8),
  v.transform(Math.round),
);
const Count = v.pipe(Whole, v.toMinValue(0));
const Text = v.fallback(v.pipe(v.string(), v.maxLength(200)), "");
const AnyId = v.fallback(v.pipe(Id, v.maxLength(64)), "");
const Flag = v.fallback(v.boolean(), false);

function maybe<S extends v.GenericSchema>(
  schema: S,
): v.GenericSchema<unknown, v.InferOutput<S> | null> {
  return v.fallback(v.nullable(schema), null);
}

function listOf<S extends v.GenericSchema>(
  entry: S,
  most: number,
): v.GenericSchema<unknown, v.InferOutput<S>[]> {
  return v.nullish(v.pipe(v.array(entry), v.maxLength(most)), []);
}

const Location = maybe(v.object({ x: Whole, y: Whole }));

const WireKill = v.object({
  roundTime: Count,
  killer: AnyId,
  victim: Id,
  assistants: listOf(AnyId, MOST_PLAYERS),
  victimLocation: Location,
  /** Most of a reply's bulk. Only the killer's entry is read. */
  playerLocations: v.fallback(v.array(v.unknown()), []),
  finishingDamage: maybe(v.object({ damageType: Text, damageItem: AnyId })),
});

export const WirePlayerLocation = v.object({ location: Location });

const WireRoundPlayer = v.object({
  subject: Id,
  kills: listOf(WireKill, 500),
  damage: listOf(
    v.object({
      receiver: AnyId,
      damage: Count,
      headshots: Count,
      bodyshots: Count,
      legshots: Count,
    }),
    2000,
  ),
  economy: maybe(v.object({ spent: Count, loadoutValue: Count })),
});

const WireRound = v.object({
  roundResult: Text,
  roundResultCode: Text,
  winningTeam: AnyId,
  winningTeamRole: Text,
  bombPlanter: AnyId,
  plantRoundTime: v.fallback(Count, 0),
  plantSite: Text,
  plantLocation: Location,
  bombDefuser: AnyId,
  defuseRoundTime: v.fallback(Count, 0),
  playerStats: listOf(WireRoundPlayer, MOST_PLAYERS),
});

const WirePlayer = v.object({
  subject: v.pipe(Id, v.maxLength(64)),
  gameName: Text,
  tagLine: Text,
  teamId: Id,
  partyId: AnyId,
  characterId: AnyId,
  competitiveTier: v.fallback(Count, 0),
  stats: v.nullish(
    v.object({ score: Count, kills: Count, deaths: Count, assists: Count }),
  ),
});

const WireTeam = v.object({
  teamId: Id,
  won: v.boolean(),
  roundsWon: Count,
  numPoints: maybe(Count),
  mvp: AnyId,
});

export const WireMatch = v.object({
  matchInfo: v.object({
    matchId: v.pipe(Id, v.maxLength(64)),
    mapId: Text,
    queueID: Text,
    gameMode: Text,
    gameStartMillis: v.pipe(v.number(), v.minValue(0), v.maxValue(1e14)),
    gameLengthMillis: maybe(Count),
    seasonId: AnyId,
    isCompleted: Flag,
    completionState: Text,
    provisioningFlowID: Text,
    matchMvp: AnyId,
  }),
  matchMvp: AnyId,
  players: v.pipe(v.array(WirePlayer), v.maxLength(MOST_PLAYERS)),
  teams: listOf(WireTeam, MOST_PLAYERS),
  roundResults: listOf(WireRound, MOST_ROUNDS),
});

export type WireMatch = v.InferOutput<typeof WireMatch>;
export type WireRound = v.InferOutput<typeof WireRound>;
export type WireKill = v.InferOutput<typeof WireKill>;
