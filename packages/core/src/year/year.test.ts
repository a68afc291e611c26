import assert from "node:assert/strict";
import { test } from "node:test";

import { reviewYear } from "./calendar";
import { bestDealOf } from "./deal";
import { journeyOf } from "./journey";
import { recapStores } from "./stores";

const on = (year, month, day) => new Date(year, month - 1, day).getTime();

test("a year's review opens on 1 December and stays until the next one", () => {
  assert.equal(reviewYear(on(2026, 12, 1) - 1), 2025);
  assert.equal(reviewYear(on(2026, 12, 1)), 2026);
  assert.equal(reviewYear(on(2027, 1, 6)), 2026);
  assert.equal(reviewYear(on(2027, 11, 30)), 2026);
});

test("the rarest is the least seen, highest tier first, counted by parent skin", () => {
  const skin = (id, rank) => ({ id, name: id, tier: { rank } });
  const items = {
    ultra: skin("ultra", 4),
    "ultra-level-2": skin("ultra", 4),
    premium: skin("premium", 2),
    select: skin("select", 0),
  };
  const store = (resetsAt, ...ids) => ({
    resetsAt,
    offers: ids.map((skinLevelId) => ({ skinLevelId, costVP: 100 })),
  });
  const year = [
    store(2, "unknown", "select", "ultra-level-2"),
    store(1, "ultra", "premium"),
  ];
  const recap = recapStores(year, year, items);
  assert.deepEqual([recap.stores, recap.skins, recap.totalVP], [2, 4, 500]);
  assert.equal(recap.rarest.skin.id, "premium");
  assert.deepEqual(
    [recap.mostSeen.skin.id, recap.mostSeen.count],
    ["ultra", 2],
  );
  assert.equal(recapStores([store(1)], year, items), null);

  // Other years count against a skin, and offer no candidate of their own.
  const history = [...year, store(0, "premium", "only-then")];
  const { rarest, storesEver } = recapStores(year, history, items);
  assert.deepEqual(
    [rarest.skin.id, rarest.count, storesEver],
    ["select", 1, 3],
  );
});

test("the best deal saves the most VP, in that year, among cards that are face up", () => {
  const offer = (skinLevelId, baseCost, discountCost) => ({
    skinLevelId,
    baseCost,
    discountCost,
  });
  const market = (firstSeenAt, endsAt, ...items) => ({
    firstSeenAt,
    endsAt,
    items,
  });
  const markets = [
    market(on(2026, 12, 5), on(2026, 12, 20), offer("hidden", 4350, 2200)),
    market(
      on(2026, 6, 1),
      on(2026, 6, 15),
      offer("half", 875, 437),
      offer("most", 3550, 2800),
    ),
    market(on(2025, 6, 1), on(2025, 6, 15), offer("old", 5000, 1000)),
  ];
  const best = (now) =>
    bestDealOf(markets, 2026, { faceDown: ["hidden", "most"], now })
      .skinLevelId;
  assert.equal(best(on(2026, 12, 10)), "most");
  assert.equal(best(on(2026, 12, 21)), "hidden");
  assert.equal(bestDealOf(markets, 2024, { faceDown: [], now: 0 }), null);
});

test("the rank journey skips placements, and counts a dodge in RR only", () => {
  const update = (tierBefore, tier, earned, mapId = "map") => ({
    tierBefore,
    tier,
    earned,
    mapId,
    rr: 10,
    rrBefore: 10,
  });
  const { trend, ...journey } = journeyOf([
    update(0, 0, 0),
    update(14, 13, -3, null),
    update(12, 14, 25),
    update(0, 12, 0),
    update(0, 0, 0),
  ]);
  assert.deepEqual(journey, {
    firstTier: 12,
    lastTier: 13,
    peakTier: 14,
    matches: 4,
    netRr: 22,
  });
  assert.equal(trend.points.length, 3);
  assert.equal(journeyOf([update(0, 0, 0)]), null);
});
