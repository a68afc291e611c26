import { itemOf, type Item, type Items } from "../catalog/item";
import { countSightings, type Sighting } from "../store/sightings";
import type { Snapshot } from "../store/storefront";

export interface SeenSkin extends Sighting {
  skin: Item;
}

/** Every skin that was in a daily store: most often first, then most recently. */
export function mostSeen(snapshots: Snapshot[], items: Items): SeenSkin[] {
  const skins: Items = {};
  const sightings = countSightings(snapshots, (levelId) => {
    const skin = itemOf(items, levelId);
    skins[skin.id] = skin;
    return skin.id;
  });
  return [...sightings]
    .map(([id, sighting]) => ({ ...sighting, skin: itemOf(skins, id) }))
    .sort((a, b) => b.count - a.count || b.lastResetsAt - a.lastResetsAt);
}
