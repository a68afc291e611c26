import assert from "node:assert/strict";
import { test } from "node:test";

import { isUnseen } from "@companion/core/alerts/alert";
import { DAY, HOUR, MINUTE } from "@companion/core/time";
import { json } from "@companion/stand-in/http";
import { ITEM_TYPES } from "@companion/stand-in/ids";

import { accountsRecord } from "../accounts/accounts";
import { AlertPhone } from "../demo/alert-phone";
import { TEST_START } from "../demo/test-phone";
import { storeRecord } from "../store/records";
import { setWished } from "../wishlist/wishlist";
import { updateAlerts } from "./raise-alerts";
import { readAlerts, readChecks } from "./read-alerts";
import { alertSettingsRecord } from "./records";

process.env.TZ = "UTC";

const REMINDER = "Your new store is ready";
const titles = (list) => list.map(({ title }) => title);
const fail = () => {
  throw new Error("Killed.");
};

async function wishedAndReset() {
  const user = await AlertPhone.create();
  const skin = await user.wishForTomorrow();
  user.phone.standIn.passReset();
  return { user, phone: user.phone, skin, id: user.accountIds[0] };
}

async function change({ sync }, changes) {
  await sync.records.update(alertSettingsRecord, (saved) => ({
    ...saved,
    ...changes,
  }));
  await updateAlerts(sync);
}

test("a kill at any write or system call neither loses nor repeats an alert", async () => {
  let steps = 0;
  for (let killAt = 0; killAt <= steps; killAt++) {
    const { user, phone } = await wishedAndReset();
    const { storage, secrets, notifier } = phone;
    let step = 0;
    const hook = (act) =>
      (storage.beforeWrite = secrets.beforeWrite = notifier.beforeCall = act);
    hook(() => ++step > killAt && fail());
    await user.check();
    steps = Math.max(steps, step);
    hook(() => {});
    // The player swipes away whatever came, so the screen tells the app nothing.
    notifier.tray.clear();
    await user.check();
    user.pass(HOUR);
    await user.check();
    user.pass(21 * HOUR);
    const named = user.shown("daily").filter(({ title }) => title !== REMINDER);
    assert.deepEqual(
      [user.shown("wish"), named, user.shown("lastCall")].map((l) => l.length),
      [1, 1, 1],
      `killed at step ${killAt}`,
    );
  }
  assert.ok(steps > 20);
});

test("a check before the reminder replaces it with the four names", async () => {
  const { user, phone, id } = await wishedAndReset();
  await user.check();
  user.pass(4 * MINUTE);
  const { offers, items } = await phone.sync.records.read(storeRecord(id));
  assert.deepEqual(
    user.shown("daily").map(({ body }) => body),
    [offers.map(({ skinLevelId }) => items[skinLevelId].name).join(", ")],
  );
});

test("a check after the reminder takes its place on screen, with no second sound", async () => {
  const { user, phone } = await wishedAndReset();
  await change(phone, { dailyMinute: 9 * 60 });
  await change(phone, { wish: false });
  user.pass(9 * HOUR);
  await user.check();
  const [reminder, named] = user.shown("daily");
  assert.deepEqual([reminder.title, reminder.isSilent], [REMINDER, false]);
  assert.deepEqual([named.title, named.isSilent], ["Your new store", true]);
  assert.equal(phone.notifier.tray.has(reminder.id), false);
});

test("with no run for 48 hours the reminders still fire, and the status has the last check", async () => {
  const user = await AlertPhone.create(2);
  assert.deepEqual(titles(user.pass(2 * DAY)), [REMINDER, REMINDER]);
  const [{ checkedAt }] = await readChecks(user.phone.sync);
  assert.equal(checkedAt, TEST_START);
});

test("a new time moves the notification, and night makes it silent", async () => {
  const user = await AlertPhone.create();
  await change(user.phone, { dailyMinute: 23 * 60 + 30 });
  assert.deepEqual(user.pass(DAY), []);
  const [{ at, isSilent }] = user.pass(14 * HOUR);
  assert.deepEqual([at, isSilent], [Date.UTC(2027, 0, 7, 23, 30), true]);
});

test("each kind can be turned off, which withdraws what was scheduled", async () => {
  const { user, phone } = await wishedAndReset();
  await change(phone, { wish: false });
  await user.check();
  await change(phone, { daily: false, lastCall: false });
  user.pass(3 * DAY);
  assert.deepEqual(phone.notifier.shown, []);
});

test("a last call comes two hours before the reset", async () => {
  const { user, skin } = await wishedAndReset();
  await user.check();
  user.pass(23 * HOUR);
  const [{ title, body, at }] = user.shown("lastCall");
  assert.equal(title, `Last call for ${skin.name}`);
  assert.match(body, / VP in your store · 2 h left$/);
  assert.equal(at, Date.UTC(2027, 0, 7, 22));
});

