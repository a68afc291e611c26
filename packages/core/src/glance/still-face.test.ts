import assert from "node:assert/strict";
import { test } from "node:test";

import { formatDate, formatTime } from "../format";
import { EMPTY_GLANCE } from "./glance";
import { SAMPLE_GLANCE, SAMPLE_NOW, SAMPLE_RESET } from "./samples";
import { stillFace } from "./still-face";

test("a fresh store gives the hours left, rounded up, and the dated reset", () => {
  assert.deepEqual(stillFace(SAMPLE_GLANCE, SAMPLE_NOW), {
    title: "New store in under 6 h",
    detail: `${formatDate(SAMPLE_RESET, SAMPLE_NOW)}, ${formatTime(SAMPLE_RESET)}`,
    offers: SAMPLE_GLANCE.store.offers,
    footer: "Night Market is live · Gold 2 · Streak: 12 days",
  });
});

test("from the reset on, a new store is waiting and no skin is listed", () => {
  const { title, offers } = stillFace(SAMPLE_GLANCE, SAMPLE_RESET);
  assert.deepEqual([title, offers], ["A new store is waiting", []]);
});

test("an ended market and a lost streak leave the footer", () => {
  assert.equal(
    stillFace(SAMPLE_GLANCE, SAMPLE_GLANCE.market.endsAt).footer,
    "Gold 2",
  );
});

test("an empty payload says to open the app", () => {
  assert.equal(stillFace(EMPTY_GLANCE, SAMPLE_NOW).title, "Open the app");
});
