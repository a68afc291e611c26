import assert from "node:assert/strict";
import { test } from "node:test";

import * as v from "valibot";

import { StorefrontSchema } from "@companion/core/store/storefront";
import { VP } from "@companion/stand-in/ids";
import { mutateJson } from "@companion/stand-in/mutate";
import { recordingsFromEnv } from "@companion/stand-in/replay/folder";
import { StandIn } from "@companion/stand-in/stand-in";
import { storefrontOf } from "@companion/stand-in/store/storefront";

import { parseStorefront } from "./storefront";

const NOW = Date.UTC(2027, 0, 6, 10);
const standIn = new StandIn({ clock: () => NOW });
const REPLY = JSON.stringify(storefrontOf(standIn, standIn.player(0), NOW));

function parseChanged(change) {
  const wire = JSON.parse(REPLY);
  change(wire);
  return parseStorefront(JSON.stringify(wire), NOW);
}

test("4 daily and 6 market offers, all priced differently, each keep their own price", () => {
  const { offers, nightMarket } = parseChanged((wire) => {
    wire.SkinsPanelLayout.SingleItemStoreOffers.forEach(
      (offer, n) => (offer.Cost[VP] = 100 + n),
    );
    wire.BonusStore.BonusStoreOffers.forEach((offer, n) => {
      offer.Offer.Cost[VP] = 900 + n;
      offer.DiscountCosts[VP] = 500 + n;
    });
  });
  assert.deepEqual(
    offers.map((offer) => offer.costVP),
    [100, 101, 102, 103],
  );
  assert.deepEqual(
    nightMarket.items.map((item) => [item.baseCost, item.discountCost]),
    [0, 1, 2, 3, 4, 5].map((n) => [900 + n, 500 + n]),
  );
});

test("875 down to 517 is 41% when Riot says so, not 40%", () => {
  const { nightMarket } = parseChanged(
    ({
      BonusStore: {
        BonusStoreOffers: [first],
      },
    }) => {
      Object.assign(first, {
        DiscountPercent: 41,
        DiscountCosts: { [VP]: 517 },
      });
      first.Offer.Cost[VP] = 875;
    },
  );
  assert.equal(nightMarket.items[0].discountPct, 41);
});

test("a market may have fewer or more than six offers, and a malformed one fails alone", () => {
  const sized = (change) =>
    parseChanged(({ BonusStore }) => change(BonusStore.BonusStoreOffers));
  assert.equal(sized((list) => list.splice(2)).nightMarket.items.length, 2);
  assert.equal(sized((list) => list.push(list[0])).nightMarket.items.length, 7);
  const damaged = sized((list) => (list[3].DiscountCosts = null));
  assert.equal(damaged.nightMarket.items.length, 5);
  assert.deepEqual(damaged.unread, ["nightMarket"]);
});

test("no bundle, three bundles, a title with no picture and a free item are all listed", () => {
  assert.deepEqual(
    parseChanged((wire) => (wire.FeaturedBundle.Bundles = [])).bundles,
    [],
  );
  const { bundles, unread } = parseChanged(({ FeaturedBundle: { Bundles } }) =>
    Bundles.push(Bundles[0], Bundles[0]),
  );
  assert.equal(bundles.length, 3);
  assert.deepEqual(unread, []);
  assert.equal(
    bundles[2].items.find(({ kind }) => kind === "title").discountedPrice,
    0,
  );
});

test("a bundle's fraction rounds to a whole percent, and missing totals are summed", () => {
  const bundleWith = (fields) =>
    parseChanged((wire) =>
      Object.assign(wire.FeaturedBundle.Bundles[0], fields),
    ).bundles[0];
  assert.equal(bundleWith({ TotalDiscountPercent: 0.405 }).discountPct, 41);
  assert.equal(bundleWith({ TotalDiscountPercent: 0.285 }).discountPct, 29);
  assert.deepEqual(
    bundleWith({
      TotalBaseCost: null,
      TotalDiscountedCost: null,
      TotalDiscountPercent: 0,
    }),
    bundleWith({}),
  );
});

test("a null accessory list is empty, not an error", () => {
  const store = parseChanged(
    (wire) => (wire.AccessoryStore.AccessoryStoreOffers = null),
  );
  assert.deepEqual([store.accessories, store.unread], [[], []]);
});

test("an unknown item type is kept, and a malformed section fails alone", () => {
  const store = parseChanged((wire) => {
    wire.AccessoryStore.AccessoryStoreOffers[0].Offer.Rewards[0].ItemTypeID =
      "new-type";
    wire.FeaturedBundle = "soon";
  });
  assert.equal(store.accessories[0].kind, "other");
  assert.deepEqual([store.offers.length, store.unread], [4, ["bundles"]]);
});

test("a reply with no readable offers names the cause", () => {
  assert.throws(() => parseStorefront("<html>", NOW), /not JSON/);
  assert.throws(
    () => parseStorefront("{}", NOW),
    /SkinsPanelLayout is missing/,
  );
  assert.throws(
    () =>
      parseChanged(
        (wire) => (wire.SkinsPanelLayout.SingleItemStoreOffers = [{}]),
      ),
    /none of its daily offers/,
  );
});

function assertSurvivesMutation(reply) {
  const outcomes = new Set();
  for (let seed = 0; seed < 400; seed++) {
    let store;
    try {
      store = parseStorefront(mutateJson(reply, seed), NOW);
    } catch (error) {
      assert.equal(error.kind, "unreadable", `seed ${seed}: ${error}`);
      outcomes.add("refused");
      continue;
    }
    // NaN and Infinity would turn into null here, and so fail the schema.
    assert.deepEqual(
      v.parse(StorefrontSchema, JSON.parse(JSON.stringify(store))),
      store,
    );
    outcomes.add(store.unread.length > 0 ? "partial" : "whole");
  }
  assert.equal(outcomes.size, 3);
}

test("a mutated reply gives a clear error or a result that can be stored", () => {
  assertSurvivesMutation(REPLY);
});

const recordings = recordingsFromEnv();

test("so does a mutated recorded reply", { skip: !recordings }, async () => {
  for (const file of recordings.files.filter((name) =>
    name.startsWith("storefronts/"),
  ))
    assertSurvivesMutation(await recordings.read(file));
});
