import assert from "node:assert/strict";
import { test } from "node:test";

import { formatDate } from "../format";
import { DAY, HOUR } from "../time";
import {
  describeOffer,
  describeWait,
  groupWishes,
  wishEntries,
} from "./entries";

const RESET = Date.UTC(2027, 0, 7);
const NOW = RESET - 7.5 * HOUR;
const snapshot = (id, resetsAt) => ({
  offers: [{ skinLevelId: id, costVP: 875 }],
  resetsAt,
  fetchedAt: resetsAt - 20 * HOUR,
});
const market = (id, endsAt) => ({
  items: [{ skinLevelId: id, discountCost: 517, discountPct: 41 }],
  endsAt,
  firstSeenAt: endsAt - 10 * DAY,
});
const bundle = (endsAt) => ({
  items: ["owned", "bundled"].map((itemId) => ({
    itemId,
    kind: "skin",
    basePrice: 975,
    discountedPrice: 600,
  })),
  endsAt,
});

const store = {
  ...snapshot("today", RESET),
  nightMarket: market("night", RESET + 3 * DAY),
  bundles: [bundle(RESET + DAY), bundle(RESET + 5 * DAY)],
  items: {},
};
const entries = wishEntries({
  wishes: "reward owned bundled night today old market never"
    .split(" ")
    .map((skinLevelId) => ({ skinLevelId, addedAt: 0 })),
  skins: { reward: { id: "reward", name: "Reward", isReward: true } },
  store,
  history: [store, snapshot("old", RESET - 9 * DAY)],
  markets: [store.nightMarket, market("market", RESET - 30 * DAY)],
  ownedIds: ["owned"],
});

const linesOf = (group, now) =>
  group.map((entry) =>
    [
      entry.skin.id,
      ...entry.offers.map((offer) => describeOffer(offer, now)),
      describeWait(entry, now),
    ]
      .filter(Boolean)
      .join(" | ")
      .replaceAll("\u00a0", " "),
  );

test("what is available comes first, the soonest to leave on top", () => {
  assert.deepEqual(linesOf(groupWishes(entries, NOW).available, NOW), [
    "today | In store · 7 h left · 875 VP | Last seen today",
    "night | Night Market · 3 d left · 517 VP",
    "bundled | In a bundle · 5 d left · 975 VP",
  ]);
});

test("the rest say when they were last seen, and rewards come last", () => {
  assert.deepEqual(linesOf(groupWishes(entries, NOW).waiting, NOW), [
    `old | Last seen ${formatDate(RESET - 10 * DAY, NOW)}`,
    `market | Last seen ${formatDate(RESET - 40 * DAY, NOW)}, Night Market`,
    "never | Not seen yet",
    "reward | Pass reward: never in the store",
  ]);
});

test("an owned skin is marked, even while a bundle has it", () => {
  assert.deepEqual(linesOf(groupWishes(entries, NOW).owned, NOW), [
    "owned | Owned: no more alerts",
  ]);
});

test("an offer that has ended is no longer available", () => {
  const [first] = linesOf(groupWishes(entries, RESET).waiting, RESET);
  assert.equal(first, `today | Last seen ${formatDate(RESET - DAY, RESET)}`);
});
