import { lastStand } from "./clutches";
import { adr, kast, percent, sum } from "./formulas";
import { killsBy } from "./kills";
import type { MatchDetail, Participant } from "./match";
import { roundLines } from "./rounds";
import type { Side } from "./sides";
import { countedRounds, roundTotals } from "./totals";

export interface WeaponLine {
  /** A weapon's id, or a `Cause`. */
  weapon: string;
  kills: number;
  /** The percent of the player's kills. */
  share: number | null;
}

/** Most kills first. Kills that Riot counts and does not list go under "other". */
export function weaponLines(
  match: MatchDetail,
  player: Participant,
): WeaponLine[] {
  const kills = match.rounds.flatMap((r) => killsBy(match, r, player.seat));
  const counts = new Map<string, number>();
  const add = (weapon: string, count: number): void =>
    void counts.set(weapon, (counts.get(weapon) ?? 0) + count);
  kills.forEach(({ weapon }) => add(weapon, 1));
  const total = Math.max(kills.length, player.stats.kills);
  if (total > kills.length) add("other", total - kills.length);
  return [...counts]
    .map(([weapon, kills]) => ({ weapon, kills, share: percent(kills, total) }))
    .sort((a, b) => b.kills - a.kills);
}

export interface SideLine {
  side: Side;
  rounds: number;
  won: number;
  kills: number;
  deaths: number;
  adr: number | null;
  kast: number | null;
}

/** Only the sides that were played. */
export function sideLines(match: MatchDetail, player: Participant): SideLine[] {
  const all = roundLines(match, player);
  return (["attack", "defence"] as const).flatMap((side) => {
    const lines = all.filter((line) => line.side === side);
    if (lines.length === 0) return [];
    const rounds = lines.map(({ round }) => round);
    const totals = roundTotals(match, rounds, player.seat);
    // The game's own death count leaves out deaths by the spike.
    const deaths = rounds
      .flatMap(({ kills }) => kills)
      .filter((kill) => kill.victim === player.seat && kill.weapon !== "spike");
    return {
      side,
      rounds: lines.length,
      won: lines.filter(({ won }) => won).length,
      kills: sum(lines.map(({ kills }) => kills)),
      deaths: deaths.length,
      adr: adr(totals),
      kast: kast(totals),
    };
  });
}

export const ACE = 5;

/** How many rounds had exactly 2, 3 and 4 kills, and 5 or more. */
export function multiKills(
  match: MatchDetail,
  { seat }: Participant,
): { kills: number; rounds: number }[] {
  const counts = countedRounds(match).map((round) =>
    Math.min(ACE, killsBy(match, round, seat).length),
  );
  return [2, 3, 4, ACE].map((kills) => ({
    kills,
    rounds: counts.filter((count) => count === kills).length,
  }));
}

export interface ClutchLine {
  /** From 1. */
  round: number;
  against: number;
  won: boolean;
}

/** Each round in which the player was their team's last. Those won are clutches. */
export function clutchLines(
  match: MatchDetail,
  { seat, team }: Participant,
): ClutchLine[] {
  return countedRounds(match).flatMap((round, index) => {
    const stand = lastStand(match, round, team);
    return stand?.seat === seat
      ? { round: index + 1, against: stand.against, won: stand.won }
      : [];
  });
}

/** The most kills between two deaths, for modes with respawns. */
export function longestSpree(
  match: MatchDetail,
  { seat }: Participant,
): number {
  let spree = 0;
  let longest = 0;
  for (const round of match.rounds) {
    const own = killsBy(match, round, seat);
    for (const kill of round.kills) {
      if (kill.victim === seat) spree = 0;
      else if (own.includes(kill)) longest = Math.max(longest, ++spree);
    }
  }
  return longest;
}
