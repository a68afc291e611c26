import * as v from "valibot";

export const ItemKindSchema = v.picklist([
  "skin",
  "buddy",
  "spray",
  "card",
  "title",
  "flex",
  "currency",
  "agent",
  "bundle",
  "other",
]);

export type ItemKind = v.InferOutput<typeof ItemKindSchema>;

/** What it takes to draw any item on a card. */
export const ItemSchema = v.object({
  /**
   * For a skin, the id of its first level, whichever level or chroma was
   * looked up. Wishes, sightings and ownership are all compared by this id.
   */
  id: v.string(),
  kind: ItemKindSchema,
  name: v.string(),
  image: v.nullable(v.string()),
  /** Rank 0 is the cheapest. */
  tier: v.optional(v.object({ rank: v.number(), name: v.string() })),
});

export type Item = v.InferOutput<typeof ItemSchema>;

/** Items by the id under which they were offered. */
export type Items = Record<string, Item>;

export const KIND_NAMES: Record<ItemKind, string> = {
  skin: "Skin",
  buddy: "Gun buddy",
  spray: "Spray",
  card: "Player card",
  title: "Title",
  flex: "Flex",
  currency: "Currency",
  agent: "Agent",
  bundle: "Bundle",
  other: "Item",
};

/** Stands in for an id that the catalog does not list yet. */
export function placeholderItem(id: string, kind: ItemKind = "skin"): Item {
  const name = `Unknown ${KIND_NAMES[kind].toLowerCase()}`;
  return { id, kind, name, image: null };
}

export function itemOf(items: Items, id: string, kind?: ItemKind): Item {
  return items[id] ?? placeholderItem(id, kind);
}
