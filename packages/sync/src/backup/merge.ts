import { keepMarket, type KeptMarket } from "@companion/core/market/market";
import type { Snapshot } from "@companion/core/store/storefront";
import type { Wish } from "@companion/core/wishlist/wish";

/** Of two snapshots of one rotation, the one with more offers, else the later. */
export function mergeSnapshots(saved: Snapshot, incoming: Snapshot): Snapshot {
  const lead =
    incoming.offers.length - saved.offers.length ||
    incoming.fetchedAt - saved.fetchedAt;
  return lead > 0 ? incoming : saved;
}

/** A known market is left alone: its turned cards go by when it was first seen. */
export function mergeMarkets(
  saved: KeptMarket[],
  incoming: KeptMarket[],
): KeptMarket[] {
  return incoming.reduce((markets, market) => {
    const withIt = keepMarket(markets, market);
    return withIt.length > markets.length ? withIt : markets;
  }, saved);
}

export function mergeWishes(saved: Wish[], incoming: Wish[]): Wish[] {
  const wishes = new Map(saved.map((wish) => [wish.skinLevelId, wish]));
  for (const wish of incoming)
    if (!wishes.has(wish.skinLevelId)) wishes.set(wish.skinLevelId, wish);
  if (wishes.size === saved.length) return saved;
  return [...wishes.values()].sort((a, b) => b.addedAt - a.addedAt);
}
