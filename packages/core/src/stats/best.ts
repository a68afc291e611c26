import { kd, poolTotals, winRate } from "../match/formulas";
import type { MatchSummary } from "../match/summary";
import { tallyOf, type Tally } from "../matches/tally";

const SHOWN = 3;
const ENOUGH_GAMES = 3;

/** How the player does with one agent, or on one map. */
export interface Best {
  id: string;
  games: number;
  tally: Tally;
  winRate: number | null;
  kd: number;
}

/** By win rate, then games. Those with three games or more come first. */
export function bestBy(
  summaries: readonly MatchSummary[],
  field: "agentId" | "mapId",
): Best[] {
  const ids = new Set(summaries.flatMap((summary) => summary[field] ?? []));
  const isProven = ({ games }: Best): number => Number(games >= ENOUGH_GAMES);
  return [...ids]
    .map((id): Best => {
      const played = summaries.filter((summary) => summary[field] === id);
      const tally = tallyOf(played);
      return {
        id,
        games: played.length,
        tally,
        winRate: winRate(tally.wins, tally.losses),
        kd: kd(poolTotals(played.flatMap(({ totals }) => totals ?? []))),
      };
    })
    .sort(
      (a, b) =>
        isProven(b) - isProven(a) ||
        (b.winRate ?? -1) - (a.winRate ?? -1) ||
        b.games - a.games,
    )
    .slice(0, SHOWN);
}
