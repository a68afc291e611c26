import assert from "node:assert/strict";
import { test } from "node:test";

import { DAY, HOUR } from "../time";
import { healthOf, isStalled } from "./health";

process.env.TZ = "UTC";

const now = Date.UTC(2027, 0, 6, 10);
const check = (changes = {}) => ({
  account: { signedOutAt: null },
  checkedAt: now,
  triedAt: now,
  failure: null,
  ...changes,
});
const health = (facts) =>
  healthOf({
    checks: [check()],
    wishAlertsAreOn: true,
    notificationsAreOff: false,
    backgroundIsOff: false,
    now,
    ...facts,
  });

test("several accounts are as fresh as the oldest check", () => {
  const { isWell, detail } = health({
    checks: [check(), check({ checkedAt: now - 3 * HOUR })],
  });
  assert.equal(isWell, true);
  assert.match(detail, /^2 accounts checked today at 0?7:00/);
});

test("anything that could lose an alert is never shown as well", () => {
  const signedOut = check({ account: { signedOutAt: 1 } });
  assert.deepEqual(
    [
      { wishAlertsAreOn: false },
      { checks: [check({ failure: { message: "No." } })] },
      { checks: [check(), signedOut] },
      { notificationsAreOff: true },
      { backgroundIsOff: true },
    ].map((facts) => !health(facts).isWell && health(facts).title),
    [
      "Wishlist alerts are off",
      "Could not check your store",
      "Could not check 1 account",
      "Notifications are off",
      "No background checks",
    ],
  );
});

test("the task has stalled after a day with no run", () => {
  const since = now - 2 * DAY;
  assert.equal(isStalled({ since: null, ranAt: null }, now), false);
  assert.equal(isStalled({ since, ranAt: null }, now), true);
  assert.equal(isStalled({ since, ranAt: now - HOUR }, now), false);
});
