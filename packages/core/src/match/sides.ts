import type { GameMode, MatchDetail, Round } from "./match";

export type Side = "attack" | "defence";

const HALF_LENGTHS: Partial<Record<GameMode, number>> = {
  standard: 12,
  swiftplay: 4,
  replication: 4,
  "spike-rush": 3,
};

/**
 * Whether the team that attacked first attacks in this round, or null in a mode
 * with no known halves. In overtime the sides swap every round.
 */
export function openerAttacks(mode: GameMode, index: number): boolean | null {
  const half = HALF_LENGTHS[mode];
  if (!half) return null;
  return index < 2 * half ? index < half : index % 2 === 0;
}

export type Period = "first-half" | "second-half" | "overtime";

export function periodOf({ mode }: MatchDetail, index: number): Period {
  const half = HALF_LENGTHS[mode] ?? Infinity;
  if (index < half) return "first-half";
  return index < 2 * half ? "second-half" : "overtime";
}

export function opensHalf({ mode }: MatchDetail, index: number): boolean {
  return index === 0 || index === HALF_LENGTHS[mode];
}

export function sideOf(round: Round, team: number | null): Side | null {
  if (round.attacker === null || team === null) return null;
  return round.attacker === team ? "attack" : "defence";
}
