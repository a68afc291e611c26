import * as v from "valibot";

export const FeatureSchema = v.object({
  id: v.string(),
  title: v.string(),
  description: v.string(),
  /** Null until the relay has been asked. */
  votes: v.nullable(v.number()),
  voted: v.boolean(),
});

export type Feature = v.InferOutput<typeof FeatureSchema>;

/**
 * What players vote on. The app carries a copy, so that it can show the list
 * without contacting the relay. Votes are kept by id: never reuse one.
 */
export const PROPOSALS = [
  {
    id: "languages",
    title: "More languages",
    description: "The app's own text in your language.",
  },
  {
    id: "collection",
    title: "Collection and loadout",
    description: "The skins you own and what you have equipped.",
  },
  {
    id: "friend-markets",
    title: "Friends' Night Markets",
    description: "See a friend's discounts beside their store.",
  },
  {
    id: "light-theme",
    title: "Light theme",
    description: "A light look that follows your phone's setting.",
  },
  {
    id: "tablet",
    title: "Tablet layout",
    description: "Lists and details side by side.",
  },
  {
    id: "wear-os",
    title: "Wear OS app",
    description: "Your store and streak on an Android watch.",
  },
] as const;
