import { DAY, HOUR, localDay, MINUTE } from "../time";
import type { Snapshot } from "./storefront";

/** Markets and bundles open mid-rotation, so a store is checked this often. */
export const RECHECK_AFTER = 6 * HOUR;

/**
 * Numbers rotations one after another. Two fetches in one rotation agree even
 * when their reset times are minutes apart.
 */
export function rotationNumber(resetsAt: number): number {
  return Math.round(resetsAt / DAY);
}

export function rotationStart(resetsAt: number): number {
  return resetsAt - DAY;
}

/** The calendar shows a rotation on the local date on which it began. */
export function rotationDay(resetsAt: number): string {
  return localDay(rotationStart(resetsAt));
}

/** The first reset after `now`, counted on from any known reset. */
export function nextReset(knownReset: number, now: number): number {
  return knownReset + (Math.floor((now - knownReset) / DAY) + 1) * DAY;
}

export function staleAt({ resetsAt, fetchedAt }: Snapshot): number {
  return Math.min(resetsAt, fetchedAt + RECHECK_AFTER);
}

/** A store fetched "in the future" means that the clock was set back. */
export function isFresh(snapshot: Snapshot, now: number): boolean {
  return snapshot.fetchedAt - MINUTE <= now && now < staleAt(snapshot);
}
