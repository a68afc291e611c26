import type { KeptMarket } from "../market/market";
import type { MarketOffer, Snapshot } from "./storefront";

export interface SkinHistory {
  /** The daily stores that offered the skin, newest first. */
  stores: { resetsAt: number; costVP: number }[];
  /** Night Market sightings, which do not count as times seen. */
  markets: { seenAt: number; offer: MarketOffer }[];
}

/** `isSkin` tells the skin by any of its ids. Both lists come newest first. */
export function skinHistory(
  isSkin: (levelId: string) => boolean,
  snapshots: Snapshot[],
  markets: KeptMarket[],
): SkinHistory {
  return {
    stores: snapshots.flatMap(({ offers, resetsAt }) =>
      offers
        .filter((offer) => isSkin(offer.skinLevelId))
        .map(({ costVP }) => ({ resetsAt, costVP })),
    ),
    markets: markets.flatMap(({ items, firstSeenAt }) =>
      items
        .filter((offer) => isSkin(offer.skinLevelId))
        .map((offer) => ({ seenAt: firstSeenAt, offer })),
    ),
  };
}
