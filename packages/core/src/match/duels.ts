import { enemyKills } from "./kills";
import { areEnemies, type MatchDetail, type Participant } from "./match";
import { ranking } from "./scoreboard";

export interface Duel {
  opponent: Participant;
  /** Kills of the opponent, and deaths to them. */
  won: number;
  lost: number;
  dealt: number;
  taken: number;
}

export interface DuelRow {
  player: Participant;
  /** One per opponent, in scoreboard order. */
  duels: Duel[];
}

/** A row for each player of the viewer's team, the viewer's first. */
export function duelMatrix(match: MatchDetail, viewer: Participant): DuelRow[] {
  const kills = match.rounds.flatMap((round) => enemyKills(match, round));
  const count = (killer: Participant, victim: Participant): number =>
    kills.filter((k) => k.killer === killer.seat && k.victim === victim.seat)
      .length;
  const others = ranking(match).filter(({ seat }) => seat !== viewer.seat);
  const opponents = others.filter((p) =>
    areEnemies(match, p.seat, viewer.seat),
  );
  const mates = others.filter((player) => !opponents.includes(player));

  return [viewer, ...mates].map((player) => ({
    player,
    duels: opponents.map((opponent) => ({
      opponent,
      won: count(player, opponent),
      lost: count(opponent, player),
      dealt: player.stats.damageTo[opponent.seat] ?? 0,
      taken: opponent.stats.damageTo[player.seat] ?? 0,
    })),
  }));
}

/** Whoever won most duels against the player comes first. */
export function hardestFirst(duels: Duel[]): Duel[] {
  return [...duels].sort((a, b) => b.lost - a.lost || a.won - b.won);
}

/** The duels with the highest count, which is more than zero. Ties are all kept. */
export function mostOften(duels: Duel[], count: "won" | "lost"): Duel[] {
  const most = Math.max(1, ...duels.map((duel) => duel[count]));
  return duels.filter((duel) => duel[count] === most);
}
