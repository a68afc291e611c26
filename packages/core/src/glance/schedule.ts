import { DAY, HOUR } from "../time";
import type { Glance, GlanceStore } from "./glance";

/** iOS ends a live activity after this long. */
export const ACTIVITY_SPAN = 8 * HOUR;

/** iOS allows an activity 4 KB of data, and room for this many skins. */
const ACTIVITY_OFFERS = 4;

/** When a widget must be drawn: now, and as each thing that it shows ends. */
export function redrawTimes(
  { store, market, streak }: Glance,
  now: number,
): number[] {
  const ends = [store?.resetsAt, market?.endsAt, streak?.endsAt].map(
    (end) => end ?? now,
  );
  // iOS keeps reloading a timeline that has run out, from a small daily budget.
  const farEnd = Math.max(now, ...ends) + 365 * DAY;
  return [...new Set([now, ...ends, farEnd])]
    .filter((time) => time >= now)
    .sort((a, b) => a - b);
}

/** What a live activity should show now. Null if it would not last to the reset. */
export function activityStore(
  { store }: Glance,
  now: number,
): GlanceStore | null {
  if (!store) return null;
  const left = store.resetsAt - now;
  return left > 0 && left <= ACTIVITY_SPAN
    ? { ...store, offers: store.offers.slice(0, ACTIVITY_OFFERS) }
    : null;
}
