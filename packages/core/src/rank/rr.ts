import * as v from "valibot";

import { formatSigned } from "../format";
import { sum } from "../match/formulas";

export const RrUpdateSchema = v.object({
  /** May be empty for a dodge. */
  matchId: v.string(),
  startedAt: v.number(),
  /** Null for a dodge. */
  mapId: v.nullable(v.string()),
  actId: v.nullable(v.string()),
  tierBefore: v.number(),
  rrBefore: v.number(),
  /** 0 during placement matches. */
  tier: v.number(),
  rr: v.number(),
  /** Riot's own figure. After minus before differs from it across ranks. */
  earned: v.number(),
});

/** What one ranked match, or one dodge, did to the player's rank. */
export type RrUpdate = v.InferOutput<typeof RrUpdateSchema>;

/** Keeps the saved update, unless only the other one has a rank. */
export function mergeRrUpdates(saved: RrUpdate, incoming: RrUpdate): RrUpdate {
  return saved.tier === 0 && incoming.tier > 0 ? incoming : saved;
}

export function isDodge({ mapId }: RrUpdate): boolean {
  return mapId === null;
}

export function netRr(updates: readonly RrUpdate[]): number | null {
  return updates.length > 0 ? sum(updates.map(({ earned }) => earned)) : null;
}

/** Riot's own movement field is always "unknown", so the tiers are compared. */
export function movementOf({
  tierBefore,
  tier,
}: RrUpdate): "promoted" | "demoted" | "placed" | null {
  if (tier === tierBefore || tier === 0) return null;
  if (tierBefore === 0) return "placed";
  return tier > tierBefore ? "promoted" : "demoted";
}

/** "+21 RR". */
export function rrText(change: number): string {
  return `${formatSigned(change)} RR`;
}

export function rrTone(change: number | null): "win" | "loss" | "muted" {
  if (!change) return "muted";
  return change > 0 ? "win" : "loss";
}
