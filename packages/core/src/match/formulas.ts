import * as v from "valibot";

/**
 * Raw counts over any number of rounds or matches. Add them with `poolTotals`,
 * then divide. One-round modes add nothing to the per-round counts.
 */
export const TotalsSchema = v.object({
  kills: v.number(),
  deaths: v.number(),
  assists: v.number(),
  headshots: v.number(),
  bodyshots: v.number(),
  legshots: v.number(),
  rounds: v.number(),
  combatScore: v.number(),
  damage: v.number(),
  kastRounds: v.number(),
});

export type Totals = v.InferOutput<typeof TotalsSchema>;
type Of<Key extends keyof Totals> = Pick<Totals, Key>;

export const NO_TOTALS: Totals = {
  kills: 0,
  deaths: 0,
  assists: 0,
  headshots: 0,
  bodyshots: 0,
  legshots: 0,
  rounds: 0,
  combatScore: 0,
  damage: 0,
  kastRounds: 0,
};

const TOTAL_KEYS = Object.keys(NO_TOTALS) as (keyof Totals)[];

export function poolTotals(list: readonly Totals[]): Totals {
  const pool = { ...NO_TOTALS };
  for (const totals of list)
    for (const key of TOTAL_KEYS) pool[key] += totals[key];
  return pool;
}

export function sum(values: readonly number[]): number {
  return values.reduce((total, value) => total + value, 0);
}

/** Null, the undefined figure, when there is nothing to divide by. */
export function ratio(part: number, whole: number): number | null {
  return whole > 0 ? part / whole : null;
}

/** From 0 to 100. */
export function percent(part: number, whole: number): number | null {
  return ratio(100 * part, whole);
}

export function mean(values: readonly number[]): number | null {
  return ratio(sum(values), values.length);
}

export function kd({ kills, deaths }: Of<"kills" | "deaths">): number {
  return kills / Math.max(deaths, 1);
}

export function kda(totals: Of<"kills" | "deaths" | "assists">): number {
  return kd({ kills: totals.kills + totals.assists, deaths: totals.deaths });
}

export function acs(totals: Of<"combatScore" | "rounds">): number | null {
  return ratio(totals.combatScore, totals.rounds);
}

export function adr(totals: Of<"damage" | "rounds">): number | null {
  return ratio(totals.damage, totals.rounds);
}

export function kast(totals: Of<"kastRounds" | "rounds">): number | null {
  return percent(totals.kastRounds, totals.rounds);
}

type Hits = Of<"headshots" | "bodyshots" | "legshots">;

/** The percent of all hits that landed on one part of the body. */
export function hitShare(hits: Hits, part: keyof Hits): number | null {
  return percent(hits[part], hits.headshots + hits.bodyshots + hits.legshots);
}

export function headshotRate(hits: Hits): number | null {
  return hitShare(hits, "headshots");
}

/** Draws count as neither. */
export function winRate(wins: number, losses: number): number | null {
  return percent(wins, wins + losses);
}
