import * as v from "valibot";

import { ItemKindSchema } from "../catalog/item";

export const OfferSchema = v.object({
  skinLevelId: v.string(),
  costVP: v.number(),
});

const MarketOfferSchema = v.object({
  skinLevelId: v.string(),
  baseCost: v.number(),
  /** The final price. */
  discountCost: v.number(),
  discountPct: v.number(),
  /** Whether the player has turned the card over in the game. */
  isFlipped: v.boolean(),
});

export const NightMarketSchema = v.object({
  items: v.array(MarketOfferSchema),
  endsAt: v.number(),
});

const BundleSchema = v.object({
  /** The catalog's id for the bundle. */
  id: v.string(),
  items: v.array(
    v.object({
      itemId: v.string(),
      kind: ItemKindSchema,
      amount: v.number(),
      basePrice: v.number(),
      discountedPrice: v.number(),
    }),
  ),
  basePrice: v.number(),
  totalPrice: v.number(),
  discountPct: v.number(),
  endsAt: v.number(),
});

const AccessoryOfferSchema = v.object({
  itemId: v.string(),
  kind: ItemKindSchema,
  costKC: v.number(),
  endsAt: v.number(),
});

/** One rotation of the daily store, as history keeps it. */
export const SnapshotSchema = v.object({
  offers: v.array(OfferSchema),
  resetsAt: v.number(),
  fetchedAt: v.number(),
});

export const StorefrontSchema = v.object({
  ...SnapshotSchema.entries,
  nightMarket: v.nullable(NightMarketSchema),
  bundles: v.array(BundleSchema),
  accessories: v.array(AccessoryOfferSchema),
  /** The sections of Riot's reply that could not be read in full. */
  unread: v.array(
    v.picklist(["offers", "nightMarket", "bundles", "accessories"]),
  ),
});

export type Offer = v.InferOutput<typeof OfferSchema>;
export type MarketOffer = v.InferOutput<typeof MarketOfferSchema>;
export type NightMarket = v.InferOutput<typeof NightMarketSchema>;
export type Bundle = v.InferOutput<typeof BundleSchema>;
export type AccessoryOffer = v.InferOutput<typeof AccessoryOfferSchema>;
export type Snapshot = v.InferOutput<typeof SnapshotSchema>;
export type Storefront = v.InferOutput<typeof StorefrontSchema>;
export type StoreSection = Storefront["unread"][number];
