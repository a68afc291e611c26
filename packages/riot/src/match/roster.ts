import type { MatchPlayer, Seat } from "@companion/core/match/match";

import type { WireMatch } from "./wire-match";

/** Turns Riot's ids for players and teams into the model's indices. */
export interface Roster {
  /** Their hits and damage are zero until the rounds are read. */
  players: MatchPlayer[];
  teamIds: string[];
  /** Null for an id that is not of someone who played. */
  seatOf(puuid: string): Seat | null;
  teamOf(teamId: string): number | null;
}

export function readRoster(wire: WireMatch): Roster {
  const playing = wire.players.filter(({ stats }) => stats);
  const teamIds = [
    ...new Set([...wire.teams, ...playing].map(({ teamId }) => teamId)),
  ];
  const teamOf = (teamId: string): number | null =>
    teamIds.includes(teamId) ? teamIds.indexOf(teamId) : null;
  const seats = new Map(
    playing.map((player) => [player.subject, wire.players.indexOf(player)]),
  );

  const players = wire.players.map(
    ({ stats, ...player }, seat): MatchPlayer => ({
      puuid: player.subject,
      name: player.gameName.trim() || null,
      tag: player.tagLine.trim(),
      team: teamOf(player.teamId),
      party: player.partyId
        ? wire.players.findIndex(({ partyId }) => partyId === player.partyId)
        : seat,
      agentId: player.characterId || null,
      tier: player.competitiveTier,
      stats: stats
        ? {
            combatScore: stats.score,
            kills: stats.kills,
            deaths: stats.deaths,
            assists: stats.assists,
            headshots: 0,
            bodyshots: 0,
            legshots: 0,
            damageTo: wire.players.map(() => 0),
          }
        : null,
    }),
  );
  return { players, teamIds, teamOf, seatOf: (id) => seats.get(id) ?? null };
}
