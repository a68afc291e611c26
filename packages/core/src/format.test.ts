import assert from "node:assert/strict";
import { test } from "node:test";

import { describeNight } from "./alerts/timing";
import {
  formatDate,
  formatDiscount,
  formatNumber,
  formatPercent,
  formatSigned,
  formatTime,
  setConventions,
} from "./format";
import { monthLabel } from "./history/labels";
import { HOUR, MINUTE, spokenTimeLeft } from "./time";

const EVENING = new Date(2027, 2, 5, 20, 14).getTime();
const MIDNIGHT = new Date(2027, 2, 5, 0, 5).getTime();

function written(conventions, write) {
  setConventions(() => conventions);
  return write().map((text) => text.replace(/\s/g, " "));
}

test("numbers, percents and dates follow the locale", () => {
  const all = () => [
    formatNumber(12_775),
    formatSigned(-16.5, 1),
    formatPercent(19.8, 1),
    formatDiscount(40),
    formatDate(EVENING, EVENING),
    monthLabel("2027-03"),
  ];
  assert.deepEqual(written({ locale: "en-US" }, all), [
    "12,775",
    "−16.5",
    "19.8%",
    "−40%",
    "Mar 5",
    "March 2027",
  ]);
  assert.deepEqual(written({ locale: "de-DE" }, all), [
    "12.775",
    "−16,5",
    "19,8 %",
    "−40 %",
    "5. März",
    "März 2027",
  ]);
  assert.deepEqual(written({ locale: "tr-TR" }, all), [
    "12.775",
    "−16,5",
    "%19,8",
    "−%40",
    "5 Mar",
    "Mart 2027",
  ]);
});

test("the phone's 24-hour switch overrides its locale, either way", () => {
  const times = () => [
    formatTime(EVENING),
    formatTime(MIDNIGHT),
    describeNight(),
  ];
  const twelve = ["8:14 PM", "12:05 AM", "11:00 PM to 8:00 AM"];
  assert.deepEqual(
    written({ locale: "en-US", uses24Hours: null }, times),
    twelve,
  );
  assert.deepEqual(
    written({ locale: "de-DE", uses24Hours: false }, times),
    twelve,
  );
  assert.deepEqual(written({ locale: "en-US", uses24Hours: true }, times), [
    "20:14",
    "00:05",
    "23:00 to 08:00",
  ]);
});

test("the phone is asked for its conventions once, and only when they are needed", (t) => {
  const read = t.mock.fn(() => ({ locale: "en-US" }));
  setConventions(read);
  assert.equal(read.mock.callCount(), 0);
  formatNumber(1);
  formatTime(EVENING);
  assert.equal(read.mock.callCount(), 1);
});

test("times follow the phone into another time zone", (t) => {
  const { TZ } = process.env;
  t.after(() => {
    if (TZ) process.env.TZ = TZ;
    else delete process.env.TZ;
  });
  setConventions(() => ({ locale: "de-DE" }));
  const times = ["UTC", "Asia/Tokyo"].map((zone) => {
    process.env.TZ = zone;
    return formatTime(Date.UTC(2027, 0, 6, 12));
  });
  assert.deepEqual(times, ["12:00", "21:00"]);
});

test("time left is spoken in whole words, to the minute", () => {
  assert.deepEqual(
    [59_000, MINUTE, 7 * HOUR + 42 * MINUTE + 18_000, 25 * HOUR + MINUTE].map(
      spokenTimeLeft,
    ),
    ["under a minute", "1 minute", "7 hours 42 minutes", "1 day 1 hour"],
  );
});
