import type { GameData } from "../catalog/catalog";
import { itemOf, type Items } from "../catalog/item";
import { formatDiscount, formatNumber, formatVP, plural } from "../format";
import { liveMarket } from "../market/market";
import { rankName } from "../match/labels";
import { LOWEST_TIER, type Rank } from "../rank/rank";
import type { MarketOffer, Storefront } from "../store/storefront";
import { breaksAt } from "../streak/count";
import type { Streak } from "../streak/streak";
import { GLANCE_VERSION, type Glance } from "./glance";

export interface GlanceSources {
  store:
    | (Pick<Storefront, "offers" | "resetsAt" | "nightMarket"> & {
        items: Items;
      })
    | null;
  faceDownIds: string[];
  rank: Pick<Rank, "tier" | "rr" | "placementsLeft"> | null;
  names: GameData | null;
  streak: Streak;
  /** By Riot's clock. */
  now: number;
  /** How far Riot's clock is ahead of the phone's. */
  clockOffset: number;
}

type Deal = NonNullable<Glance["market"]>["deals"][number];

const FACE_DOWN: Deal = {
  name: "Face-down card",
  price: "",
  basePrice: "",
  discount: "",
};

function dealOf(offer: MarketOffer, items: Items): Deal {
  return {
    name: itemOf(items, offer.skinLevelId).name,
    price: formatVP(offer.discountCost),
    basePrice: formatNumber(offer.baseCost),
    discount: formatDiscount(offer.discountPct),
  };
}

function rankDetail(rank: NonNullable<GlanceSources["rank"]>): string {
  if (rank.tier >= LOWEST_TIER) return `${formatNumber(rank.rr)} RR`;
  return rank.placementsLeft > 0
    ? `${plural(rank.placementsLeft, "placement")} left`
    : "";
}

/** A store whose reset has passed keeps its time and loses its skins. */
export function buildGlance(sources: GlanceSources): Glance {
  const { store, faceDownIds, rank, names, streak, now } = sources;
  const onPhone = (time: number): number =>
    Math.round(time - sources.clockOffset);
  const market = liveMarket(store?.nightMarket, now);
  return {
    version: GLANCE_VERSION,
    ...(store && {
      store: {
        resetsAt: onPhone(store.resetsAt),
        offers: (store.resetsAt > now ? store.offers : []).map((offer) => ({
          name: itemOf(store.items, offer.skinLevelId).name,
          price: formatVP(offer.costVP),
        })),
      },
    }),
    ...(store &&
      market && {
        market: {
          endsAt: onPhone(market.endsAt),
          deals: market.items.map((offer) =>
            faceDownIds.includes(offer.skinLevelId)
              ? FACE_DOWN
              : dealOf(offer, store.items),
          ),
        },
      }),
    ...(rank && {
      rank: { name: rankName(names, rank.tier), detail: rankDetail(rank) },
    }),
    ...(streak.count > 0 && {
      streak: {
        endsAt: onPhone(breaksAt(streak)),
        days: plural(streak.count, "day"),
      },
    }),
  };
}
