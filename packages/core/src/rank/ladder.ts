import { formatSigned } from "../format";
import { IMMORTAL, LOWEST_TIER } from "./rank";
import type { RrUpdate } from "./rr";

const RR_PER_TIER = 100;

/** RR above Iron 1, which runs on across promotions. From Immortal, RR itself does. */
export function ladderPoints(tier: number, rr: number): number {
  return (Math.min(tier, IMMORTAL) - LOWEST_TIER) * RR_PER_TIER + rr;
}

export interface RrTrend {
  /** Oldest first, from before the first update to after the last. */
  points: number[];
  low: number;
  high: number;
  /** Where each rank in view begins. */
  steps: { tier: number; points: number }[];
}

const MARGIN = 10;
const MOST_STEPS = 3;

/** The line's shape in words, each figure measured from its start. */
export function describeTrend({ points }: RrTrend): string {
  const from = (value = 0): string => formatSigned(value - (points[0] ?? 0));
  return `lowest ${from(Math.min(...points))}, highest ${from(Math.max(...points))}, now ${from(points.at(-1))}`;
}

/** Takes updates newest first. Null when there is no line to draw. */
export function trendOf(updates: readonly RrUpdate[]): RrTrend | null {
  const ranked = updates.filter(({ tier }) => tier >= LOWEST_TIER).reverse();
  const points = ranked.map(({ tier, rr }) => ladderPoints(tier, rr));
  const [first] = ranked;
  if (first && first.tierBefore >= LOWEST_TIER)
    points.unshift(ladderPoints(first.tierBefore, first.rrBefore));
  if (points.length < 2) return null;

  const low = Math.min(...points) - MARGIN;
  const high = Math.max(...points) + MARGIN;
  const steps = Array.from(
    { length: IMMORTAL - LOWEST_TIER + 1 },
    (_, index) => ({
      tier: LOWEST_TIER + index,
      points: index * RR_PER_TIER,
    }),
  ).filter((step) => low <= step.points && step.points <= high);
  const every = Math.ceil(steps.length / MOST_STEPS);
  return { points, low, high, steps: steps.filter((_, i) => i % every === 0) };
}
