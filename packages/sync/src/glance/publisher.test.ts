import assert from "node:assert/strict";
import { test } from "node:test";
import { setImmediate as settle } from "node:timers/promises";

import * as v from "valibot";

import { EMPTY_GLANCE, GlanceSchema } from "@companion/core/glance/glance";
import { HOUR } from "@companion/core/time";

import { removeAccount } from "../accounts/remove-account";
import { updateCatalog } from "../catalog/update-catalog";
import { TestPhone } from "../demo/test-phone";
import { revealCard } from "../market/face-down";
import { refreshRank } from "../matches/rank";
import { settingsRecord } from "../settings";
import { storeRecord, walletRecord } from "../store/records";
import { refreshStore } from "../store/refresh-store";
import { recordOpen } from "../streak/record-open";
import { GlancePublisher } from "./publisher";

async function publishingPhone({ clockError = 0, surfaces = [] } = {}) {
  const phone = await TestPhone.create();
  phone.clockError = clockError;
  const { sync } = phone;
  const id = await phone.signIn();
  await updateCatalog(sync);
  await refreshStore(sync, id);
  const shown = [];
  const publisher = new GlancePublisher(sync, [
    ...surfaces,
    async (showing) => void shown.push(showing),
  ]);
  const latest = async () => (await settle(), shown.at(-1).glance);
  const store = await sync.records.read(storeRecord(id));
  return { phone, sync, id, store, shown, publisher, latest };
}

test("publishing makes no request, and the payload is small and holds no secret or id", async () => {
  const { phone, sync, id, publisher, latest } = await publishingPhone();
  await refreshRank(sync, id);
  await recordOpen(sync);
  const requests = phone.standIn.requests.length;
  await publisher.publish();
  assert.equal(phone.standIn.requests.length, requests);

  const glance = v.parse(GlanceSchema, await latest());
  assert.deepEqual(Object.keys(glance), Object.keys(GlanceSchema.entries));
  const text = JSON.stringify(glance);
  assert.ok(text.length < 2048);
  assert.doesNotMatch(text, /[\w-]{24}/);
  assert.ok(!text.includes(phone.standIn.player(0).gameName));
});

test("a refresh, a new rank and a counted open each publish by themselves", async () => {
  const { phone, sync, id, store, latest } = await publishingPhone();
  phone.standIn.passReset();
  await refreshStore(sync, id);
  assert.equal((await latest()).store.resetsAt, store.resetsAt + 24 * HOUR);
  await refreshRank(sync, id);
  assert.match((await latest()).rank.detail, /^\d+ RR$/);
  await recordOpen(sync);
  assert.equal((await latest()).streak.days, "1 day");
});

test("a record that no surface shows publishes nothing", async () => {
  const { sync, id, shown } = await publishingPhone();
  await sync.records.write(walletRecord(id), { vp: 1, fetchedAt: 0 });
  await settle();
  assert.equal(shown.length, 0);
});

test("a wrong phone clock does not move the countdown", async () => {
  const { phone, store, shown, publisher } = await publishingPhone({
    clockError: -3 * HOUR,
  });
  await publisher.publish();
  const [{ glance, now }] = shown;
  assert.equal(
    glance.store.resetsAt - now,
    store.resetsAt - phone.standIn.now(),
  );
});

test("face-down cards are not named until they are turned over", async () => {
  const { sync, id, store, latest } = await publishingPhone();
  const { skinLevelId } = store.nightMarket.items.find(
    (card) => !card.isFlipped,
  );
  const isNamed = async () =>
    (await latest()).market.deals.some(
      ({ name }) => name === store.items[skinLevelId].name,
    );
  await sync.records.update(settingsRecord, (saved) => ({
    ...saved,
    hideMarketCards: true,
  }));
  assert.equal(await isNamed(), false);
  await revealCard(sync, id, skinLevelId);
  assert.equal(await isNamed(), true);
});

test("a surface that throws stops no other, and publishing resolves", async () => {
  const broken = () => {
    throw new Error("Not supported.");
  };
  const { publisher, latest } = await publishingPhone({ surfaces: [broken] });
  await publisher.publish();
  assert.equal((await latest()).store.offers.length, 4);
});

test("an account removed during a slow publish is cleared after it", async () => {
  let finish;
  const gate = new Promise((resolve) => (finish = resolve));
  const slowlyShown = [];
  const slow = async ({ glance }) => {
    if (glance.store) await gate;
    slowlyShown.push(glance);
  };
  const { sync, id, publisher } = await publishingPhone({ surfaces: [slow] });
  void publisher.publish();
  await settle();
  await removeAccount(sync, id);
  await settle();
  finish();
  await settle();
  assert.equal(slowlyShown.length, 2);
  assert.deepEqual(slowlyShown[1], EMPTY_GLANCE);
});
