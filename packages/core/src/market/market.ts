import * as v from "valibot";

import {
  NightMarketSchema,
  type MarketOffer,
  type NightMarket,
} from "../store/storefront";
import { DAY } from "../time";

/** A Night Market as history keeps it. */
export const KeptMarketSchema = v.object({
  ...NightMarketSchema.entries,
  firstSeenAt: v.number(),
});

export type KeptMarket = v.InferOutput<typeof KeptMarketSchema>;

export function liveMarket(
  market: NightMarket | null | undefined,
  now: number,
): NightMarket | null {
  return market && market.endsAt > now ? market : null;
}

/**
 * Riot gives a market no id, and can move its end. Markets are weeks apart, so
 * two whose times overlap are one.
 */
function isSameMarket(a: KeptMarket, b: KeptMarket): boolean {
  return (
    Math.abs(a.endsAt - b.endsAt) < DAY ||
    (a.firstSeenAt < b.endsAt && b.firstSeenAt < a.endsAt)
  );
}

/** Adds a market to history, newest first, or updates its one entry there. */
export function keepMarket(
  history: KeptMarket[],
  market: KeptMarket,
): KeptMarket[] {
  const known = history.find((other) => isSameMarket(other, market));
  const firstSeenAt = Math.min(
    market.firstSeenAt,
    known?.firstSeenAt ?? Infinity,
  );
  return [
    ...history.filter((other) => other !== known),
    { items: market.items, endsAt: market.endsAt, firstSeenAt },
  ].sort((a, b) => b.endsAt - a.endsAt);
}

export function saving(offer: MarketOffer): number {
  return offer.baseCost - offer.discountCost;
}

const ORDERS = {
  game: () => 0,
  discount: (a, b) => b.discountPct - a.discountPct,
  price: (a, b) => a.discountCost - b.discountCost,
  saving: (a, b) => saving(b) - saving(a),
} satisfies Record<string, (a: MarketOffer, b: MarketOffer) => number>;

export type MarketOrder = keyof typeof ORDERS;

/** Best first. Ties keep the game's order. */
export function sortOffers<T extends MarketOffer>(
  offers: T[],
  order: MarketOrder,
): T[] {
  return [...offers].sort(ORDERS[order]);
}

/** The offer that saves the most VP. */
export function bestDeal<T extends MarketOffer>(offers: T[]): T | undefined {
  return sortOffers(offers, "saving")[0];
}

export function biggestDiscount<T extends MarketOffer>(
  offers: T[],
): T | undefined {
  return sortOffers(offers, "discount")[0];
}

export function totalOf(offers: MarketOffer[]): {
  cost: number;
  saved: number;
} {
  return {
    cost: offers.reduce((sum, offer) => sum + offer.discountCost, 0),
    saved: offers.reduce((sum, offer) => sum + saving(offer), 0),
  };
}

export interface PastDeal {
  seenAt: number;
  offer: MarketOffer;
}

export function pastBestDeals(markets: KeptMarket[]): PastDeal[] {
  return markets.flatMap(({ items, firstSeenAt }) => {
    const offer = bestDeal(items);
    return offer ? [{ seenAt: firstSeenAt, offer }] : [];
  });
}
