import assert from "node:assert/strict";
import { test } from "node:test";

import fc from "fast-check";

import { ladderPoints, trendOf } from "./ladder";
import { rankOf, type ActStanding } from "./rank";
import { movementOf, type RrUpdate } from "./rr";

const act = (id: string, year: number) => ({
  id,
  name: id,
  startsAt: Date.UTC(year, 0),
  endsAt: Date.UTC(year, 2),
});
const [old, last, current] = [
  act("old", 2022),
  act("last", 2026),
  act("current", 2027),
];
const acts = [old, last, current];

const standing = (
  actId: string,
  tier: number,
  more: Partial<ActStanding> = {},
): ActStanding => ({
  actId,
  tier,
  rr: 50,
  bestTier: tier,
  games: 9,
  placementsLeft: 0,
  ...more,
});

const update = (
  tierBefore: number,
  rrBefore: number,
  tier: number,
  rr: number,
): RrUpdate => ({
  matchId: "m",
  startedAt: 1,
  mapId: "map",
  actId: "current",
  earned: 0,
  tierBefore,
  rrBefore,
  tier,
  rr,
});

test("an act without games is unranked, and keeps the peak of earlier acts", () => {
  const latest = { ...update(17, 30, 17, 50), actId: "last" };
  const rank = rankOf(
    { acts: [standing("last", 17, { bestTier: 18 })], latest },
    acts,
    current,
  );
  assert.deepEqual([rank.tier, rank.rr, rank.peakTier], [0, 0, 18]);
});

test("this act's latest ranked update wins over the act's own lagging tier", () => {
  const rank = rankOf(
    {
      acts: [standing("current", 24, { rr: 426 })],
      latest: update(26, 410, 26, 426),
    },
    acts,
    current,
  );
  assert.deepEqual([rank.tier, rank.rr, rank.peakTier], [26, 426, 26]);
});

test("a peak from before Ascendant existed is given its present tier", () => {
  const peakOf = (tier: number) =>
    rankOf({ acts: [standing("old", tier)], latest: null }, acts, current)
      .peakTier;
  assert.deepEqual([20, 21, 24].map(peakOf), [20, 24, 27]);
});

test("placement matches left are told while the player has no rank", () => {
  const placing = standing("current", 0, { placementsLeft: 3 });
  assert.equal(
    rankOf({ acts: [placing], latest: null }, acts, current).placementsLeft,
    3,
  );
});

test("a promotion, a demotion and a first placing are told from the tiers", () => {
  assert.deepEqual(
    [
      update(15, 90, 16, 10),
      update(16, 0, 15, 80),
      update(0, 0, 12, 50),
      update(16, 5, 16, 25),
      update(0, 0, 0, 0),
    ].map(movementOf),
    ["promoted", "demoted", "placed", null, null],
  );
});

test("the RR line runs on across a promotion, and marks where the new rank begins", () => {
  const trend = trendOf([update(15, 92, 16, 13), update(15, 74, 15, 92)]);
  assert.deepEqual(trend?.points, [1274, 1292, 1313]);
  assert.deepEqual(trend.steps, [{ tier: 16, points: 1300 }]);
});

test("from Immortal the line follows RR alone, which keeps counting past 100", () => {
  assert.equal(ladderPoints(25, 110) - ladderPoints(24, 90), 20);
  assert.equal(ladderPoints(24, 5) - ladderPoints(23, 85), 20);
});

test("placement matches draw no line", () => {
  assert.equal(trendOf([update(0, 0, 12, 50), update(0, 0, 0, 0)]), null);
});

test("any line stays inside its bounds, with at most three ranks marked", () => {
  const tier = fc.integer({ min: 0, max: 27 });
  const rr = fc.integer({ min: 0, max: 900 });
  fc.assert(
    fc.property(fc.array(fc.tuple(tier, rr, tier, rr)), (list) => {
      const trend = trendOf(list.map((values) => update(...values)));
      if (!trend) return;
      const heights = [
        ...trend.points,
        ...trend.steps.map(({ points }) => points),
      ];
      assert.ok(trend.low < trend.high && trend.steps.length <= 3);
      assert.ok(
        heights.every((height) => trend.low <= height && height <= trend.high),
      );
    }),
    { seed: 4 },
  );
});
