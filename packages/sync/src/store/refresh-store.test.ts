import assert from "node:assert/strict";
import { test } from "node:test";

import { DAY, HOUR } from "@companion/core/time";
import { json, riotError } from "@companion/stand-in/http";
import { mutateJson } from "@companion/stand-in/mutate";

import { readAccount } from "../accounts/accounts";
import { updateCatalog } from "../catalog/update-catalog";
import { seedStores } from "../demo/seed-stores";
import { TestPhone } from "../demo/test-phone";
import { readLaunchRecords } from "../launch";
import { marketsRecord, storeHistory, storeRecord } from "./records";
import { refreshStore } from "./refresh-store";

async function signedIn() {
  const phone = await TestPhone.create();
  const id = await phone.signIn();
  return {
    phone,
    id,
    standIn: phone.standIn,
    refresh: (force = true) => refreshStore(phone.sync, id, { force }),
    saved: () => phone.sync.records.read(storeRecord(id)),
    history: () => storeHistory.readAll(phone.sync.records, id),
  };
}

const changing = (change) => async (_, usual) => {
  const wire = JSON.parse((await usual()).body);
  change(wire);
  return json(wire);
};

test("a launch in the same rotation makes no request and reads no catalog or history", async () => {
  const { phone, id, standIn, refresh } = await signedIn();
  await seedStores(phone.sync, standIn, standIn.player(0), 400);
  await updateCatalog(phone.sync);
  await refresh();
  standIn.advance(2 * HOUR);
  standIn.requests.length = phone.files.bytesRead = phone.storage.bytesRead = 0;

  assert.equal(await readLaunchRecords(await phone.restart()), id);
  const store = await refresh(false);
  assert.ok(
    store.offers.every(({ skinLevelId }) => store.items[skinLevelId].tier),
  );
  assert.deepEqual([standIn.requests.length, phone.files.bytesRead], [0, 0]);
  assert.ok(phone.storage.bytesRead < 10_000);
});

test("there is one snapshot per rotation, and a later fetch updates it", async () => {
  const { id, standIn, refresh, history } = await signedIn();
  await refresh();
  standIn.advance(HOUR);
  standIn.pinOffers(id, ["changed"]);
  await refresh();
  assert.deepEqual(
    (await history()).map(({ offers }) => offers[0].skinLevelId),
    ["changed"],
  );
  standIn.passReset();
  standIn.pinOffers(id, ["changed"]);
  const store = await refresh(false);
  assert.equal((await history()).length, 2);
  assert.deepEqual(store.seenBefore.changed, {
    count: 1,
    lastResetsAt: store.resetsAt - DAY,
    lastCostVP: 1775,
  });
});

test("a wrong phone clock does not move the countdown, even after a restart", async () => {
  const { phone, refresh } = await signedIn();
  phone.clockError = -3 * DAY - 5 * HOUR;
  const { resetsAt } = await refresh();
  assert.equal(resetsAt - (await phone.restart()).now(), 14 * HOUR);
});

test("a reply that is read late, after the app was suspended, does not set the clock back", async () => {
  const { phone, standIn, refresh } = await signedIn();
  standIn.intercept(/storefront/, async (_, usual) => {
    const headers = { date: new Date(standIn.now()).toUTCString() };
    const answer = await usual();
    standIn.advance(2 * HOUR);
    return { ...answer, headers };
  });
  const { resetsAt } = await refresh();
  assert.equal(resetsAt - phone.sync.now(), 12 * HOUR);
});

