import { json, riotError, type GameCall, type Route } from "../http";
import type { Player } from "../players";
import { Random } from "../random";
import { replayFile } from "../replay/recordings";
import type { StandIn } from "../stand-in";
import { DAY, dayOf } from "../time";
import { actsOf } from "../world/game";
import { missionsOfWeek } from "./missions";
import { levelCost, PASS_LEVELS, passIdOf } from "./passes";

/** A pass is listed from its act's first full day, and climbs at the player's pace. */
function contractsOf(standIn: StandIn, player: Player): object[] {
  return actsOf(standIn.state)
    .filter((act) => act.startsAt + DAY <= standIn.now())
    .map((act) => {
      const random = new Random(`pass/${player.puuid}/${act.index}`);
      const days = dayOf(Math.min(standIn.now(), act.endsAt) - act.startsAt);
      let xp = days * random.int(9000, 22_000);
      const TotalProgressionEarned = xp;
      let level = 0;
      while (level < PASS_LEVELS && xp >= levelCost(level))
        xp -= levelCost(level++);
      return {
        ContractDefinitionID: passIdOf(act),
        ContractProgression: { TotalProgressionEarned },
        ProgressionLevelReached: level,
        ProgressionTowardsNextLevel: level < PASS_LEVELS ? xp : 0,
      };
    });
}

function progressOf(standIn: StandIn, player: Player): object {
  const week = Math.floor(dayOf(standIn.now()) / 7);
  const weeksOn = (count: number): string =>
    new Date((week + count) * 7 * DAY).toISOString();
  const random = new Random(`missions/${player.puuid}/${week}`);
  return {
    Subject: player.puuid,
    Contracts: contractsOf(standIn, player),
    Missions: missionsOfWeek(week).map(({ id, objectiveId, target }, index) => {
      const done = index === 0 ? target : random.int(1, target - 1);
      return {
        ID: id,
        Objectives: { [objectiveId]: done },
        Complete: done === target,
        ExpirationTime: weeksOn(2),
      };
    }),
    MissionMetadata: { NPECompleted: true, WeeklyRefillTime: weeksOn(1) },
  };
}

export const progressRoutes: Route<GameCall>[] = [
  [
    /^GET \/contracts\/v1\/contracts\/(.+)$/,
    ({ standIn, player, params }) => {
      if (params[0] !== player.puuid) return riotError(400, "BAD_PARAMETER");
      return standIn.recordings
        ? replayFile(standIn.recordings, "player/contracts.json")
        : json(progressOf(standIn, player));
    },
  ],
];
