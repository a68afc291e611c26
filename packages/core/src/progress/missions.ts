import type { MissionInfo } from "../catalog/catalog";
import type { Progress } from "./progress";

export interface MissionLine {
  id: string;
  /** Null for a mission that the catalog does not list yet. */
  info: MissionInfo | null;
  done: number;
  fraction: number;
  isComplete: boolean;
}

/** The running weekly missions, open ones first. An unlisted one may be weekly, so it stays. */
export function weeklyMissions(
  { missions }: Progress,
  catalog: Record<string, MissionInfo>,
  now: number,
): MissionLine[] {
  return missions
    .filter(({ expiresAt }) => expiresAt === null || expiresAt > now)
    .map(({ id, done, isComplete }): MissionLine => {
      const info = (Object.hasOwn(catalog, id) && catalog[id]) || null;
      const target = info?.target ?? Infinity;
      const shown = isComplete && info ? target : Math.min(done, target);
      const fraction = isComplete ? 1 : shown / Math.max(target, 1);
      return { id, info, done: shown, fraction, isComplete };
    })
    .filter(({ info }) => info?.isWeekly ?? true)
    .sort((a, b) => Number(a.isComplete) - Number(b.isComplete));
}
