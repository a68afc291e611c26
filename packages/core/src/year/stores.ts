import { itemOf, type Items } from "../catalog/item";
import { mostSeen, type SeenSkin } from "../history/most-seen";
import { sum } from "../match/formulas";
import { countSightings } from "../store/sightings";
import type { Snapshot } from "../store/storefront";

export interface StoreRecap {
  stores: number;
  skins: number;
  /** What every offer would have cost together. */
  totalVP: number;
  mostSeen: SeenSkin;
  /** Of the year's skins, the least seen in the whole history, which `count` covers. */
  rarest: SeenSkin;
  /** The stores of that whole history. */
  storesEver: number;
}

/** Settles a tie: the higher tier, then the dearer, then the later seen. */
function byPrestige(a: SeenSkin, b: SeenSkin): number {
  return (
    (b.skin.tier?.rank ?? -1) - (a.skin.tier?.rank ?? -1) ||
    b.lastCostVP - a.lastCostVP ||
    b.lastResetsAt - a.lastResetsAt
  );
}

/** Null when the year's stores, which are part of `history`, offered nothing. */
export function recapStores(
  snapshots: Snapshot[],
  history: Snapshot[],
  items: Items,
): StoreRecap | null {
  const seen = mostSeen(snapshots, items).sort(byPrestige);
  const ever = countSightings(history, (id) => itemOf(items, id).id);
  if (seen.length === 0) return null;
  return {
    stores: snapshots.length,
    skins: seen.length,
    totalVP: sum(
      snapshots.flatMap(({ offers }) => offers.map(({ costVP }) => costVP)),
    ),
    mostSeen: seen.reduce((most, next) =>
      next.count > most.count ? next : most,
    ),
    rarest: seen
      .map((one) => ({ ...one, count: ever.get(one.skin.id)?.count ?? 0 }))
      .reduce((least, next) => (next.count < least.count ? next : least)),
    storesEver: history.length,
  };
}
