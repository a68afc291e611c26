import assert from "node:assert/strict";
import { test } from "node:test";

import { HOUR, MINUTE, SECOND } from "@companion/core/time";
import { json } from "@companion/stand-in/http";
import { ITEM_TYPES } from "@companion/stand-in/ids";
import {
  chromaIdsOf,
  levelIdsOf,
  skinsOf,
} from "@companion/stand-in/world/skins";

import { readAccounts } from "../accounts/accounts";
import { updateCatalog } from "../catalog/update-catalog";
import { AlertPhone } from "../demo/alert-phone";
import { settingsRecord } from "../settings";
import { storeRecord } from "../store/records";
import { readWishlist } from "../wishlist/read-wishlist";
import { setWished, wishlistRecord } from "../wishlist/wishlist";
import { checkAlerts, checkInBackground } from "./check-alerts";
import { updateAlerts } from "./raise-alerts";
import { readChecks } from "./read-alerts";

process.env.TZ = "UTC";

const STORE = /storefront/;
const never = () => new Promise(() => {});
const settle = () => new Promise((resolve) => setTimeout(resolve, 50));
const titles = (list) => list.map(({ title }) => title);
const changing = (change) => async (_, usual) => {
  const reply = JSON.parse((await usual()).body);
  change(reply);
  return json(reply);
};

async function wishedAndReset(playerCount = 1) {
  const user = await AlertPhone.create(playerCount);
  const skin = await user.wishForTomorrow();
  const { phone } = user;
  phone.standIn.passReset();
  return { user, phone, standIn: phone.standIn, skin, id: user.accountIds[0] };
}

test("an alert names the skin, its price and the time left", async () => {
  const { user, skin, id } = await wishedAndReset();
  assert.equal(await user.check(), true);
  const [alert, ...others] = user.shown("wish");
  assert.deepEqual(others, []);
  assert.equal(alert.title, `${skin.name} is in your store`);
  assert.equal(
    alert.body,
    `${skin.price.toLocaleString()} VP · 23 h 59 min left`,
  );
  assert.deepEqual([alert.link, alert.accountId], [`/skin/${skin.id}`, id]);
});

