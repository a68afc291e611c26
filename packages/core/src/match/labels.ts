import type { GameData, GameMap } from "../catalog/catalog";
import { DASH } from "../format";
import type { Totals } from "./formulas";
import type { Cause, GameMode, MatchPlayer } from "./match";
import type { MatchResult, Outcome } from "./outcome";

/** The catalog's names. Every label has a fallback for when there are none. */
export type Names = GameData | null | undefined;

/** Ids come from outside, so one such as "constructor" must find nothing. */
function entry<T>(
  table: Record<string, T> | undefined,
  id: string | number | null,
): T | undefined {
  return table && id !== null && Object.hasOwn(table, id)
    ? table[id]
    : undefined;
}

function capitalized(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

export function ordinal(place: number): string {
  const isTeen = Math.floor(place / 10) % 10 === 1;
  const suffix = isTeen ? "th" : (["th", "st", "nd", "rd"][place % 10] ?? "th");
  return `${place}${suffix}`;
}

const RESULT_WORDS: Record<MatchResult, string> = {
  win: "Win",
  loss: "Loss",
  draw: "Draw",
  remake: "Remake",
  placement: "Placed",
  none: "No result",
};

/** "Win", "Draw", "Remake" or "3rd". `scoreText` follows it. */
export function resultWord({ result, placement }: Outcome): string {
  return placement ? ordinal(placement.place) : RESULT_WORDS[result];
}

/** "13–9", "of 12" after a place, or "" when there is no score. */
export function scoreText({ score, placement }: Outcome): string {
  if (placement) return `of ${placement.of}`;
  return score ? score.join(DASH) : "";
}

/** "Win by surrender", where there is room for more than `resultWord`. */
export function resultPhrase(outcome: Outcome): string {
  return resultWord(outcome) + (outcome.surrendered ? " by surrender" : "");
}

export function resultTone(outcome: Outcome): "win" | "loss" | "muted" {
  if (outcome.result === "win" || outcome.placement?.place === 1) return "win";
  return outcome.result === "loss" ? "loss" : "muted";
}

/** "21/14/5". */
export function kdaText(
  totals: Pick<Totals, "kills" | "deaths" | "assists"> | null,
): string {
  return totals ? `${totals.kills}/${totals.deaths}/${totals.assists}` : DASH;
}

export const MODE_NAMES: Record<GameMode, string> = {
  standard: "Standard",
  swiftplay: "Swiftplay",
  "spike-rush": "Spike Rush",
  replication: "Replication",
  deathmatch: "Deathmatch",
  "team-deathmatch": "Team Deathmatch",
  escalation: "Escalation",
  snowball: "Snowball Fight",
  other: "Other mode",
};

const QUEUE_NAMES: Record<string, string> = {
  "": "Custom",
  spikerush: MODE_NAMES["spike-rush"],
  hurm: MODE_NAMES["team-deathmatch"],
  ggteam: MODE_NAMES.escalation,
  onefa: MODE_NAMES.replication,
  snowball: MODE_NAMES.snowball,
  newmap: "New Map",
};

/** A console queue is the same mode as its namesake on PC. */
export function baseQueue(queue: string): string {
  return queue.replace(/^console_/, "");
}

export function isRankedQueue(queue: string): boolean {
  return baseQueue(queue) === "competitive";
}

export function queueName(names: Names, queue: string): string {
  const base = baseQueue(queue);
  return (
    entry(names?.queues, queue) ||
    entry(names?.queues, base) ||
    entry(QUEUE_NAMES, base) ||
    capitalized(base.replaceAll("_", " "))
  );
}

export function mapOf(names: Names, mapId: string): GameMap | undefined {
  return entry(names?.maps, mapId);
}

/** A map's path holds only its code name, which would mislead. */
export function mapName(names: Names, mapId: string): string {
  return mapOf(names, mapId)?.name ?? "Unknown map";
}

export function agentName(names: Names, agentId: string | null): string {
  return entry(names?.agents, agentId)?.name ?? "Unknown agent";
}

export function agentImage(names: Names, id: string | null): string | null {
  return entry(names?.agents, id)?.image ?? null;
}

/** A blank name stays hidden: the agent's name stands for it. */
export function playerName(
  names: Names,
  player: Pick<MatchPlayer, "name" | "agentId">,
): string {
  return player.name || agentName(names, player.agentId);
}

const CAUSE_NAMES: Record<Cause, string> = {
  ability: "Ability",
  ultimate: "Ultimate",
  melee: "Melee",
  spike: "Spike",
  fall: "Fall",
  other: "Other",
};

/** Abilities that Riot reports as weapons, which the catalog does not list. */
const AGENT_WEAPONS: Record<string, string> = {
  "856d9a7e-4b06-dc37-15dc-9d809c37cb90": "Headhunter",
  "39099fb5-4293-def4-1e09-2e9080ce7456": "Tour de Force",
  "95336ae4-45d4-1032-cfaf-6bad01910607": "Overdrive",
};

/** Takes a kill's `weapon`. */
export function weaponName(names: Names, weapon: string): string {
  return (
    entry(CAUSE_NAMES, weapon) ??
    entry(names?.weapons, weapon)?.name ??
    entry(AGENT_WEAPONS, weapon) ??
    "Unlisted weapon"
  );
}

const DIVISIONS = [
  "Iron",
  "Bronze",
  "Silver",
  "Gold",
  "Platinum",
  "Diamond",
  "Ascendant",
  "Immortal",
];
const LOWEST_TIER = 3;

export function rankName(names: Names, tier: number): string {
  if (tier < LOWEST_TIER) return "Unranked";
  const step = tier - LOWEST_TIER;
  const division = DIVISIONS[Math.floor(step / 3)];
  return (
    entry(names?.ranks, tier)?.name ??
    (division ? `${division} ${(step % 3) + 1}` : "Radiant")
  );
}
