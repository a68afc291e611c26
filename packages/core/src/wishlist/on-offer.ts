import type { Items } from "../catalog/item";
import type { Storefront } from "../store/storefront";

export type OfferPlace = "store" | "market" | "bundle";

/** A skin that can be bought now, wherever it is sold. */
export interface SkinOffer {
  skinId: string;
  /** The id under which Riot offers it. */
  offerId: string;
  place: OfferPlace;
  costVP: number;
  /** Riot's own figures, for the Night Market. */
  baseCost?: number;
  discountPct?: number;
  endsAt: number;
}

export type NamedStorefront = Storefront & { items: Items };

/** The running offers of the daily store, the market and bundles, in that order. */
export function skinsOnOffer(store: NamedStorefront, now: number): SkinOffer[] {
  const offer = (
    place: OfferPlace,
    offerId: string,
    costVP: number,
    endsAt: number,
  ): SkinOffer => {
    const skinId = store.items[offerId]?.id ?? offerId;
    return { skinId, offerId, place, costVP, endsAt };
  };
  const market = store.nightMarket ?? { items: [], endsAt: 0 };
  const offers = [
    ...store.offers.map(({ skinLevelId, costVP }) =>
      offer("store", skinLevelId, costVP, store.resetsAt),
    ),
    ...market.items.map((item) => ({
      ...offer("market", item.skinLevelId, item.discountCost, market.endsAt),
      baseCost: item.baseCost,
      discountPct: item.discountPct,
    })),
    // A skin bought by itself costs its base price, whatever the bundle's discount.
    ...store.bundles.flatMap(({ items, endsAt }) =>
      items
        .filter(({ kind }) => kind === "skin")
        .map(({ itemId, basePrice }) =>
          offer("bundle", itemId, basePrice, endsAt),
        ),
    ),
  ].filter(({ endsAt }) => endsAt > now);

  // A skin that is in two bundles is on offer until the later one ends.
  const bySkinAndPlace = new Map<string, SkinOffer>();
  for (const next of offers) {
    const key = `${next.place}/${next.skinId}`;
    if (next.endsAt > (bySkinAndPlace.get(key)?.endsAt ?? 0))
      bySkinAndPlace.set(key, next);
  }
  return [...bySkinAndPlace.values()];
}
