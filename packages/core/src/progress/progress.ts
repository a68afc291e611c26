import * as v from "valibot";

/** Where a player stands in their passes and missions. The catalog has the rest. */
export const ProgressSchema = v.object({
  contracts: v.array(
    v.object({
      id: v.string(),
      /** How many levels are done. */
      level: v.number(),
      /** Earned toward the next level. */
      xp: v.number(),
    }),
  ),
  missions: v.array(
    v.object({
      id: v.string(),
      done: v.number(),
      isComplete: v.boolean(),
      expiresAt: v.nullable(v.number()),
    }),
  ),
  /** When more weekly missions arrive, where Riot says. */
  refillsAt: v.nullable(v.number()),
});

export type Progress = v.InferOutput<typeof ProgressSchema>;
