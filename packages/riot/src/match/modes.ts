import type { GameMode, MatchKind } from "@companion/core/match/match";

import type { WireMatch } from "./wire-match";

const MODE_FOLDERS: [RegExp, GameMode][] = [
  [/\/Bomb\//i, "standard"],
  [/\/Swiftplay/i, "swiftplay"],
  [/\/QuickBomb\//i, "spike-rush"],
  [/\/OneForAll\//i, "replication"],
  [/\/Deathmatch\//i, "deathmatch"],
  [/\/HURM\//i, "team-deathmatch"],
  [/\/GunGame\//i, "escalation"],
  [/\/SnowballFight\//i, "snowball"],
];

const POINTS_MODES: GameMode[] = ["team-deathmatch", "escalation", "snowball"];

export function readMode({ matchInfo }: WireMatch): GameMode {
  const known = MODE_FOLDERS.find(([path]) => path.test(matchInfo.gameMode));
  return known?.[1] ?? "other";
}

/** A mode never seen before is told by the shape of its teams and rounds. */
export function readKind(wire: WireMatch, mode: GameMode): MatchKind {
  if (mode === "deathmatch") return "free-for-all";
  if (POINTS_MODES.includes(mode)) return "points";
  if (mode !== "other") return "rounds";
  const isOneLongRound =
    wire.roundResults.length <= 1 &&
    wire.teams.some((team) => (team.numPoints ?? 0) > team.roundsWon);
  if (!isOneLongRound) return "rounds";
  return wire.teams.length > 2 ? "free-for-all" : "points";
}
