import assert from "node:assert/strict";
import { test } from "node:test";

import fc from "fast-check";

import { DAY } from "../time";
import { faceDownIds } from "./face-down";
import {
  bestDeal,
  biggestDiscount,
  keepMarket,
  saving,
  sortOffers,
  totalOf,
} from "./market";

const offer = (
  skinLevelId,
  baseCost,
  discountCost,
  discountPct,
  isFlipped = false,
) => ({
  skinLevelId,
  baseCost,
  discountCost,
  discountPct,
  isFlipped,
});
const OFFERS = [
  offer("a", 1775, 1385, 22),
  offer("b", 875, 473, 46, true),
  offer("c", 1775, 1225, 31),
];
const ids = (offers) => offers.map(({ skinLevelId }) => skinLevelId).join("");

test("offers sort by game order, discount, price or saving", () => {
  const orders = ["game", "discount", "price", "saving"];
  assert.deepEqual(
    orders.map((order) => ids(sortOffers(OFFERS, order))),
    ["abc", "bca", "bca", "cba"],
  );
});

test("the biggest percentage and the biggest saving can be different cards", () => {
  assert.equal(biggestDiscount(OFFERS).skinLevelId, "b");
  assert.equal(bestDeal(OFFERS).skinLevelId, "c");
  assert.deepEqual(totalOf(OFFERS), { cost: 3083, saved: 1342 });
});

test("no offer saves more than the best deal", () => {
  const offers = fc.array(
    fc
      .tuple(fc.nat(5000), fc.nat(5000))
      .map(([paid, off]) => offer("x", paid + off, paid, 0)),
    { minLength: 1 },
  );
  fc.assert(
    fc.property(offers, (list) =>
      list.every((one) => saving(one) <= saving(bestDeal(list))),
    ),
    { seed: 1 },
  );
});

test("each market is kept once, however often and in whatever order it is seen", () => {
  const sightings = fc.array(fc.tuple(fc.nat(5), fc.nat(13), fc.nat(2)));
  fc.assert(
    fc.property(sightings, (list) => {
      const kept = list.reduce(
        (history, [market, day, minutes]) =>
          keepMarket(history, {
            items: OFFERS,
            firstSeenAt: (market * 50 + day) * DAY,
            endsAt: (market * 50 + 14) * DAY + minutes * 60_000,
          }),
        [],
      );
      assert.equal(kept.length, new Set(list.map(([market]) => market)).size);
    }),
    { seed: 1 },
  );
});

test("a market that Riot extends is still one market", () => {
  const first = keepMarket([], {
    items: OFFERS,
    firstSeenAt: 0,
    endsAt: 14 * DAY,
  });
  assert.deepEqual(
    keepMarket(first, {
      items: OFFERS,
      firstSeenAt: 10 * DAY,
      endsAt: 21 * DAY,
    }),
    [{ items: OFFERS, firstSeenAt: 0, endsAt: 21 * DAY }],
  );
});

test("a card is face up once flipped in the game, revealed, or wished by its parent skin", () => {
  const market = { items: OFFERS, endsAt: 1 };
  const nothing = {
    revealedIds: [],
    wishedIds: [],
    items: { c: { id: "parent" } },
  };
  assert.deepEqual(faceDownIds(market, nothing), ["a", "c"]);
  assert.deepEqual(faceDownIds(market, { ...nothing, revealedIds: ["a"] }), [
    "c",
  ]);
  assert.deepEqual(faceDownIds(market, { ...nothing, wishedIds: ["parent"] }), [
    "a",
  ]);
});
