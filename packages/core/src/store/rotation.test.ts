import assert from "node:assert/strict";
import { test } from "node:test";

import fc from "fast-check";

import { DAY, HOUR } from "../time";
import { isFresh, nextReset, rotationNumber } from "./rotation";
import { countSightings, describeLastSighting } from "./sightings";

const RESET = Date.UTC(2027, 0, 7);

test("the next reset is within a day, and in step with a known one", () => {
  fc.assert(
    fc.property(fc.integer({ min: -1e11, max: 1e11 }), (offset) => {
      const next = nextReset(RESET, RESET + offset);
      assert.ok(next > RESET + offset && next <= RESET + offset + DAY);
      assert.equal(Math.abs((next - RESET) % DAY), 0);
    }),
    { seed: 1 },
  );
});

test("resets a minute apart are one rotation", () => {
  assert.equal(rotationNumber(RESET - 60_000), rotationNumber(RESET + 60_000));
});

test("a store is fresh for six hours, until its reset, and not before it was fetched", () => {
  const early = { offers: [], resetsAt: RESET, fetchedAt: RESET - 20 * HOUR };
  assert.equal(isFresh(early, RESET - 15 * HOUR), true);
  assert.equal(isFresh(early, RESET - 14 * HOUR), false);
  assert.equal(isFresh(early, RESET - 22 * HOUR), false);
  assert.equal(isFresh({ ...early, fetchedAt: RESET - HOUR }, RESET), false);
});

test("sightings add up to the offers seen, and keep the latest price, in any order", () => {
  const days = fc.uniqueArray(
    fc.tuple(fc.nat(400), fc.subarray(["a", "b", "c", "d", "e"])),
    { selector: ([day]) => day },
  );
  fc.assert(
    fc.property(days, (list) => {
      const sightings = countSightings(
        list.map(([day, ids]) => ({
          resetsAt: day * DAY,
          fetchedAt: 0,
          offers: ids.map((skinLevelId) => ({ skinLevelId, costVP: day })),
        })),
      );
      for (const [id, sighting] of sightings) {
        const seen = list
          .filter(([, ids]) => ids.includes(id))
          .map(([day]) => day);
        const last = Math.max(...seen);
        assert.deepEqual(sighting, {
          count: seen.length,
          lastResetsAt: last * DAY,
          lastCostVP: last,
        });
      }
      assert.equal(
        sightings.size,
        new Set(list.flatMap(([, ids]) => ids)).size,
      );
    }),
    { seed: 1 },
  );
});

test("a card says when its skin was last seen", () => {
  const seen = (days) => ({
    count: 1,
    lastResetsAt: RESET - days * DAY,
    lastCostVP: 1,
  });
  assert.equal(describeLastSighting(undefined, RESET), "first time");
  assert.equal(describeLastSighting(seen(1), RESET), "seen yesterday");
  assert.equal(describeLastSighting(seen(41), RESET), "seen 41 days ago");
});
