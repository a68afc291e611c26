import assert from "node:assert/strict";
import { test } from "node:test";

import fc from "fast-check";

import {
  acs,
  adr,
  headshotRate,
  hitShare,
  kast,
  kd,
  kda,
  NO_TOTALS,
  poolTotals,
  winRate,
} from "./formulas";
import { QUICK } from "./samples";

const anyTotals = fc.record(
  Object.fromEntries(Object.keys(NO_TOTALS).map((key) => [key, fc.nat(5000)])),
);

test("totals are pooled before they are divided", () => {
  const games = [
    [20, 10],
    [10, 0],
    [5, 15],
  ].map(([kills, deaths]) => ({ ...NO_TOTALS, kills, deaths }));
  assert.equal(kd(poolTotals(games)), 1.4);
});

test("no deaths count as one", () => {
  assert.equal(kd({ kills: 10, deaths: 0 }), 10);
  assert.equal(kda({ kills: 10, assists: 4, deaths: 0 }), 14);
});

test("a figure with nothing to divide by is undefined", () => {
  for (const figure of [acs, adr, kast, headshotRate])
    assert.equal(figure(NO_TOTALS), null);
  assert.equal(winRate(0, 0), null);
});

test("pooling gives the same totals in any grouping", () => {
  fc.assert(
    fc.property(fc.array(anyTotals), fc.array(anyTotals), (a, b) => {
      assert.deepEqual(
        poolTotals([poolTotals(b), poolTotals(a)]),
        poolTotals([...a, ...b]),
      );
    }),
    QUICK,
  );
});

test("a pooled figure lies between those of its matches", () => {
  fc.assert(
    fc.property(anyTotals, anyTotals, (a, b) => {
      fc.pre(
        a.rounds > 0 && b.rounds > 0 && a.headshots > 0 && b.headshots > 0,
      );
      for (const figure of [acs, adr, kast, headshotRate]) {
        const pooled = figure(poolTotals([a, b]));
        assert.ok(pooled >= Math.min(figure(a), figure(b)) - 1e-9);
        assert.ok(pooled <= Math.max(figure(a), figure(b)) + 1e-9);
      }
    }),
    QUICK,
  );
});

test("head, body and leg shares add up to 100", () => {
  fc.assert(
    fc.property(anyTotals, (hits) => {
      fc.pre(hits.bodyshots > 0);
      const whole =
        headshotRate(hits) +
        hitShare(hits, "bodyshots") +
        hitShare(hits, "legshots");
      assert.ok(Math.abs(whole - 100) < 1e-9);
    }),
    QUICK,
  );
});
