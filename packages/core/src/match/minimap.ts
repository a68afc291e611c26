import type { GameMap } from "../catalog/catalog";
import type { Position } from "./match";

/** Fractions of the minimap's size, from its top left corner. */
export interface MapPoint {
  across: number;
  down: number;
}

/** The catalog gives no scale for some maps, such as team deathmatch's. */
export function hasScale(map: GameMap | undefined): map is GameMap {
  return Boolean(map?.xMultiplier && map.yMultiplier);
}

/** The game's axes are swapped on the minimap. Null for a position off the map. */
export function onMinimap(
  map: GameMap,
  position: Position | null,
): MapPoint | null {
  if (!position) return null;
  const across = position.y * map.xMultiplier + map.xScalarToAdd;
  const down = position.x * map.yMultiplier + map.yScalarToAdd;
  const isInside = Math.min(across, down) >= 0 && Math.max(across, down) <= 1;
  return isInside ? { across, down } : null;
}
