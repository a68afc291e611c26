import * as v from "valibot";

import { Failure, isFailure } from "@companion/core/failure";
import type {
  Storefront,
  StoreSection,
} from "@companion/core/store/storefront";
import { endTime } from "@companion/core/time";

import type { Game } from "../game";
import { parseJson, readWire, unreadable } from "../wire";
import { readBundles } from "./bundles";
import {
  DailySection,
  readAccessories,
  readDailyOffers,
  readNightMarket,
} from "./sections";

const WireStorefront = v.object({
  SkinsPanelLayout: DailySection,
  BonusStore: v.optional(v.unknown()),
  FeaturedBundle: v.optional(v.unknown()),
  AccessoryStore: v.optional(v.unknown()),
});

/** The daily offers must be readable. Any other section fails alone. */
export function parseStorefront(text: string, serverNow: number): Storefront {
  const wire = readWire(WireStorefront, parseJson(text, "store"), "store");
  const daily = wire.SkinsPanelLayout;
  const sections = {
    offers: readDailyOffers(daily),
    nightMarket: readNightMarket(wire.BonusStore, serverNow),
    bundles: readBundles(wire.FeaturedBundle, serverNow),
    accessories: readAccessories(wire.AccessoryStore, serverNow),
  };
  if (!sections.offers.isWhole && sections.offers.value.length === 0)
    throw unreadable(
      "store",
      "none of its daily offers has an item and a price",
    );

  return {
    offers: sections.offers.value,
    resetsAt: endTime(
      serverNow,
      daily.SingleItemOffersRemainingDurationInSeconds,
    ),
    fetchedAt: serverNow,
    nightMarket: sections.nightMarket.value,
    bundles: sections.bundles.value,
    accessories: sections.accessories.value,
    unread: (Object.keys(sections) as StoreSection[]).filter(
      (name) => !sections[name].isWhole,
    ),
  };
}

export async function fetchStorefront(game: Game): Promise<Storefront> {
  try {
    const { text, serverNow } = await game.call({
      method: "POST",
      path: `/store/v3/storefront/${game.puuid}`,
      json: {},
    });
    return parseStorefront(text, serverNow);
  } catch (error) {
    // Every player has a store, so a 404 means that the endpoint has moved.
    throw isFailure(error, "not-found") ? new Failure("outdated") : error;
  }
}