test("buying the skin calls off its last call", async () => {
  const { user, phone, skin } = await wishedAndReset();
  await user.check();
  phone.standIn.intercept(
    /v1\/entitlements/,
    json({
      ItemTypeID: ITEM_TYPES.skin,
      Entitlements: [{ TypeID: ITEM_TYPES.skin, ItemID: skin.id }],
    }),
  );
  user.pass(18 * HOUR);
  await user.check();
  user.pass(5 * HOUR);
  assert.deepEqual(user.shown("lastCall"), []);
});

test("removing a wish calls off its last call, and wishing again repeats nothing", async () => {
  const { user, phone, skin, id } = await wishedAndReset();
  await user.check();
  const lastCalls = () =>
    [...phone.notifier.scheduled.values()].filter((n) => n.kind === "lastCall");
  await setWished(phone.sync, id, skin.id, false);
  await updateAlerts(phone.sync);
  assert.equal(lastCalls().length, 0);
  await setWished(phone.sync, id, skin.id, true);
  await user.check();
  assert.deepEqual([lastCalls().length, user.shown("wish").length], [1, 1]);
});

test("wishing for a skin that is already on offer makes no sound and no badge", async () => {
  const user = await AlertPhone.create();
  const { sync } = user.phone;
  const [id] = user.accountIds;
  const [offer] = (await sync.records.read(storeRecord(id))).offers;
  await setWished(sync, id, offer.skinLevelId, true);
  await updateAlerts(sync);
  assert.deepEqual(
    user.showDue().map(({ isSilent }) => isSilent),
    [true],
  );
  assert.ok(!(await readAlerts(sync)).some((a) => isUnseen(a, sync.now())));
});

test("without permission an alert is listed in the app, and is not sent late", async () => {
  const { user, phone } = await wishedAndReset();
  phone.notifier.granted = "denied";
  assert.equal(await user.check(), true);
  const unseen = (await readAlerts(phone.sync)).filter((alert) =>
    isUnseen(alert, phone.sync.now()),
  );
  assert.equal(unseen.length, 1);
  phone.notifier.granted = "granted";
  await user.check();
  user.pass(23 * HOUR);
  assert.deepEqual(
    [user.shown("wish"), user.shown("lastCall").length],
    [[], 1],
  );
});

test("an offer missed in the app stays on the badge, but its last call does not", async () => {
  const { user, phone } = await wishedAndReset();
  phone.notifier.granted = "denied";
  await user.check();
  const badged = async () =>
    (await readAlerts(phone.sync))
      .filter((alert) => isUnseen(alert, phone.sync.now()))
      .map(({ kind }) => kind);
  user.pass(23 * HOUR);
  assert.deepEqual(await badged(), ["wish", "lastCall"]);
  user.pass(HOUR);
  assert.deepEqual(await badged(), ["wish"]);
});

test("a notification that the system refuses fails the check, and is retried", async () => {
  const { user, phone } = await wishedAndReset();
  phone.notifier.beforeCall = (call) => call === "schedule" && fail();
  assert.equal(await user.check(), false);
  assert.match((await readChecks(phone.sync))[0].failure.message, /not take/);
  phone.notifier.beforeCall = () => {};
  assert.equal(await user.check(), true);
  assert.equal(user.shown("wish").length, 1);
});

test("an account whose removal was cut short leaves nothing scheduled", async () => {
  const { user, phone, id } = await wishedAndReset();
  await user.check();
  await phone.notifier.schedule(Infinity, "Not an alert", "", { id: "other" });
  await phone.sync.records.write(accountsRecord, {
    list: [],
    activeId: null,
    removing: [id],
  });
  await user.check();
  assert.deepEqual(await phone.notifier.pending(), ["other"]);
});

test("a wrong phone clock does not move a notification", async () => {
  const { user, phone } = await wishedAndReset();
  phone.clockError = -3 * HOUR;
  user.pass(3 * HOUR);
  await user.check();
  user.pass(19 * HOUR - 2 * MINUTE);
  assert.equal(user.shown("lastCall").length, 0);
  user.pass(MINUTE);
  assert.equal(user.shown("lastCall").length, 1);
});

test("many offers never fill the system's 64 places, and all are announced", async () => {
  const user = await AlertPhone.create(6);
  const { sync, notifier } = user.phone;
  for (const id of user.accountIds) {
    const { offers, nightMarket } = await sync.records.read(storeRecord(id));
    for (const { skinLevelId } of [...offers, ...nightMarket.items])
      await setWished(sync, id, skinLevelId, true);
  }
  let most = 0;
  notifier.beforeCall = () => {
    user.showDue();
    most = Math.max(most, notifier.scheduled.size);
  };
  await user.check();
  assert.ok(user.shown("wish").length >= 60);
  assert.ok(most <= 64, `${most} were pending`);
});
