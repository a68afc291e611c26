import * as v from "valibot";

import type {
  AccessoryOffer,
  NightMarket,
  Offer,
} from "@companion/core/store/storefront";
import { endTime } from "@companion/core/time";

import { CURRENCY_IDS, kindOfType } from "../ids";
import { Amount, Id, readEach } from "../wire";

export interface Section<T> {
  value: T;
  isWhole: boolean;
}

/** A map of currencies, read as the amount in one of them. */
export function priceIn(currencyId: string): v.GenericSchema<unknown, number> {
  return v.pipe(
    v.record(v.string(), v.unknown()),
    v.transform((prices) => prices[currencyId]),
    Amount,
  );
}

/** An absent section is empty and whole; a malformed one is empty and not. */
export function readSection<S extends v.GenericSchema, T>(
  schema: S,
  wire: unknown,
  empty: T,
  read: (section: v.InferOutput<S>) => Section<T>,
): Section<T> {
  if (wire == null) return { value: empty, isWhole: true };
  const section = v.safeParse(schema, wire);
  return section.success
    ? read(section.output)
    : { value: empty, isWhole: false };
}

const Rewards = v.looseTuple([v.object({ ItemTypeID: Id, ItemID: Id })]);
const SkinOffer = v.object({ Cost: priceIn(CURRENCY_IDS.vp), Rewards });

export const DailySection = v.object({
  SingleItemStoreOffers: v.array(v.unknown()),
  SingleItemOffersRemainingDurationInSeconds: Amount,
});

export function readDailyOffers(
  section: v.InferOutput<typeof DailySection>,
): Section<Offer[]> {
  const { read, isWhole } = readEach(SkinOffer, section.SingleItemStoreOffers);
  const value = read.map(({ Cost, Rewards }) => ({
    skinLevelId: Rewards[0].ItemID,
    costVP: Cost,
  }));
  return { value, isWhole };
}

const MarketSection = v.object({
  BonusStoreOffers: v.nullable(v.array(v.unknown())),
  BonusStoreRemainingDurationInSeconds: Amount,
});

const MarketOffer = v.object({
  Offer: SkinOffer,
  DiscountPercent: v.pipe(Amount, v.maxValue(100)),
  DiscountCosts: priceIn(CURRENCY_IDS.vp),
  IsSeen: v.fallback(v.boolean(), false),
});

export function readNightMarket(
  wire: unknown,
  serverNow: number,
): Section<NightMarket | null> {
  return readSection(MarketSection, wire, null, (section) => {
    const { read, isWhole } = readEach(MarketOffer, section.BonusStoreOffers);
    const items = read.map((offer) => ({
      skinLevelId: offer.Offer.Rewards[0].ItemID,
      baseCost: offer.Offer.Cost,
      discountCost: offer.DiscountCosts,
      discountPct: Math.round(offer.DiscountPercent),
      isFlipped: offer.IsSeen,
    }));
    const seconds = section.BonusStoreRemainingDurationInSeconds;
    const market = { items, endsAt: endTime(serverNow, seconds) };
    return { value: items.length > 0 ? market : null, isWhole };
  });
}

const AccessorySection = v.object({
  AccessoryStoreOffers: v.nullish(v.array(v.unknown())),
  AccessoryStoreRemainingDurationInSeconds: Amount,
});

const WireAccessory = v.object({
  Offer: v.object({ Cost: priceIn(CURRENCY_IDS.kingdomCredits), Rewards }),
});

export function readAccessories(
  wire: unknown,
  serverNow: number,
): Section<AccessoryOffer[]> {
  return readSection(AccessorySection, wire, [], (section) => {
    const offers = readEach(WireAccessory, section.AccessoryStoreOffers);
    const seconds = section.AccessoryStoreRemainingDurationInSeconds;
    const value: AccessoryOffer[] = offers.read.map(({ Offer }) => ({
      itemId: Offer.Rewards[0].ItemID,
      kind: kindOfType(Offer.Rewards[0].ItemTypeID),
      costKC: Offer.Cost,
      endsAt: endTime(serverNow, seconds),
    }));
    return { value, isWhole: offers.isWhole };
  });
}
