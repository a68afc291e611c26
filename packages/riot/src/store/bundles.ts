import * as v from "valibot";

import type { Bundle } from "@companion/core/store/storefront";
import { endTime } from "@companion/core/time";

import { CURRENCY_IDS, kindOfType } from "../ids";
import { Amount, Id, readEach } from "../wire";
import { priceIn, readSection, type Section } from "./sections";

const BundleSection = v.object({ Bundles: v.nullable(v.array(v.unknown())) });

const WireBundle = v.object({
  DataAssetID: Id,
  DurationRemainingInSeconds: Amount,
  TotalBaseCost: v.nullish(priceIn(CURRENCY_IDS.vp)),
  TotalDiscountedCost: v.nullish(priceIn(CURRENCY_IDS.vp)),
  /** A fraction, unlike the Night Market's whole percents. */
  TotalDiscountPercent: v.nullish(v.pipe(Amount, v.maxValue(1))),
  Items: v.array(
    v.object({
      Item: v.object({
        ItemTypeID: Id,
        ItemID: Id,
        Amount: v.fallback(Amount, 1),
      }),
      BasePrice: Amount,
      DiscountedPrice: Amount,
    }),
  ),
});

function toBundle(
  wire: v.InferOutput<typeof WireBundle>,
  serverNow: number,
): Bundle {
  const sum = (price: "BasePrice" | "DiscountedPrice"): number =>
    wire.Items.reduce((total, item) => total + item[price], 0);
  const basePrice = wire.TotalBaseCost ?? sum("BasePrice");
  const totalPrice = wire.TotalDiscountedCost ?? sum("DiscountedPrice");
  // Where Riot leaves the totals out, its discount reads 0 whatever the items say.
  const discount =
    wire.TotalDiscountPercent ||
    (basePrice > totalPrice ? 1 - totalPrice / basePrice : 0);
  return {
    id: wire.DataAssetID,
    items: wire.Items.map(({ Item, BasePrice, DiscountedPrice }) => ({
      itemId: Item.ItemID,
      kind: kindOfType(Item.ItemTypeID),
      amount: Item.Amount,
      basePrice: BasePrice,
      discountedPrice: DiscountedPrice,
    })),
    basePrice,
    totalPrice,
    // Rounded twice, as 0.285 × 100 falls just short of 28.5 in floating point.
    discountPct: Math.round(Math.round(discount * 1e6) / 1e4),
    endsAt: endTime(serverNow, wire.DurationRemainingInSeconds),
  };
}

export function readBundles(
  wire: unknown,
  serverNow: number,
): Section<Bundle[]> {
  return readSection(BundleSection, wire, [], ({ Bundles }) => {
    const { read, isWhole } = readEach(WireBundle, Bundles);
    const value: Bundle[] = read.map((bundle) => toBundle(bundle, serverNow));
    return { value, isWhole };
  });
}
