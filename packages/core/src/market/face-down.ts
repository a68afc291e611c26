import type { Items } from "../catalog/item";
import type { NightMarket } from "../store/storefront";

interface Knowledge {
  /** Cards that the player has turned over in the app. */
  revealedIds: string[];
  wishedIds: string[];
  items: Items;
}

/**
 * The cards that a player who wants the surprise has not seen yet. A wished
 * skin is never among them, since its alert names it.
 */
export function faceDownIds(
  market: NightMarket,
  { revealedIds, wishedIds, items }: Knowledge,
): string[] {
  return market.items
    .filter(({ isFlipped }) => !isFlipped)
    .map(({ skinLevelId }) => skinLevelId)
    .filter(
      (id) =>
        !revealedIds.includes(id) && !wishedIds.includes(items[id]?.id ?? id),
    );
}
