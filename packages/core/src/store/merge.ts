import { rotationNumber } from "./rotation";
import type { Storefront } from "./storefront";

function withMissing<T>(
  read: T[],
  saved: T[],
  idOf: (entry: T) => string,
): T[] {
  const readIds = new Set(read.map(idOf));
  return [...read, ...saved.filter((entry) => !readIds.has(idOf(entry)))];
}

/**
 * A reply that was read only in part never replaces good data: each damaged
 * section keeps the saved entries that are still running. So does a daily store
 * that comes back empty.
 */
export function keepUnread(
  fresh: Storefront,
  saved: Storefront | undefined,
): Storefront {
  if (!saved) return fresh;
  const merged = { ...fresh };
  const isRunning = ({ endsAt }: { endsAt: number }): boolean =>
    endsAt > fresh.fetchedAt;
  const skinOf = (offer: { skinLevelId: string }): string => offer.skinLevelId;
  const itemOf = (offer: { itemId: string }): string => offer.itemId;

  if (
    (fresh.unread.includes("offers") || fresh.offers.length === 0) &&
    rotationNumber(fresh.resetsAt) === rotationNumber(saved.resetsAt)
  ) {
    merged.offers = withMissing(fresh.offers, saved.offers, skinOf);
  }
  if (
    fresh.unread.includes("nightMarket") &&
    saved.nightMarket &&
    isRunning(saved.nightMarket)
  ) {
    const { items = [], endsAt } = fresh.nightMarket ?? {
      endsAt: saved.nightMarket.endsAt,
    };
    merged.nightMarket = {
      endsAt,
      items: withMissing(items, saved.nightMarket.items, skinOf),
    };
  }
  if (fresh.unread.includes("bundles")) {
    const running = saved.bundles.filter(isRunning);
    merged.bundles = withMissing(running, fresh.bundles, ({ id }) => id);
  }
  if (fresh.unread.includes("accessories")) {
    const running = saved.accessories.filter(isRunning);
    merged.accessories = withMissing(fresh.accessories, running, itemOf);
  }
  return merged;
}
