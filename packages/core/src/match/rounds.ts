import { firstKill, isEnemyKill, killsBy, trades } from "./kills";
import type {
  Kill,
  MatchDetail,
  Participant,
  Round,
  RoundEnding,
  Seat,
} from "./match";
import { periodOf, sideOf, type Period, type Side } from "./sides";
import { countedRounds } from "./totals";

/** A round from one player's side. */
export interface RoundLine {
  /** From 1. */
  number: number;
  round: Round;
  won: boolean;
  side: Side | null;
  period: Period;
  /** The player's team, then the other, once this round was over. */
  score: [number, number];
  kills: number;
  damage: number;
  died: boolean;
}

export function roundLines(
  match: MatchDetail,
  { seat, team }: Participant,
): RoundLine[] {
  let own = 0;
  let other = 0;
  return countedRounds(match).map((round, index) => {
    const won = round.winner === team;
    if (won) own++;
    else if (round.winner !== null) other++;
    return {
      number: index + 1,
      round,
      won,
      side: sideOf(round, team),
      period: periodOf(match, index),
      score: [own, other],
      kills: killsBy(match, round, seat).length,
      damage: round.damage[seat] ?? 0,
      died: round.kills.some(({ victim }) => victim === seat),
    };
  });
}

export interface PeriodLine {
  period: Period;
  /** Null when sides swapped within it, as in overtime, or are unknown. */
  side: Side | null;
  won: number;
  lost: number;
  lines: RoundLine[];
}

export function byPeriod(all: RoundLine[]): PeriodLine[] {
  return [...new Set(all.map(({ period }) => period))].map((period) => {
    const lines = all.filter((line) => line.period === period);
    const [side = null, ...others] = new Set(lines.map((line) => line.side));
    const won = lines.filter((line) => line.won).length;
    return {
      period,
      side: others.length === 0 ? side : null,
      won,
      lost: lines.length - won,
      lines,
    };
  });
}

export interface KillEvent extends Kill {
  type: "kill";
  /** From 1. It marks the kill on the minimap. */
  number: number;
  note: "first-kill" | "trade" | "team-kill" | "self" | null;
}

export type RoundEvent =
  | KillEvent
  | { type: "plant"; at: number; by: Seat; site: string }
  | { type: "defuse"; at: number; by: Seat };

function noteOn(
  match: MatchDetail,
  round: Round,
  kill: Kill,
): KillEvent["note"] {
  if (kill.killer === kill.victim) return "self";
  if (!isEnemyKill(match, kill)) return "team-kill";
  if (kill === firstKill(match, round)) return "first-kill";
  return round.kills.some((death) => trades(match, kill, death))
    ? "trade"
    : null;
}

/** Kills, the plant and the defuse, earliest first. */
export function timeline(match: MatchDetail, round: Round): RoundEvent[] {
  const events = round.kills.map((kill, index): RoundEvent => ({
    ...kill,
    type: "kill",
    number: index + 1,
    note: noteOn(match, round, kill),
  }));
  if (round.plant) events.push({ ...round.plant, type: "plant" });
  if (round.defuse) events.push({ ...round.defuse, type: "defuse" });
  return events.sort((a, b) => a.at - b.at);
}

export const ENDING_NAMES: Record<RoundEnding, string> = {
  elimination: "Elimination",
  defuse: "Spike defused",
  detonation: "Spike detonated",
  time: "Time ran out",
  other: "Round over",
};

/** "1:07". */
export function formatRoundTime(ms: number): string {
  const seconds = Math.floor(ms / 1000);
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, "0")}`;
}
