import assert from "node:assert/strict";
import { test } from "node:test";

import fc from "fast-check";
import * as v from "valibot";

import { DAY, HOUR, MINUTE } from "../time";
import { breaksAt, countOpen } from "./count";
import { daysToNextShield, pastRuns, recentDays } from "./history";
import { anyDays, at, opens, SEEDED } from "./samples";
import { NO_STREAK, StreakSchema } from "./streak";

const standing = ({ count, shields }) => [count, shields];
const storeOn = (day, fetchedAt = at(day)) => ({
  resetsAt: at(day + 1, 0),
  fetchedAt,
});

/** The rules as worded, one day at a time. */
function byTheBook(days) {
  let [count, best, shields] = [0, 0, 0];
  for (const day of days.replace(/\.+$/, "")) {
    if (day === "x") {
      best = Math.max(best, ++count);
      if (count % 7 === 0) shields = Math.min(shields + 1, 3);
    } else if (shields > 0) shields--;
    else count = 0;
  }
  const badges = [3, 10, 30, 100, 200].filter((days) => days <= best);
  return { count, best, shields, badges };
}

test("the first open makes it 1, and a second in that rotation changes nothing", () => {
  const streak = opens("x");
  assert.deepEqual(standing(streak), [1, 0]);
  assert.equal(countOpen(streak, at(1, 0) - 1), streak);
  assert.equal(countOpen(streak, at(1, 0)).count, 2);
});

test("each missed rotation takes a shield, and one too many starts over at 1", () => {
  const twoWeeks = "x".repeat(14);
  assert.deepEqual(standing(opens(twoWeeks)), [14, 2]);
  assert.deepEqual(standing(opens(`${twoWeeks}..x`)), [15, 0]);
  const broken = opens(`${twoWeeks}...x`);
  assert.deepEqual(standing(broken), [1, 0]);
  assert.deepEqual([broken.best, broken.badges], [14, [3, 10]]);
});

test("200 days earn every badge, and three shields at most", () => {
  const streak = opens("x".repeat(200));
  assert.deepEqual(streak.badges, [3, 10, 30, 100, 200]);
  assert.deepEqual([streak.shields, daysToNextShield(streak)], [3, null]);
  assert.equal(daysToNextShield(opens("x".repeat(8))), 6);
});

test("rotations follow Riot's reset, and one that moves a minute is counted once", () => {
  const store = { resetsAt: at(1, 3 * HOUR), fetchedAt: at(0) };
  const streak = countOpen(NO_STREAK, at(0), store);
  assert.equal(countOpen(streak, at(1, 2 * HOUR), store), streak);
  const next = countOpen(streak, at(1, 3 * HOUR), store);
  assert.equal(next.count, 2);
  const moved = { resetsAt: at(2, 3 * HOUR + MINUTE), fetchedAt: at(1) };
  assert.equal(countOpen(next, at(1), moved), next);
});

test("an open under a clock that ran ahead is undone by Riot's next store", () => {
  const wrong = countOpen(opens("x".repeat(9)), at(400), storeOn(8));
  assert.equal(wrong.count, 1);
  const healed = countOpen(wrong, at(9), storeOn(9));
  assert.deepEqual(standing(healed), [10, 1]);
  assert.deepEqual(healed.opened, opens("x".repeat(10)).opened);
});

test("opens made offline stand when the clock is set back to the last store", () => {
  const offline = [0, 1, 2].reduce(
    (streak, day) => countOpen(streak, at(day), storeOn(0)),
    NO_STREAK,
  );
  assert.equal(offline.count, 3);
  assert.equal(countOpen(offline, at(0), storeOn(0)), offline);
});

test("history tells opened, shielded and missed days apart", () => {
  const streak = opens("xxxxxxx.x.xx");
  assert.deepEqual(pastRuns(streak), [
    { from: at(10, 0), to: at(11, 0), count: 2, shieldsUsed: 0 },
    { from: at(0, 0), to: at(8, 0), count: 8, shieldsUsed: 1 },
  ]);
  const states = recentDays(streak, 14).map(({ state }) => state[0]);
  assert.equal(states.join(""), "bbooooooosomoo");
});

test("any opens give what the rules give day by day, in a record that reads back", () => {
  fc.assert(
    fc.property(anyDays, (days) => {
      const streak = opens(days);
      const { count, best, shields, badges } = streak;
      assert.deepEqual({ count, best, shields, badges }, byTheBook(days));
      assert.equal(pastRuns(streak)[0]?.count ?? 0, count);
      assert.ok(v.is(StreakSchema, JSON.parse(JSON.stringify(streak))));
    }),
    SEEDED,
  );
});

test("setting the clock back by any amount adds nothing", () => {
  fc.assert(
    fc.property(anyDays, fc.nat(400), (days, back) => {
      const streak = opens(`${days}x`);
      assert.equal(countOpen(streak, at(days.length) - back * HOUR), streak);
    }),
    SEEDED,
  );
});

test("the streak breaks exactly when an open would start over", () => {
  fc.assert(
    fc.property(anyDays, fc.nat(6 * 24), (days, hours) => {
      const streak = opens(`${days}x`);
      const now = at(days.length, 0) + DAY + hours * HOUR;
      const kept = now < breaksAt(streak) ? streak.count : 0;
      assert.equal(kept + 1, countOpen(streak, now).count);
    }),
    SEEDED,
  );
});
