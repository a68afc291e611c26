import { ITEM_TYPES, KINGDOM_CREDITS, VP } from "../ids";
import type { Player } from "../players";
import { Random, uuidOf } from "../random";
import type { StandIn } from "../stand-in";
import { dayOf, secondsUntilDay } from "../time";
import {
  ACCESSORY_KINDS,
  ACCESSORY_THEMES,
  accessoryOf,
} from "../world/accessories";
import { skinsOf, type WorldSkin } from "../world/skins";
import { featuredBundles } from "./bundles";

const MARKET_CYCLE = 45;
const MARKET_DAYS = 14;
const OWNED_EVERY = 23;

export function ownedSkinsOf(standIn: StandIn, player: Player): WorldSkin[] {
  const offset = standIn.players.indexOf(player) + 3;
  return skinsOf(standIn).filter((_, index) => index % OWNED_EVERY === offset);
}

function forSale(standIn: StandIn, player: Player): WorldSkin[] {
  const owned = new Set(ownedSkinsOf(standIn, player));
  return skinsOf(standIn).filter(
    (skin) => !skin.theme.isReward && !owned.has(skin),
  );
}

function offerOf(
  typeId: string,
  itemId: string,
  currency: string,
  cost: number,
): object {
  return {
    OfferID: itemId,
    IsDirectPurchase: true,
    StartDate: "2020-01-01T00:00:00Z",
    Cost: { [currency]: cost },
    Rewards: [{ ItemTypeID: typeId, ItemID: itemId, Quantity: 1 }],
  };
}

/** A player's four skins on a day. A pinned id need not be in the catalog. */
export function dailySkinsOf(
  standIn: StandIn,
  player: Player,
  day: number,
): { id: string; price: number }[] {
  const random = new Random(`store/${standIn.seed}/${player.puuid}/${day}`);
  const pinnedIds = standIn.state.pinnedOffers[`${player.puuid}/${day}`] ?? [];
  const pinned = pinnedIds.map(
    (id) =>
      skinsOf(standIn).find((skin) => skin.id === id) ?? { id, price: 1775 },
  );
  // Every seventh skin, so that some return within the demo's two months.
  const pool = forSale(standIn, player).filter(
    (skin, index) => index % 7 === 0 && !pinnedIds.includes(skin.id),
  );
  return [...pinned, ...random.sample(pool, 4)].slice(0, 4);
}

function nightMarketOf(
  standIn: StandIn,
  player: Player,
  time: number,
): object | undefined {
  const sinceFirst = dayOf(time) - standIn.state.firstDay + 2;
  const cycle = Math.floor(sinceFirst / MARKET_CYCLE);
  const age = sinceFirst - cycle * MARKET_CYCLE;
  if (age >= MARKET_DAYS) return undefined;

  const random = new Random(`market/${standIn.seed}/${player.puuid}/${cycle}`);
  const pool = forSale(standIn, player).filter((skin) => skin.price <= 1775);
  const first = random.pick(pool.filter((skin) => skin.price === 1775));
  const others = random.sample(
    pool.filter((skin) => skin !== first),
    5,
  );
  const percents = [40, ...random.sample([17, 22, 24, 27, 31, 35, 43, 46], 5)];
  return {
    BonusStoreOffers: [first, ...others].map((skin, index) => {
      const percent = percents[index] as number;
      return {
        BonusOfferID: uuidOf(`bonus/${cycle}/${skin.id}`),
        Offer: offerOf(ITEM_TYPES.skin, skin.id, VP, skin.price),
        DiscountPercent: percent,
        DiscountCosts: {
          [VP]: Math.ceil((skin.price * (100 - percent)) / 100),
        },
        IsSeen: index < 2,
      };
    }),
    BonusStoreRemainingDurationInSeconds: secondsUntilDay(
      dayOf(time) - age + MARKET_DAYS,
      time,
    ),
  };
}

function accessoryStoreOf(
  standIn: StandIn,
  player: Player,
  time: number,
): object {
  const week = Math.floor(dayOf(time) / 7);
  const random = new Random(
    `accessories/${standIn.seed}/${player.puuid}/${week}`,
  );
  return {
    AccessoryStoreOffers: ACCESSORY_KINDS.map((kind, index) => {
      const { id } = accessoryOf(random.pick(ACCESSORY_THEMES), kind);
      const cost = [5500, 6500, 4000, 3000][index] as number;
      return {
        Offer: offerOf(ITEM_TYPES[kind], id, KINGDOM_CREDITS, cost),
        ContractID: uuidOf(id),
      };
    }),
    AccessoryStoreRemainingDurationInSeconds: secondsUntilDay(
      (week + 1) * 7,
      time,
    ),
  };
}

/** The storefront reply that a player would get at any time, past ones too. */
export function storefrontOf(
  standIn: StandIn,
  player: Player,
  time: number,
): object {
  const skins = dailySkinsOf(standIn, player, dayOf(time));
  return {
    FeaturedBundle: { Bundles: featuredBundles(standIn, time) },
    SkinsPanelLayout: {
      SingleItemOffers: skins.map(({ id }) => id),
      SingleItemStoreOffers: skins.map(({ id, price }) =>
        offerOf(ITEM_TYPES.skin, id, VP, price),
      ),
      SingleItemOffersRemainingDurationInSeconds: secondsUntilDay(
        dayOf(time) + 1,
        time,
      ),
    },
    AccessoryStore: accessoryStoreOf(standIn, player, time),
    BonusStore: nightMarketOf(standIn, player, time),
  };
}
