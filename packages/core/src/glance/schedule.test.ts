import assert from "node:assert/strict";
import { test } from "node:test";

import { DAY, HOUR } from "../time";
import { EMPTY_GLANCE } from "./glance";
import { SAMPLE_GLANCE, SAMPLE_NOW, SAMPLE_RESET } from "./samples";
import { activityStore, redrawTimes } from "./schedule";

const { store, market, streak } = SAMPLE_GLANCE;

test("a widget is drawn now, as each thing ends, and once more a year on", () => {
  assert.deepEqual(redrawTimes(SAMPLE_GLANCE, SAMPLE_NOW), [
    SAMPLE_NOW,
    SAMPLE_RESET,
    streak.endsAt,
    market.endsAt,
    market.endsAt + 365 * DAY,
  ]);
});

test("a timeline never starts in the past", () => {
  const now = market.endsAt + HOUR;
  for (const glance of [SAMPLE_GLANCE, EMPTY_GLANCE])
    assert.deepEqual(redrawTimes(glance, now), [now, now + 365 * DAY]);
});

test("a live activity is due from 8 hours before the reset until the reset", () => {
  const before = (ms) => activityStore(SAMPLE_GLANCE, SAMPLE_RESET - ms);
  assert.deepEqual([8 * HOUR + 1, 8 * HOUR, 1, 0].map(before), [
    null,
    store,
    store,
    null,
  ]);
  assert.equal(activityStore(EMPTY_GLANCE, SAMPLE_NOW), null);
});

test("a live activity carries four offers at most", () => {
  const offers = [...store.offers, ...store.offers];
  const glance = { ...SAMPLE_GLANCE, store: { ...store, offers } };
  assert.deepEqual(activityStore(glance, SAMPLE_NOW), store);
});
