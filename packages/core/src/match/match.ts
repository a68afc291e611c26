/** A player's index in `MatchDetail.players`. Rounds and kills name players by it. */
export type Seat = number;

/**
 * How a match is decided: by rounds, by two teams' points in one long round
 * (team deathmatch, escalation), or by each player's own points (deathmatch).
 */
export const MATCH_KINDS = ["rounds", "points", "free-for-all"] as const;
export type MatchKind = (typeof MATCH_KINDS)[number];

/** The rules that were played, which a custom game's queue does not tell. */
export const GAME_MODES = [
  "standard",
  "swiftplay",
  "spike-rush",
  "replication",
  "deathmatch",
  "team-deathmatch",
  "escalation",
  "snowball",
  "other",
] as const;
export type GameMode = (typeof GAME_MODES)[number];

export const COMPLETIONS = [
  "completed",
  "surrendered",
  "drawn",
  "unfinished",
] as const;
export type Completion = (typeof COMPLETIONS)[number];

/** Saved matches hold an index into this list, so add to its end only. */
export const ROUND_ENDINGS = [
  "other",
  "elimination",
  "defuse",
  "detonation",
  "time",
] as const;
export type RoundEnding = (typeof ROUND_ENDINGS)[number];

/** What kills, other than a weapon with an id. */
export const CAUSES = [
  "ability",
  "ultimate",
  "melee",
  "spike",
  "fall",
  "other",
] as const;
export type Cause = (typeof CAUSES)[number];

/** In the game's units, which are centimetres. */
export interface Position {
  x: number;
  y: number;
}

export interface Kill {
  /** Milliseconds into the round. */
  at: number;
  /** The victim's own seat for a death by the spike or a fall. */
  killer: Seat;
  victim: Seat;
  assistants: Seat[];
  /** A weapon's id, or a `Cause`. */
  weapon: string;
  killerPosition: Position | null;
  victimPosition: Position | null;
}

export interface Round {
  /** An index in `MatchDetail.teams`, as is `attacker`. */
  winner: number | null;
  attacker: number | null;
  ending: RoundEnding;
  plant: {
    at: number;
    by: Seat;
    site: string;
    position: Position | null;
  } | null;
  defuse: { at: number; by: Seat } | null;
  /** Earliest first. */
  kills: Kill[];
  /** Damage to enemies, by seat. */
  damage: number[];
  /** Credits, by seat; null for a player who was not in the round. */
  buys: ({ spent: number; loadout: number } | null)[];
}

export interface PlayerStats {
  combatScore: number;
  kills: number;
  deaths: number;
  assists: number;
  headshots: number;
  bodyshots: number;
  legshots: number;
  /** Damage to each enemy over the match, by seat. */
  damageTo: number[];
}

export interface MatchPlayer {
  puuid: string;
  /** Null until the name service has been asked; "" if it had none either. */
  name: string | null;
  tag: string;
  /** An index in `MatchDetail.teams`; null for a spectator. */
  team: number | null;
  /** Players who queued together share a number. */
  party: number;
  agentId: string | null;
  /** The competitive tier; 0 outside ranked play. */
  tier: number;
  /** Null for someone who did not play. They are left out of every figure. */
  stats: PlayerStats | null;
}

export interface Team {
  won: boolean;
  /** Rounds really won, or points in a one-round mode. */
  score: number;
  /** Riot's own choice, where the reply names one. */
  mvp: Seat | null;
}

export interface MatchDetail {
  id: string;
  startedAt: number;
  duration: number | null;
  /** The path by which the catalog lists the map. */
  mapId: string;
  /** "" for a custom game. */
  queue: string;
  actId: string | null;
  mode: GameMode;
  kind: MatchKind;
  isCustom: boolean;
  completion: Completion;
  /** Riot's own choice, where the reply names one. */
  mvp: Seat | null;
  teams: Team[];
  players: MatchPlayer[];
  /** Rounds really played, without the padding of a surrender. */
  rounds: Round[];
}

/** Someone who played, with their seat. */
export interface Participant extends MatchPlayer {
  seat: Seat;
  stats: PlayerStats;
}

export function participants(match: MatchDetail): Participant[] {
  return match.players.flatMap((player, seat) =>
    player.stats ? [{ ...player, seat, stats: player.stats }] : [],
  );
}

export function findParticipant(
  match: MatchDetail,
  puuid: string,
): Participant | undefined {
  return participants(match).find((player) => player.puuid === puuid);
}

export function areEnemies(
  { players }: Pick<MatchDetail, "players">,
  one: Seat,
  other: Seat,
): boolean {
  return players[one]?.team !== players[other]?.team;
}
