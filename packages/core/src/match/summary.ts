import * as v from "valibot";

import { TotalsSchema } from "./formulas";
import { findParticipant, MATCH_KINDS, type MatchDetail } from "./match";
import { outcomeFor, OutcomeSchema } from "./outcome";
import { totalsOf } from "./totals";

/** One match from one player's side: all that a list row and pooled stats need. */
export const MatchSummarySchema = v.object({
  id: v.string(),
  startedAt: v.number(),
  mapId: v.string(),
  /** "" for a custom game. */
  queue: v.string(),
  actId: v.nullable(v.string()),
  kind: v.picklist(MATCH_KINDS),
  agentId: v.nullable(v.string()),
  ...OutcomeSchema.entries,
  /** Null when the player has no stats in this match, as a spectator has none. */
  totals: v.nullable(TotalsSchema),
});

export type MatchSummary = v.InferOutput<typeof MatchSummarySchema>;

export function summarize(match: MatchDetail, puuid: string): MatchSummary {
  const { id, startedAt, mapId, queue, actId, kind } = match;
  const player = findParticipant(match, puuid);
  return {
    id,
    startedAt,
    mapId,
    queue,
    actId,
    kind,
    agentId: player?.agentId ?? null,
    ...outcomeFor(match, player),
    totals: player ? totalsOf(match, player) : null,
  };
}

/** Remakes, and matches that the player only watched, are listed and not averaged. */
export function isAveraged(
  summary: MatchSummary,
): summary is MatchSummary & { totals: NonNullable<MatchSummary["totals"]> } {
  return summary.totals !== null && summary.result !== "remake";
}
