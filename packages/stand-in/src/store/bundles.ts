import { ITEM_TYPES, VP } from "../ids";
import { Random, uuidOf } from "../random";
import type { StandIn } from "../stand-in";
import { dayOf, secondsUntilDay } from "../time";
import {
  ACCESSORY_KINDS,
  ACCESSORY_THEMES,
  accessoryOf,
  bundleIdOf,
} from "../world/accessories";
import { skinsOf } from "../world/skins";

const BUNDLE_DAYS = 14;

/** The skins cost their full price; the accessories come free with them. */
export function featuredBundles(standIn: StandIn, time: number): object[] {
  const period = Math.floor(dayOf(time) / BUNDLE_DAYS);
  const random = new Random(`bundle/${standIn.seed}/${period}`);
  const theme = random.pick(
    ACCESSORY_THEMES.filter(({ isReward }) => !isReward),
  );
  const skins = skinsOf(standIn).filter(
    (skin) => skin.theme.index === theme.index,
  );
  const contents = [
    ...random.sample(skins, 4).map(({ id, price }) => ({
      kind: "skin" as const,
      id,
      price,
      paid: price,
    })),
    ...ACCESSORY_KINDS.map((kind) => ({
      ...accessoryOf(theme, kind),
      price: 375,
      paid: 0,
    })),
  ];
  const base = contents.reduce((sum, { price }) => sum + price, 0);
  const total = contents.reduce((sum, { paid }) => sum + paid, 0);
  return [
    {
      ID: uuidOf(`bundle-offer/${period}`),
      DataAssetID: bundleIdOf(theme),
      CurrencyID: VP,
      Items: contents.map(({ kind, id, price, paid }) => ({
        Item: {
          ItemTypeID: ITEM_TYPES[kind],
          ItemID: id,
          Amount: kind === "buddy" ? 2 : 1,
        },
        BasePrice: price,
        CurrencyID: VP,
        DiscountPercent: 1 - paid / price,
        DiscountedPrice: paid,
      })),
      TotalBaseCost: { [VP]: base },
      TotalDiscountedCost: { [VP]: total },
      TotalDiscountPercent: Math.round((1 - total / base) * 1000) / 1000,
      DurationRemainingInSeconds: secondsUntilDay(
        (period + 1) * BUNDLE_DAYS,
        time,
      ),
    },
  ];
}
