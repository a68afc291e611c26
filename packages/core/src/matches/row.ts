import * as v from "valibot";

import { MatchSummarySchema } from "../match/summary";

export const PAGE_SIZE = 20;

export const MatchRowSchema = v.object({
  id: v.string(),
  startedAt: v.number(),
  /** "" for a custom game. */
  queue: v.string(),
  /** Null until the match has been downloaded. */
  summary: v.nullable(MatchSummarySchema),
  /** Why the last download gave no summary, and when that was. */
  problem: v.nullable(
    v.object({
      kind: v.picklist(["missing", "unreadable", "failed"]),
      at: v.number(),
    }),
  ),
});

/** One entry of an account's match list. */
export type MatchRow = v.InferOutput<typeof MatchRowSchema>;
export type RowProblem = NonNullable<MatchRow["problem"]>["kind"];

/** Keeps the row that knows more, so a summary is never lost. */
export function mergeRows(saved: MatchRow, incoming: MatchRow): MatchRow {
  if (saved.summary) return saved;
  if (incoming.summary) return incoming;
  const isNewer = (incoming.problem?.at ?? 0) > (saved.problem?.at ?? 0);
  return isNewer ? incoming : saved;
}
