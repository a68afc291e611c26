import { sum } from "../match/formulas";
import { trendOf, type RrTrend } from "../rank/ladder";
import { LOWEST_TIER } from "../rank/rank";
import { isDodge, type RrUpdate } from "../rank/rr";

export interface RankJourney {
  firstTier: number;
  lastTier: number;
  peakTier: number;
  matches: number;
  netRr: number;
  trend: RrTrend | null;
}

/** Takes updates newest first. Null for a player who never held a rank. */
export function journeyOf(updates: RrUpdate[]): RankJourney | null {
  const tiers = updates
    .flatMap(({ tier, tierBefore }) => [tier, tierBefore])
    .filter((tier) => tier >= LOWEST_TIER);
  const [lastTier, firstTier] = [tiers[0], tiers.at(-1)];
  if (lastTier === undefined || firstTier === undefined) return null;
  return {
    firstTier,
    lastTier,
    peakTier: Math.max(...new Set(tiers)),
    matches: updates.filter((update) => !isDodge(update)).length,
    netRr: sum(updates.map(({ earned }) => earned)),
    trend: trendOf(updates),
  };
}
