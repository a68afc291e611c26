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

/** A square part of the minimap, in the same fractions. */
export interface MapFrame extends MapPoint {
  size: number;
}

const FRAME_MARGIN = 0.06;
const SMALLEST_FRAME = 0.4;

/** Zooms in on a round's action, whose marks would overlap on the whole map. */
export function frameAround(points: MapPoint[]): MapFrame {
  if (points.length === 0) return { across: 0, down: 0, size: 1 };
  const spanOf = (axis: keyof MapPoint): { length: number; middle: number } => {
    const values = points.map((point) => point[axis]);
    const [low, high] = [Math.min(...values), Math.max(...values)];
    return { length: high - low, middle: (low + high) / 2 };
  };
  const [across, down] = [spanOf("across"), spanOf("down")];
  const needed = Math.max(across.length, down.length) + 2 * FRAME_MARGIN;
  const size = Math.min(1, Math.max(SMALLEST_FRAME, needed));
  const startOf = (middle: number): number =>
    Math.min(1 - size, Math.max(0, middle - size / 2));
  return { across: startOf(across.middle), down: startOf(down.middle), size };
}

/** Where a point of the minimap falls within the frame. */
export function inFrame(frame: MapFrame, point: MapPoint): MapPoint {
  return {
    across: (point.across - frame.across) / frame.size,
    down: (point.down - frame.down) / frame.size,
  };
}
