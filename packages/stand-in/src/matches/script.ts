import type { Player } from "../players";
import type { StandIn } from "../stand-in";
import { planMatch, type Plan } from "./plan";

/** How a test has changed the matches that Riot has. */
export interface MatchScript {
  /** Seeded matches before the first day. With 0, none is played later either. */
  count: number;
  /** Riot has forgotten the matches that started before this. */
  keptSince: number;
  /** By player. */
  added: Record<string, Plan[]>;
}

export function scriptOf({ state }: StandIn): MatchScript {
  return state.matches ?? { count: 120, keptSince: 0, added: {} };
}

function change(standIn: StandIn, changes: Partial<MatchScript>): void {
  standIn.state.matches = { ...scriptOf(standIn), ...changes };
}

/** A larger count adds older matches and leaves the newer ones as they were. */
export function setMatchCount(standIn: StandIn, count: number): void {
  change(standIn, { count });
}

export function forgetMatchesBefore(standIn: StandIn, time: number): void {
  change(standIn, { keptSince: time });
}

/** Adds a match that has just ended: a competitive one, unless chosen otherwise. */
export function addMatch(
  standIn: StandIn,
  { puuid }: Player,
  chosen: Partial<Plan> = {},
): Plan {
  const { added } = scriptOf(standIn);
  const earlier = added[puuid] ?? [];
  const plan = planMatch(`${puuid}/added/${earlier.length}`, {
    startedAt: standIn.now() - 60_000 + earlier.length,
    ...chosen,
  });
  change(standIn, { added: { ...added, [puuid]: [...earlier, plan] } });
  return plan;
}
