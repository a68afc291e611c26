import { DASH, plural } from "@companion/core/format";
import type { BuyType } from "@companion/core/match/economy";
import type { Side } from "@companion/core/match/sides";

export const SIDE_NAMES: Record<Side, string> = {
  attack: "Attack",
  defence: "Defence",
};

export const BUY_NAMES: Record<BuyType, string> = {
  pistol: "Pistol",
  eco: "Eco",
  half: "Half",
  full: "Full",
};

export function teamName(isOwn: boolean): string {
  return isOwn ? "Your team" : "Their team";
}

/** "8–4". */
export function tally(won: number, lost: number): string {
  return `${won}${DASH}${lost}`;
}

export function spokenDuel(won: number, lost: number): string {
  return `${plural(won, "kill")} and ${plural(lost, "death")}`;
}

export function tallyTone(won: number, lost: number): "win" | "loss" | "muted" {
  if (won === lost) return "muted";
  return won > lost ? "win" : "loss";
}

/** Joins the parts that are there. */
export function dotted(
  ...parts: (string | false | null | undefined)[]
): string {
  return parts.filter(Boolean).join(" · ");
}
