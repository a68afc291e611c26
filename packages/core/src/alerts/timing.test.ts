import assert from "node:assert/strict";
import { test } from "node:test";

import fc from "fast-check";

import { DAY, MINUTE } from "../time";
import { DAILY_MINUTES, dailyTime, isNight } from "./timing";

const RESET = Date.UTC(2027, 0, 7);
const ZONES = ["UTC", "America/New_York", "Europe/London", "Asia/Kathmandu"];

test("the daily notification is five minutes after the reset by default", () => {
  assert.equal(dailyTime(RESET, null), RESET - DAY + 5 * MINUTE);
});

test("a chosen time is the first such local time after the reset", () => {
  process.env.TZ = "America/New_York";
  assert.equal(dailyTime(RESET, 20 * 60), Date.UTC(2027, 0, 6, 1));
  assert.equal(dailyTime(RESET, 9 * 60), Date.UTC(2027, 0, 6, 14));
});

test("in any zone and season, a chosen time falls inside its rotation", () => {
  for (const zone of ZONES) {
    process.env.TZ = zone;
    fc.assert(
      fc.property(fc.constantFrom(...DAILY_MINUTES), (minute) => {
        for (let end = RESET; end < RESET + 365 * DAY; end += DAY) {
          const time = dailyTime(end, minute);
          assert.ok(end - DAY < time && time < end);
        }
      }),
      { seed: 1, numRuns: 40 },
    );
  }
});

test("night is from 23:00 to 08:00 on the phone's clock", () => {
  process.env.TZ = "Asia/Kathmandu";
  const at = (hour, minute) => isNight(+new Date(2027, 0, 6, hour, minute));
  assert.deepEqual(
    [at(22, 59), at(23, 0), at(7, 59), at(8, 0)],
    [false, true, true, false],
  );
});
