import * as v from "valibot";

import { rotationNumber } from "./rotation";
import type { Snapshot } from "./storefront";

export const SightingSchema = v.object({
  count: v.number(),
  /** The reset that ended the last rotation in which the skin was offered. */
  lastResetsAt: v.number(),
  lastCostVP: v.number(),
});

export type Sighting = v.InferOutput<typeof SightingSchema>;

/** How often each skin was in the daily store. */
export function countSightings(
  snapshots: Snapshot[],
  skinIdOf: (levelId: string) => string = (id) => id,
): Map<string, Sighting> {
  const sightings = new Map<string, Sighting>();
  for (const { offers, resetsAt } of snapshots) {
    for (const { skinLevelId, costVP } of offers) {
      const id = skinIdOf(skinLevelId);
      const known = sightings.get(id);
      const isLatest = !known || resetsAt > known.lastResetsAt;
      sightings.set(id, {
        count: (known?.count ?? 0) + 1,
        lastResetsAt: isLatest ? resetsAt : known.lastResetsAt,
        lastCostVP: isLatest ? costVP : known.lastCostVP,
      });
    }
  }
  return sightings;
}

/** "first time", "seen yesterday" or "seen 41 days ago", for an offer's card. */
export function describeLastSighting(
  earlier: Sighting | undefined,
  resetsAt: number,
): string {
  if (!earlier) return "first time";
  const days = rotationNumber(resetsAt) - rotationNumber(earlier.lastResetsAt);
  return days === 1 ? "seen yesterday" : `seen ${days} days ago`;
}
