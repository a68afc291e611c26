import { itemOf, type Item, type Items } from "../catalog/item";
import { sum } from "../match/formulas";
import { countSightings, type Sighting } from "../store/sightings";
import type { Snapshot } from "../store/storefront";

export interface SeenSkin extends Sighting {
  skin: Item;
}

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
  const skins = new Map(Object.values(items).map((item) => [item.id, item]));
  const skinIdOf = (id: string): string => itemOf(items, id).id;
  const ever = countSightings(history, skinIdOf);
  const seen = [...countSightings(snapshots, skinIdOf)]
    .map(([id, sighting]) => ({
      ...sighting,
      skin: skins.get(id) ?? itemOf(items, id),
    }))
    .sort(byPrestige);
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
