import {
  areEnemies,
  type GameMode,
  type Round,
  type RoundEnding,
} from "@companion/core/match/match";
import { openerAttacks } from "@companion/core/match/sides";

import { readKills } from "./kills";
import type { Roster } from "./roster";
import type { WireRound } from "./wire-match";

const ENDINGS = new Map<string, RoundEnding>([
  ["Eliminated", "elimination"],
  ["Bomb defused", "defuse"],
  ["Bomb detonated", "detonation"],
  ["Round timer expired", "time"],
]);

/** After a surrender, Riot adds empty rounds until the winner has enough. */
export function isPadding(round: WireRound): boolean {
  return [round.roundResult, round.roundResultCode].includes("Surrendered");
}

/** Older replies name no roles. In those, Red attacks first. */
function attackerId(round: WireRound, mode: GameMode, index: number): string {
  if (round.winningTeamRole === "Attacker") return round.winningTeam;
  if (round.winningTeamRole === "Defender")
    return round.winningTeam === "red" ? "blue" : "red";
  const redAttacks = openerAttacks(mode, index);
  if (redAttacks === null) return "";
  return redAttacks ? "red" : "blue";
}

/** Adds the round's hits and damage to the roster's players as it reads them. */
function tallyDamage(round: WireRound, roster: Roster): number[] {
  const dealt = roster.players.map(() => 0);
  for (const { subject, damage } of round.playerStats) {
    const seat = roster.seatOf(subject);
    const stats = roster.players[seat ?? -1]?.stats;
    if (seat === null || !stats) continue;
    for (const row of damage) {
      stats.headshots += row.headshots;
      stats.bodyshots += row.bodyshots;
      stats.legshots += row.legshots;
      const receiver = roster.seatOf(row.receiver);
      if (receiver === null || !areEnemies(roster, seat, receiver)) continue;
      stats.damageTo[receiver] = (stats.damageTo[receiver] ?? 0) + row.damage;
      dealt[seat] = (dealt[seat] ?? 0) + row.damage;
    }
  }
  return dealt;
}

export function readRound(
  round: WireRound,
  index: number,
  mode: GameMode,
  roster: Roster,
): Round {
  const planter = roster.seatOf(round.bombPlanter);
  const defuser = roster.seatOf(round.bombDefuser);
  return {
    winner: roster.teamOf(round.winningTeam),
    attacker: roster.teamOf(attackerId(round, mode, index)),
    ending: ENDINGS.get(round.roundResult) ?? "other",
    plant:
      planter === null
        ? null
        : {
            at: round.plantRoundTime,
            by: planter,
            site: round.plantSite,
            position: round.plantLocation,
          },
    defuse:
      defuser === null ? null : { at: round.defuseRoundTime, by: defuser },
    kills: readKills(
      round.playerStats.flatMap(({ kills }) => kills),
      roster,
    ),
    damage: tallyDamage(round, roster),
    buys: roster.players.map(({ puuid, stats }) => {
      const row = round.playerStats.find(({ subject }) => subject === puuid);
      return stats && row?.economy
        ? { spent: row.economy.spent, loadout: row.economy.loadoutValue }
        : null;
    }),
  };
}
