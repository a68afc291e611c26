import {
  acs,
  adr,
  headshotRate,
  kast,
  kd,
  kda,
  mean,
  poolTotals,
  winRate,
} from "../match/formulas";
import { isAveraged, type MatchSummary } from "../match/summary";
import { tallyOf, type Tally } from "../matches/tally";
import { isDodge, netRr, type RrUpdate } from "../rank/rr";
import { bestBy, type Best } from "./best";
import { runsOf, type Runs } from "./runs";

/** That many of the latest matches, or the current act. */
export type StatsRange = 20 | 50 | "act";

export interface RrStats {
  net: number;
  averageGain: number | null;
  averageLoss: number | null;
  dodges: number;
}

/** A figure is null where it is undefined, as ACS is for deathmatch. */
export interface Stats {
  matches: number;
  tally: Tally;
  winRate: number | null;
  kd: number;
  kda: number;
  headshotRate: number | null;
  acs: number | null;
  adr: number | null;
  kast: number | null;
  rr: RrStats | null;
  runs: Runs;
  agents: Best[];
  maps: Best[];
}

/** A dodge counts in the net figure, and not in the averages of a match. */
export function rrStatsOf(updates: readonly RrUpdate[]): RrStats | null {
  const net = netRr(updates);
  if (net === null) return null;
  const changes = updates.flatMap((rr) => (isDodge(rr) ? [] : rr.earned));
  return {
    net,
    averageGain: mean(changes.filter((change) => change > 0)),
    averageLoss: mean(changes.filter((change) => change < 0)),
    dodges: updates.length - changes.length,
  };
}

/** Pools the totals and then divides. Takes matches newest first; null for none. */
export function statsOf(
  summaries: readonly MatchSummary[],
  updates: readonly RrUpdate[],
): Stats | null {
  const played = summaries.filter(isAveraged);
  if (played.length === 0) return null;
  const totals = poolTotals(played.map((summary) => summary.totals));
  const tally = tallyOf(played);
  return {
    matches: played.length,
    tally,
    winRate: winRate(tally.wins, tally.losses),
    kd: kd(totals),
    kda: kda(totals),
    headshotRate: headshotRate(totals),
    acs: acs(totals),
    adr: adr(totals),
    kast: kast(totals),
    rr: rrStatsOf(updates),
    runs: runsOf(played.map(({ result }) => result)),
    agents: bestBy(played, "agentId"),
    maps: bestBy(played, "mapId"),
  };
}
