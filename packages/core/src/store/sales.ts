import { itemOf, type Items } from "../catalog/item";
import type { Storefront } from "./storefront";

/** One way in which a skin can be bought. */
export interface Sale {
  place: "store" | "market" | "bundle";
  skinId: string;
  /** The id under which it is offered. */
  offerId: string;
  price: number;
  basePrice: number;
  discountPct: number;
  endsAt: number;
}

/** Every skin that is on sale at `now`: in the daily store, the market or a bundle. */
export function salesOf(store: Storefront, items: Items, now: number): Sale[] {
  const sale = (
    place: Sale["place"],
    offerId: string,
    price: number,
    endsAt: number,
  ): Sale => ({
    place,
    skinId: itemOf(items, offerId).id,
    offerId,
    price,
    basePrice: price,
    discountPct: 0,
    endsAt,
  });
  const market = store.nightMarket;
  return [
    ...store.offers.map((offer) =>
      sale("store", offer.skinLevelId, offer.costVP, store.resetsAt),
    ),
    ...(market?.items.map((offer) => ({
      ...sale("market", offer.skinLevelId, offer.discountCost, market.endsAt),
      basePrice: offer.baseCost,
      discountPct: offer.discountPct,
    })) ?? []),
    // An item's discounted price holds only for the whole bundle.
    ...store.bundles.flatMap((bundle) =>
      bundle.items
        .filter(({ kind }) => kind === "skin")
        .map((item) =>
          sale("bundle", item.itemId, item.basePrice, bundle.endsAt),
        ),
    ),
  ].filter(({ endsAt }) => endsAt > now);
}
