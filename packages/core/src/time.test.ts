import assert from "node:assert/strict";
import { test } from "node:test";

import fc from "fast-check";

import {
  DAY,
  endTime,
  formatCountdown,
  formatTimeLeft,
  HOUR,
  MINUTE,
} from "./time";

const MIDNIGHT = Date.UTC(2027, 0, 7);

test("every fetch in a rotation finds the same reset, whatever its latency", () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 1, max: 86_400 }),
      fc.integer({ min: -9000, max: 9000 }),
      (left, lag) => {
        assert.equal(endTime(MIDNIGHT - left * 1000 + lag, left), MIDNIGHT);
      },
    ),
    { seed: 1 },
  );
});

test("the countdown reads zero only when the time is over", () => {
  assert.equal(formatCountdown(7 * HOUR + 42 * MINUTE + 18_000), "07:42:18");
  assert.equal(formatCountdown(1), "00:00:01");
  assert.equal(formatCountdown(-5000), "00:00:00");
});

test("time left shows its two largest units", () => {
  assert.equal(formatTimeLeft(12 * DAY + 20 * HOUR + 5 * MINUTE), "12 d 20 h");
  assert.equal(formatTimeLeft(2 * HOUR), "2 h");
  assert.equal(formatTimeLeft(42 * MINUTE), "42 min");
  assert.equal(formatTimeLeft(59_000), "under 1 min");
});
