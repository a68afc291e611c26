import * as v from "valibot";

import { sum } from "@companion/core/match/formulas";
import type { Progress } from "@companion/core/progress/progress";

import type { Game } from "../game";
import { Entries, Moment } from "../matches/fields";
import { Amount, Id, parseJson, readEach, readWire } from "../wire";

/** Riot writes "no time" as the year 1, or leaves it out. */
const OptionalTime = v.fallback(
  v.nullable(v.pipe(v.string(), v.transform(Date.parse), Moment)),
  null,
);

const WireContract = v.object({
  ContractDefinitionID: Id,
  ProgressionLevelReached: v.pipe(Amount, v.integer()),
  ProgressionTowardsNextLevel: Amount,
});

const WireMission = v.object({
  ID: Id,
  Objectives: v.nullish(v.record(v.string(), Amount), {}),
  Complete: v.boolean(),
  ExpirationTime: OptionalTime,
});

const WireProgress = v.object({
  Contracts: Entries,
  Missions: v.optional(Entries, []),
  MissionMetadata: v.nullish(v.object({ WeeklyRefillTime: OptionalTime })),
});

export function parseProgress(text: string): Progress {
  const what = "missions";
  const wire = readWire(WireProgress, parseJson(text, what), what);
  return {
    contracts: readEach(WireContract, wire.Contracts).read.map((contract) => ({
      id: contract.ContractDefinitionID,
      level: contract.ProgressionLevelReached,
      xp: contract.ProgressionTowardsNextLevel,
    })),
    missions: readEach(WireMission, wire.Missions).read.map((mission) => ({
      id: mission.ID,
      done: sum(Object.values(mission.Objectives)),
      isComplete: mission.Complete,
      expiresAt: mission.ExpirationTime,
    })),
    refillsAt: wire.MissionMetadata?.WeeklyRefillTime ?? null,
  };
}

export async function fetchProgress(game: Game): Promise<Progress> {
  const path = `/contracts/v1/contracts/${game.puuid}`;
  return parseProgress((await game.call({ path })).text);
}
