import assert from "node:assert/strict";
import { test } from "node:test";

import fc from "fast-check";
import * as v from "valibot";

import { NO_STREAK } from "../streak/streak";
import { DAY, HOUR } from "../time";
import { buildGlance } from "./build-glance";
import { EMPTY_GLANCE, GlanceSchema } from "./glance";
import { SAMPLE_NOW, SAMPLE_RESET } from "./samples";

const item = (id, name) => ({ id, kind: "skin", name, image: null });
const STORE = {
  resetsAt: SAMPLE_RESET,
  offers: [
    { skinLevelId: "a", costVP: 875 },
    { skinLevelId: "unlisted", costVP: 975 },
  ],
  nightMarket: {
    endsAt: SAMPLE_RESET + 3 * DAY,
    items: [
      { skinLevelId: "b", baseCost: 875, discountCost: 517, discountPct: 41 },
    ],
  },
  items: { a: item("a", "Tide Pistol"), b: item("b", "Dusk Shotgun") },
};
const SOURCES = {
  store: STORE,
  faceDownIds: [],
  rank: { tier: 13, rr: 48, placementsLeft: 0 },
  names: null,
  streak: {
    ...NO_STREAK,
    count: 7,
    shields: 1,
    lastResetCounted: SAMPLE_RESET - DAY,
  },
  now: SAMPLE_NOW,
  clockOffset: 0,
};
const build = (changes) => buildGlance({ ...SOURCES, ...changes });

test("the payload is ready to draw, with Riot's own percentage and a placeholder name", () => {
  assert.deepEqual(build({}), {
    version: 1,
    store: {
      resetsAt: SAMPLE_RESET,
      offers: [
        { name: "Tide Pistol", price: "875 VP" },
        { name: "Unknown skin", price: "975 VP" },
      ],
    },
    market: {
      endsAt: SAMPLE_RESET + 3 * DAY,
      deals: [
        {
          name: "Dusk Shotgun",
          price: "517 VP",
          basePrice: "875",
          discount: "−41%",
        },
      ],
    },
    rank: { name: "Gold 2", detail: "48 RR" },
    streak: { endsAt: SAMPLE_RESET + 2 * DAY, days: "7 days" },
  });
});

test("with nothing saved the payload is empty", () => {
  assert.deepEqual(
    build({ store: null, rank: null, streak: NO_STREAK }),
    EMPTY_GLANCE,
  );
});

test("a face-down card gives away neither its name nor its price", () => {
  assert.deepEqual(build({ faceDownIds: ["b"] }).market.deals, [
    { name: "Face-down card", price: "", basePrice: "", discount: "" },
  ]);
});

test("an unranked player has placements left, or no detail, and never RR", () => {
  const unranked = (placementsLeft) =>
    build({ rank: { tier: 0, rr: 0, placementsLeft } }).rank;
  assert.deepEqual(unranked(1), {
    name: "Unranked",
    detail: "1 placement left",
  });
  assert.deepEqual(unranked(0), { name: "Unranked", detail: "" });
});

test("at any time and clock error, the time left is Riot's and nothing ended is named", () => {
  const within = (ms) => fc.integer({ min: -ms, max: ms });
  fc.assert(
    fc.property(
      within(5 * DAY),
      within(30 * HOUR),
      (sinceReset, clockOffset) => {
        const now = SAMPLE_RESET + sinceReset;
        const glance = v.parse(GlanceSchema, build({ now, clockOffset }));
        assert.equal(now - clockOffset - glance.store.resetsAt, sinceReset);
        assert.equal(glance.store.offers.length, sinceReset < 0 ? 2 : 0);
        assert.equal("market" in glance, sinceReset < 3 * DAY);
      },
    ),
    {
      seed: 8,
      examples: [
        [0, 0],
        [3 * DAY, 0],
      ],
    },
  );
});
