import assert from "node:assert/strict";
import { test } from "node:test";

import fc from "fast-check";

import { mergeStreaks } from "./merge";
import { anyDays, opens, SEEDED } from "./samples";
import { NO_STREAK } from "./streak";

test("yesterday's backup carries on from a new phone's first open", () => {
  const merged = mergeStreaks(
    opens(`${".".repeat(13)}x`),
    opens("x".repeat(13)),
  );
  assert.deepEqual(merged, opens("x".repeat(14)));
});

test("a backup from before a break gives its badges and best, not its count", () => {
  const { count, shields, best, badges } = mergeStreaks(
    opens(`${".".repeat(40)}xx`),
    opens("x".repeat(30)),
  );
  assert.deepEqual([count, shields, best, badges], [2, 0, 30, [3, 10, 30]]);
});

test("an earlier copy of the same streak changes nothing", () => {
  fc.assert(
    fc.property(anyDays, anyDays, (before, after) => {
      const streak = opens(before + after);
      assert.deepEqual(mergeStreaks(streak, opens(before)), streak);
      assert.deepEqual(mergeStreaks(NO_STREAK, streak), streak);
    }),
    SEEDED,
  );
});

test("a merge is the same either way round and twice over, and loses nothing", () => {
  fc.assert(
    fc.property(anyDays.map(opens), anyDays.map(opens), (a, b) => {
      const merged = mergeStreaks(a, b);
      assert.deepEqual(mergeStreaks(b, a), merged);
      assert.deepEqual(mergeStreaks(merged, b), merged);
      for (const one of [a, b]) {
        assert.ok(merged.best >= one.best);
        assert.ok(one.badges.every((badge) => merged.badges.includes(badge)));
        if (one.lastResetCounted === merged.lastResetCounted)
          assert.ok(merged.count >= one.count);
      }
    }),
    SEEDED,
  );
});