test("maintenance, a moved endpoint or an unreadable reply keeps the account and its cache", async () => {
  const cases = [
    [{ status: 503, body: "" }, /maintenance/],
    [riotError(403, "SCHEDULED_DOWNTIME"), /maintenance/],
    [riotError(404, "RESOURCE_NOT_FOUND"), /the app may need an update/],
    [{ status: 405, body: "Method Not Allowed" }, /the app may need an update/],
    [
      { status: 200, body: "<html>" },
      /store reply could not be read: it is not JSON/,
    ],
  ];
  const { phone, id, standIn, refresh } = await signedIn();
  await refresh();
  const before = new Map(phone.storage.values);
  for (const [answer, message] of cases) {
    standIn.intercept(/storefront/, answer, 1);
    await assert.rejects(refresh(), message);
    assert.deepEqual(phone.storage.values, before);
  }
  assert.equal((await readAccount(phone.sync, id)).signedOutAt, null);
});

test("a market that opens after today's snapshot shows on the next refresh, and is kept once", async () => {
  const { phone, id, standIn, refresh } = await signedIn();
  standIn.intercept(
    /storefront/,
    changing((wire) => delete wire.BonusStore),
    1,
  );
  assert.equal((await refresh()).nightMarket, null);
  standIn.advance(6 * HOUR);
  assert.equal((await refresh(false)).nightMarket.items.length, 6);
  standIn.passReset();
  await refresh(false);
  assert.equal((await phone.sync.records.read(marketsRecord(id))).length, 1);
});

test("a damaged reply never takes away an offer that was saved", async () => {
  const { standIn, refresh, saved, history } = await signedIn();
  const good = await refresh();
  standIn.intercept(
    /storefront/,
    changing((wire) => {
      wire.BonusStore = 5;
      wire.FeaturedBundle.Bundles[0].Items = null;
      wire.AccessoryStore.AccessoryStoreOffers[3] = {};
      wire.SkinsPanelLayout.SingleItemStoreOffers[3].Cost = {};
    }),
  );
  await refresh();
  assert.deepEqual({ ...(await saved()), unread: [] }, good);
  assert.deepEqual((await history())[0].offers, good.offers);
});

test("an empty store never replaces the offers that were saved for its rotation", async () => {
  const { standIn, refresh, history } = await signedIn();
  const { offers } = await refresh();
  standIn.intercept(
    /storefront/,
    changing((wire) => (wire.SkinsPanelLayout.SingleItemStoreOffers = [])),
  );
  assert.deepEqual((await refresh()).offers, offers);
  assert.deepEqual((await history())[0].offers, offers);
  standIn.passReset();
  assert.deepEqual((await refresh()).offers, []);
});

test("whatever a reply is mutated into, what was saved reopens", async () => {
  const { phone, standIn, refresh, saved } = await signedIn();
  await refresh();
  for (let seed = 0; seed < 150; seed++) {
    standIn.intercept(
      /storefront/,
      async (_, usual) => ({
        status: 200,
        body: mutateJson((await usual()).body, seed),
      }),
      1,
    );
    await refresh().catch((error) =>
      assert.equal(error.kind, "unreadable", `seed ${seed}`),
    );
    await phone.restart();
    assert.ok(await saved(), `seed ${seed}`);
  }
  assert.deepEqual(
    [...phone.storage.values.keys()].filter((key) =>
      key.includes("unreadable"),
    ),
    [],
  );
});

test("a kill at any write of a refresh loses nothing", async () => {
  for (let survived = 0, isKilled = true; isKilled; survived++) {
    const { phone, standIn, refresh, history, saved } = await signedIn();
    standIn.advance(25 * DAY);
    await refresh();
    // Into a new month and a new market, so that every kind of write is made.
    standIn.advance(19 * DAY);
    let writes = 0;
    phone.storage.beforeWrite = phone.secrets.beforeWrite = () =>
      assert.ok(writes++ < survived);
    isKilled = await refresh().then(
      () => false,
      () => true,
    );

    phone.storage.beforeWrite = phone.secrets.beforeWrite = () => {};
    await phone.restart();
    assert.equal((await saved()).offers.length, 4);
    assert.equal((await refresh(false)).nightMarket.items.length, 6);
    assert.equal((await history()).length, 2);
    if (!isKilled) assert.ok(survived >= 10);
  }
});