test("every account is checked, and its alert says whose it is", async () => {
  const user = await AlertPhone.create(2);
  await user.wishForTomorrow(1);
  user.phone.standIn.passReset();
  await user.check();
  assert.equal(user.shown("wish").length, 1);
  assert.match(user.shown("wish")[0].body, /\nDemo Alt#DEMO$/);
});

test("a store that is empty just after the reset is asked for again, and alerts", async () => {
  const { user, standIn } = await wishedAndReset();
  standIn.intercept(
    STORE,
    changing((reply) => (reply.SkinsPanelLayout.SingleItemStoreOffers = [])),
    1,
  );
  await user.check();
  assert.equal(user.shown("wish").length, 0);
  user.pass(15 * MINUTE);
  await user.check();
  assert.equal(user.shown("wish").length, 1);
});

test("the first check after the reset fails, and the second alerts", async () => {
  const { user, phone, standIn } = await wishedAndReset();
  standIn.intercept(STORE, { status: 503, body: "" }, 1);
  assert.equal(await user.check(), false);
  assert.match((await readChecks(phone.sync))[0].failure.message, /mainten/);
  assert.equal(await user.check(), true);
  assert.equal(user.shown("wish").length, 1);
  assert.equal((await readChecks(phone.sync))[0].failure, null);
});

test("the task and the open app checking together give one alert", async () => {
  const { user, phone, standIn } = await wishedAndReset();
  // The system shows each one the moment that it is due.
  phone.notifier.beforeCall = () => user.showDue();
  standIn.requests.length = 0;
  await Promise.all([
    checkInBackground(phone.sync),
    checkAlerts(phone.sync),
    updateAlerts(phone.sync),
  ]);
  await user.check();
  assert.equal(user.shown("wish").length, 1);
  assert.equal(standIn.requests.length, 4);
});

for (const [look, idOf] of [
  ["level 3", (skin) => levelIdsOf(skin)[2]],
  ["a chroma", (skin) => chromaIdsOf(skin)[1]],
]) {
  for (const hasCatalog of [true, false]) {
    test(`a wish from ${look}, ${hasCatalog ? "with" : "before"} the catalog, alerts for level 1`, async () => {
      const user = await AlertPhone.create();
      const { sync, standIn } = user.phone;
      const [id] = user.accountIds;
      const [skin] = skinsOf(standIn);
      const wish = { skinLevelId: idOf(skin), addedAt: 1 };
      if (hasCatalog) await setWished(sync, id, idOf(skin), true);
      else await sync.records.write(wishlistRecord(id), [wish]);
      standIn.pinOffers(id, [skin.id], 1);
      standIn.passReset();
      await user.check();
      assert.deepEqual(titles(user.shown("wish")), [
        `${skin.name} is in your store`,
      ]);
    });
  }
}

test("a keychain that throws is no sign-out, and is retried", async () => {
  const { user, phone } = await wishedAndReset();
  phone.secrets.isLocked = true;
  assert.equal(await user.check(), false);
  assert.equal((await readAccounts(phone.sync))[0].signedOutAt, null);
  phone.secrets.isLocked = false;
  await user.check();
  assert.deepEqual(user.shown("signIn"), []);
  assert.equal(user.shown("wish").length, 1);
});

test("a market that opens after today's check alerts within the rotation, and once", async () => {
  const user = await AlertPhone.create();
  const { standIn, sync } = user.phone;
  const [id] = user.accountIds;
  const [offer] = (await sync.records.read(storeRecord(id))).nightMarket.items;
  const open = standIn.intercept(
    STORE,
    changing((reply) => delete reply.BonusStore),
  );
  standIn.passReset();
  await user.check();
  await setWished(user.phone.sync, id, offer.skinLevelId, true);
  open();
  user.pass(6 * HOUR);
  await user.check();
  assert.match(user.shown("wish")[0].title, /is in your Night Market$/);
  assert.match(user.shown("wish")[0].body, /^1,065 VP \(−40%\) · 10 d 17 h/);

  // Riot moves its end.
  standIn.intercept(
    STORE,
    changing(({ BonusStore }) => {
      BonusStore.BonusStoreRemainingDurationInSeconds += 3 * 86_400;
    }),
  );
  standIn.passReset();
  await user.check();
  assert.equal(user.shown("wish").length, 1);
  assert.deepEqual(user.shown("market"), []);
});

test("a change of catalog language leaves the wishlist and its alerts alone", async () => {
  const { user, phone, skin, id } = await wishedAndReset();
  await user.check();
  const before = await phone.sync.records.read(wishlistRecord(id));
  await phone.sync.records.update(settingsRecord, (saved) => ({
    ...saved,
    language: "de-DE",
  }));
  await updateCatalog(phone.sync);
  await user.check();
  assert.deepEqual(await phone.sync.records.read(wishlistRecord(id)), before);
  const [entry] = await readWishlist(phone.sync, id);
  assert.equal(entry.skin.name, `${skin.name} (de-DE)`);
  assert.equal(user.shown("wish").length, 1);
});

test("a bundle's skin alerts, unless it is owned", async () => {
  const user = await AlertPhone.create();
  const { standIn, sync } = user.phone;
  const [id] = user.accountIds;
  const [{ items }] = (await sync.records.read(storeRecord(id))).bundles;
  standIn.intercept(
    /entitlements\/.+\//,
    json({
      ItemTypeID: ITEM_TYPES.skin,
      Entitlements: [{ TypeID: ITEM_TYPES.skin, ItemID: items[0].itemId }],
    }),
  );
  for (const { itemId } of items.slice(0, 2))
    await setWished(sync, id, itemId, true);
  await user.check();
  assert.deepEqual(
    user.shown("wish").map(({ link }) => link),
    [`/skin/${items[1].itemId}`],
  );
  assert.match(user.shown("wish")[0].title, /is in a featured bundle$/);
});

test("an ownership call that hangs does not hold the alert back", async () => {
  const { user, phone, standIn } = await wishedAndReset();
  standIn.intercept(/v1\/entitlements/, never);
  const check = user.check();
  await settle();
  phone.fireTimers();
  await check;
  assert.equal(user.shown("wish").length, 1);
});

test("a store that was read in part is not a finished check", async () => {
  const { user, standIn } = await wishedAndReset();
  standIn.intercept(
    STORE,
    changing(({ BonusStore }) => (BonusStore.BonusStoreOffers[0] = 7)),
    1,
  );
  assert.equal(await user.check(), false);
  assert.equal(user.shown("wish").length, 1);
  user.pass(15 * MINUTE);
  assert.equal(await user.check(), true);
  assert.equal(user.shown("wish").length, 1);
});

test("a rate limit holds across processes, and no run waits for it", async () => {
  const { user, standIn } = await wishedAndReset();
  const headers = { "retry-after": "120" };
  standIn.intercept(STORE, { status: 429, headers, body: "" }, 1);
  const start = standIn.now();
  await user.check();
  assert.equal(standIn.now(), start);
  standIn.requests.length = 0;
  user.pass(119 * SECOND);
  await user.check();
  assert.equal(standIn.requests.length, 0);
  user.pass(SECOND);
  assert.equal(await user.check(), true);
});

test("an account that hangs blocks no other, and the run still ends", async () => {
  const user = await AlertPhone.create(3);
  const { phone } = user;
  await user.wishForTomorrow(2);
  phone.standIn.passReset();
  phone.standIn.intercept(new RegExp(user.accountIds[0]), never);
  const run = checkInBackground(phone.sync);
  await settle();
  user.showDue();
  assert.equal(user.shown("wish").length, 1);
  phone.fireTimers();
  assert.equal(await run, false);
});

test("a run that is out of time stops, and the next starts with the accounts it left", async () => {
  const user = await AlertPhone.create(7);
  const { phone } = user;
  phone.standIn.passReset();
  const stop = phone.standIn.intercept(STORE, never);
  const run = checkInBackground(phone.sync);
  await settle();
  phone.fireTimers();
  await run;
  await settle();
  stop();
  phone.fireTimers();
  const left = (await readChecks(phone.sync))
    .filter(({ failure }) => !failure)
    .map(({ account }) => account.id);
  assert.deepEqual(left, user.accountIds.slice(5));

  phone.standIn.requests.length = 0;
  user.pass(2 * HOUR);
  assert.equal(await user.check(), true);
  const asked = phone.standIn.requests
    .filter(({ url }) => STORE.test(url.pathname))
    .map(({ url }) => url.pathname.split("/").at(-1));
  assert.deepEqual(asked.slice(0, 2), left);
});

test("a check costs three requests, one more before an alert, and none while fresh", async () => {
  const user = await AlertPhone.create(2);
  const { standIn } = user.phone;
  await user.wishForTomorrow();
  standIn.passReset();
  standIn.requests.length = 0;
  await user.check();
  assert.equal(standIn.requests.length, 2 * 3 + 1);
  user.pass(5 * HOUR);
  await user.check();
  assert.equal(standIn.requests.length, 2 * 3 + 1);
});
