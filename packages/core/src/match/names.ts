import type { MatchDetail } from "./match";

export interface PlayerName {
  name: string;
  tag: string;
}

/** The ids of the players whose blank names were never looked up. */
export function unnamedPlayers(match: MatchDetail): string[] {
  return match.players
    .filter(({ name, stats }) => name === null && stats)
    .map(({ puuid }) => puuid);
}

/** Fills in a lookup's answer. A name that it lacks is not asked for again. */
export function withNames(
  match: MatchDetail,
  names: ReadonlyMap<string, PlayerName>,
): MatchDetail {
  return {
    ...match,
    players: match.players.map((player) => {
      if (player.name !== null) return player;
      const { name = "", tag = "" } = names.get(player.puuid) ?? {};
      return { ...player, name, tag };
    }),
  };
}
