import { bestDeal, liveMarket, type KeptMarket } from "../market/market";
import type { MarketOffer } from "../store/storefront";
import { isInYear } from "./calendar";

export interface YearDeal extends MarketOffer {
  seenAt: number;
}

/** The most VP saved in a market first seen that year, face-down cards aside. */
export function bestDealOf(
  markets: KeptMarket[],
  year: number,
  { faceDown, now }: { faceDown: string[]; now: number },
): YearDeal | null {
  const offers = markets
    .filter(({ firstSeenAt }) => isInYear(firstSeenAt, year))
    .flatMap((market) => {
      const hidden = liveMarket(market, now) ? faceDown : [];
      return market.items
        .filter(({ skinLevelId }) => !hidden.includes(skinLevelId))
        .map((offer) => ({ ...offer, seenAt: market.firstSeenAt }));
    });
  return bestDeal(offers) ?? null;
}
