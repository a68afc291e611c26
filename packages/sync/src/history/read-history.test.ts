import assert from "node:assert/strict";
import { test } from "node:test";

import { addMonths, monthOf } from "@companion/core/history/calendar";
import { DAY } from "@companion/core/time";

import { phoneWithHistory } from "../backup/samples";
import { updateCatalog } from "../catalog/update-catalog";
import { TestPhone } from "../demo/test-phone";
import {
  readHistoryMonth,
  readHistorySpan,
  readMostSeen,
} from "./read-history";

async function phoneWith(days) {
  const phone = await phoneWithHistory({ accounts: 1, days, matches: 0 });
  return { phone, id: phone.standIn.player(0).puuid };
}

test("there is no history before the first store", async () => {
  const phone = await TestPhone.create();
  assert.equal(await readHistorySpan(phone.sync, await phone.signIn()), null);
});

for (const [zone, today] of [
  ["UTC", "2027-01-06"],
  ["America/Los_Angeles", "2027-01-05"],
  ["Pacific/Kiritimati", "2027-01-06"],
  ["Pacific/Pago_Pago", "2027-01-05"],
  ["Atlantic/Azores", "2027-01-05"],
]) {
  test(`in ${zone} each of a year's stores is on the calendar once, and today is ${today}`, async () => {
    process.env.TZ = zone;
    const { phone, id } = await phoneWith(365);
    const span = await readHistorySpan(phone.sync, id);
    assert.equal(span.today, today);
    const shown = [];
    let month = monthOf(span.firstDay);
    for (; month <= span.lastMonth; month = addMonths(month, 1)) {
      const { days } = await readHistoryMonth(phone.sync, id, month);
      shown.push(...Object.values(days).flat());
    }
    assert.equal(shown.length, 366);
    assert.equal(new Set(shown).size, 366);
  });
}

test("after weeks with no store, the calendar still reaches today", async () => {
  process.env.TZ = "UTC";
  const { phone, id } = await phoneWith(2);
  phone.standIn.advance(40 * DAY);
  assert.deepEqual(await readHistorySpan(phone.sync, id), {
    firstDay: "2027-01-04",
    lastDay: "2027-01-06",
    today: "2027-02-15",
    lastMonth: "2027-02",
  });
});

test("a skin that the catalog lacks has a placeholder, and its name once it is listed", async () => {
  const { phone, id } = await phoneWith(5);
  const names = async () =>
    (await readMostSeen(phone.sync, id)).skins.map(({ skin }) => skin.name);
  assert.deepEqual(new Set(await names()), new Set(["Unknown skin"]));
  await updateCatalog(phone.sync);
  assert.ok(!(await names()).includes("Unknown skin"));
});
