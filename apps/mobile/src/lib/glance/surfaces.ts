import type { Surface } from "@companion/sync/glance/publisher";

/** The web build has none. Each phone has a twin of this file. */
export function openSurfaces(): Surface[] {
  return [];
}
