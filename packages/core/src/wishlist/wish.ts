import * as v from "valibot";

export const WishSchema = v.object({
  /** The skin's id: that of its first level. */
  skinLevelId: v.string(),
  addedAt: v.number(),
});

export type Wish = v.InferOutput<typeof WishSchema>;
