import assert from "node:assert/strict";
import { test } from "node:test";

import fc from "fast-check";

import { DAY } from "../time";
import { mostSeen } from "./most-seen";

const storesOf = (days) =>
  days.map((ids, index) => ({
    offers: ids.map((skinLevelId) => ({ skinLevelId, costVP: 875 })),
    resetsAt: (index + 1) * DAY,
    fetchedAt: index * DAY,
  }));

test("levels of one skin count together, and a tie goes to the more recent", () => {
  const skin = { id: "a1", kind: "skin", name: "A", image: null };
  const seen = mostSeen(storesOf([["a1", "b"], ["a2"], ["c"]]), {
    a1: skin,
    a2: skin,
  });
  assert.deepEqual(
    seen.map(({ skin, count }) => [skin.id, count]),
    [
      ["a1", 2],
      ["c", 1],
      ["b", 1],
    ],
  );
});

test("each count is the number of stores that had the skin, highest first", () => {
  const store = fc.uniqueArray(fc.constantFrom(..."abcdefgh"), {
    maxLength: 4,
  });
  fc.assert(
    fc.property(fc.array(store), (days) => {
      const seen = mostSeen(storesOf(days), {});
      assert.equal(seen.length, new Set(days.flat()).size);
      seen.forEach(({ skin, count }, index) => {
        assert.equal(count, days.filter((ids) => ids.includes(skin.id)).length);
        assert.ok(count <= (seen[index - 1]?.count ?? Infinity));
      });
    }),
    { seed: 10 },
  );
});
