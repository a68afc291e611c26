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
  /** The least seen. */
  rarest: SeenSkin;
}

/** Settles a tie: the higher tier, then the dearer, then the later seen. */
function byPrestige(a: SeenSkin, b: SeenSkin): number {
  return (
    (b.skin.tier?.rank ?? -1) - (a.skin.tier?.rank ?? -1) ||
    b.lastCostVP - a.lastCostVP ||
    b.lastResetsAt - a.lastResetsAt
  );
}

/** Null when these stores offered nothing. */
export function recapStores(
  snapshots: Snapshot[],
  items: Items,
): StoreRecap | null {
  const skins = new Map(Object.values(items).map((item) => [item.id, item]));
  const seen = [...countSightings(snapshots, (id) => itemOf(items, id).id)]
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
    rarest: seen.reduce((least, next) =>
      next.count < least.count ? next : least,
    ),
  };
}
