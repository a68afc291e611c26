import { formatDate, formatTime } from "../format";
import { HOUR } from "../time";
import type { Glance, GlanceStore } from "./glance";

export interface StillFace {
  title: string;
  detail: string;
  offers: GlanceStore["offers"];
  /** The Night Market, rank and streak, where there is room. */
  footer: string;
}

/**
 * The words of a widget that has no running timer and may be redrawn late. The
 * time left is an upper bound and the reset is dated, so both stay true.
 */
export function stillFace(
  { store, market, rank, streak }: Glance,
  now: number,
): StillFace {
  const footer = [
    market && market.endsAt > now && "Night Market is live",
    rank?.name,
    streak && streak.endsAt > now && `Streak: ${streak.days}`,
  ]
    .filter(Boolean)
    .join(" · ");
  if (!store) {
    const detail = "Your store will show here.";
    return { title: "Open the app", detail, offers: [], footer };
  }
  if (store.resetsAt <= now) {
    const detail = "Tap to see it.";
    return { title: "A new store is waiting", detail, offers: [], footer };
  }
  return {
    title: `New store in under ${Math.ceil((store.resetsAt - now) / HOUR)} h`,
    detail: `${formatDate(store.resetsAt, now)}, ${formatTime(store.resetsAt)}`,
    offers: store.offers,
    footer,
  };
}
