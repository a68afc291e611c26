import * as v from "valibot";

export const BADGE_DAYS = [3, 10, 30, 100, 200];
export const DAYS_PER_SHIELD = 7;
export const MOST_SHIELDS = 3;

const Count = v.pipe(v.number(), v.safeInteger(), v.minValue(0));

/** The first and last of consecutive rotations, by `rotationNumber`. */
const SpanSchema = v.pipe(
  v.strictTuple([Count, Count]),
  v.check(([first, last]) => first <= last),
);

export const StreakSchema = v.object({
  count: Count,
  best: Count,
  shields: v.pipe(Count, v.maxValue(MOST_SHIELDS)),
  /** The reset that began the last rotation with an open. */
  lastResetCounted: v.nullable(v.number()),
  /** The thresholds reached, lowest first. */
  badges: v.array(Count),
  /** Every rotation with an open, oldest first. History is replayed from it. */
  opened: v.array(SpanSchema),
  /** When Riot had last sent a store, as of the last counted open. */
  heardAt: v.number(),
});

export type Span = v.InferOutput<typeof SpanSchema>;
export type Streak = v.InferOutput<typeof StreakSchema>;

export const NO_STREAK: Streak = {
  count: 0,
  best: 0,
  shields: 0,
  lastResetCounted: null,
  badges: [],
  opened: [],
  heardAt: 0,
};
