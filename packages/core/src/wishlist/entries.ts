import type { Skin } from "../catalog/catalog";
import { placeholderItem, type Item } from "../catalog/item";
import { formatDate, formatVP } from "../format";
import type { KeptMarket } from "../market/market";
import { rotationStart } from "../store/rotation";
import { countSightings } from "../store/sightings";
import type { Snapshot } from "../store/storefront";
import { DAY, formatTimeLeft, HOUR } from "../time";
import {
  skinsOnOffer,
  type NamedStorefront,
  type OfferPlace,
  type SkinOffer,
} from "./on-offer";
import type { Wish } from "./wish";

export interface WishEntry {
  wish: Wish;
  skin: Item;
  isOwned: boolean;
  isReward: boolean;
  offers: SkinOffer[];
  /** The start of the last rotation that had the skin in its daily store. */
  lastSeenAt: number | null;
  /** When the last Night Market that had it was first seen. */
  lastMarketAt: number | null;
}

export interface WishFacts {
  wishes: Wish[];
  skins: Record<string, Skin>;
  store: NamedStorefront | null;
  history: Snapshot[];
  /** Newest first. */
  markets: KeptMarket[];
  ownedIds: string[];
}

/** Offers that had not ended when the store was fetched. `groupWishes` drops the rest. */
export function wishEntries(facts: WishFacts): WishEntry[] {
  const { wishes, skins, store, history, markets } = facts;
  const sightings = countSightings(history, (id) => store?.items[id]?.id ?? id);
  const offers = store ? skinsOnOffer(store, store.fetchedAt) : [];
  const owned = new Set(facts.ownedIds);
  return wishes.map((wish) => {
    const id = wish.skinLevelId;
    const sighting = sightings.get(id);
    const market = markets.find(({ items }) =>
      items.some(({ skinLevelId }) => skinLevelId === id),
    );
    return {
      wish,
      skin: skins[id] ?? store?.items[id] ?? placeholderItem(id),
      isOwned: owned.has(id),
      isReward: skins[id]?.isReward ?? false,
      offers: offers.filter(({ skinId }) => skinId === id),
      lastSeenAt: sighting ? rotationStart(sighting.lastResetsAt) : null,
      lastMarketAt: market?.firstSeenAt ?? null,
    };
  });
}

export interface WishGroups {
  /** The one that leaves soonest comes first. */
  available: WishEntry[];
  /** Newest wish first, and skins that are never sold last. */
  waiting: WishEntry[];
  owned: WishEntry[];
}

export function groupWishes(entries: WishEntry[], now: number): WishGroups {
  const groups: WishGroups = { available: [], waiting: [], owned: [] };
  for (const entry of entries) {
    const offers = entry.isOwned
      ? []
      : entry.offers.filter(({ endsAt }) => endsAt > now);
    const waitsOrSells = offers.length > 0 ? "available" : "waiting";
    groups[entry.isOwned ? "owned" : waitsOrSells].push({ ...entry, offers });
  }
  const leavesAt = ({ offers }: WishEntry): number =>
    Math.min(...offers.map(({ endsAt }) => endsAt));
  groups.available.sort((a, b) => leavesAt(a) - leavesAt(b));
  groups.waiting.sort((a, b) => Number(a.isReward) - Number(b.isReward));
  return groups;
}

const PLACES: Record<OfferPlace, string> = {
  store: "In store",
  market: "Night Market",
  bundle: "In a bundle",
};

/** "In store · 7 h left · 1,775 VP". */
export function describeOffer(offer: SkinOffer, now: number): string {
  const ms = offer.endsAt - now;
  // One unit is enough until the end is near.
  const unit = ms >= 2 * DAY ? DAY : ms >= 2 * HOUR ? HOUR : 1;
  const left = formatTimeLeft(ms - (ms % unit));
  const parts = [PLACES[offer.place], `${left} left`, formatVP(offer.costVP)];
  return parts.map((part) => part.replaceAll(" ", "\u00a0")).join("\u00a0· ");
}

export const REWARD_NOTE = "Pass reward: never in the store";

/** What the wishlist says of a skin besides its offers. Null where they say it all. */
export function describeWait(entry: WishEntry, now: number): string | null {
  const { lastSeenAt, lastMarketAt, offers } = entry;
  if (entry.isOwned) return "Owned: no more alerts";
  if (lastSeenAt !== null && now < lastSeenAt + DAY) return "Last seen today";
  if (offers.length > 0) return null;
  if (lastMarketAt !== null && lastMarketAt > (lastSeenAt ?? 0))
    return `Last seen ${formatDate(lastMarketAt, now)}, Night Market`;
  if (lastSeenAt !== null) return `Last seen ${formatDate(lastSeenAt, now)}`;
  return entry.isReward ? REWARD_NOTE : "Not seen yet";
}
