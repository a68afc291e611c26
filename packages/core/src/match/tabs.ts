import { hasEconomy } from "./economy";
import type { MatchDetail } from "./match";
import { countedRounds } from "./totals";

export type MatchTab =
  "scoreboard" | "rounds" | "duels" | "performance" | "economy";

/** The tabs that mean something for this match. */
export function tabsOf(match: MatchDetail): MatchTab[] {
  const tabs: MatchTab[] = ["scoreboard"];
  if (countedRounds(match).length > 0) tabs.push("rounds");
  if (match.rounds.some(({ kills }) => kills.length > 0))
    tabs.push("duels", "performance");
  if (hasEconomy(match)) tabs.push("economy");
  return tabs;
}
