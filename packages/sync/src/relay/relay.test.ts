import assert from "node:assert/strict";
import { after, test } from "node:test";

import { openStandInRelay } from "@companion/api/stand-in";
import { Client } from "@companion/api/testing/client";
import { DAY } from "@companion/core/time";

import { removeAccount } from "../accounts/remove-account";
import { updateCatalog } from "../catalog/update-catalog";
import { DEMO_FRIEND_CODE, withDemoFriend } from "../demo/demo-friend";
import { TEST_START, TestPhone } from "../demo/test-phone";
import { refreshStore } from "../store/refresh-store";
import { streakRecord } from "../streak/records";
import { refreshFeatures, sendFeedback, vote } from "./feedback";
import { createCode, joinPair, refreshFriends, removePair } from "./friends";
import { deleteRelayData } from "./identity";
import { saveProfile } from "./profile";
import { publishStore } from "./publish";
import {
  draftRecord,
  featuresRecord,
  friendsRecord,
  relayRecord,
} from "./records";
import { Relay } from "./relay";
import { isForgotten } from "./request";

const server = await openStandInRelay({ clock: () => TEST_START + 9 * DAY });
after(() => server.close());

const reply =
  (status, text = "") =>
  async () =>
    new Response(text, { status });
const FAULTS = {
  "a 500": reply(500),
  "a 429": reply(429),
  "a Wi-Fi portal": reply(200, "<html>Log in</html>"),
  "no connection": () => Promise.reject(new TypeError("failed")),
};

/** A signed-in phone. `fault` answers in the relay's place, and may call `usual`. */
async function install(name, player = 0) {
  const phone = await TestPhone.create({ skinCount: 200 });
  const app = {
    phone,
    calls: [],
    fault: null,
    accountId: await phone.signIn(phone.standIn.player(player)),
    fetch(url, options) {
      app.calls.push({ url, ...options });
      const usual = () => server.fetch(url, options);
      return app.fault ? app.fault(usual) : usual();
    },
    async restart() {
      app.relay = new Relay(
        await phone.restart(),
        "http://relay.test/",
        app.fetch,
      );
    },
    read: (record) => phone.sync.records.read(record),
    refreshStore: () => refreshStore(phone.sync, app.accountId),
    share: (sharedAccountId) =>
      saveProfile(app.relay, { displayName: name, sharedAccountId }),
    async friends() {
      await refreshFriends(app.relay);
      return app.read(friendsRecord);
    },
    async newCode() {
      await createCode(app.relay);
      return (await app.read(relayRecord)).code.code;
    },
  };
  await app.restart();
  app.store = await app.refreshStore();
  if (name) await app.share(app.accountId).then(() => publishStore(app.relay));
  return app;
}

async function pair() {
  const [ana, ben] = [await install("Ana"), await install("Ben", 1)];
  await joinPair(ben.relay, await ana.newCode());
  return { ana, ben, seen: async () => (await ben.friends())[0].store };
}

test("nothing is sent before the player uses the relay", async () => {
  const app = await install();
  await publishStore(app.relay);
  await refreshFeatures(app.relay);
  await deleteRelayData(app.relay);
  assert.deepEqual(app.calls, []);
});

test("acceptance check 12: the friend appears with their store and streak", async () => {
  const { ana, ben, seen } = await pair();
  await ana.phone.sync.records.update(streakRecord, (s) => ({
    ...s,
    count: 6,
  }));
  await publishStore(ana.relay);
  assert.deepEqual(await seen(), {
    date: "2027-01-06",
    offers: ana.store.offers,
    streakCount: 6,
  });
  assert.deepEqual((await ana.friends())[0].store.offers, ben.store.offers);
  assert.equal((await ana.read(relayRecord)).code, null);
});

test("no Riot id, name or token goes to the relay, and its token stays in the keychain", async () => {
  const { ana } = await pair();
  const sent = JSON.stringify(ana.calls);
  assert.doesNotMatch(sent, RegExp(`${ana.accountId}|Demo Main|eyJ`));
  const { token } = JSON.parse(
    ana.phone.secrets.values.get("relay-identity"),
  ).data;
  assert.ok(sent.includes(token));
  assert.ok(![...ana.phone.storage.values.values()].join().includes(token));
});

for (const [name, fault] of Object.entries(FAULTS))
  test(`after ${name} the newest store is resent on the next open, and nothing is lost`, async () => {
    const { ana, ben, seen } = await pair();
    const [list, code] = [await ana.friends(), await ben.newCode()];
    ana.fault = fault;
    for (let day = 0; day < 2; day++) {
      ana.phone.standIn.passReset();
      ana.store = await ana.refreshStore();
      await assert.rejects(publishStore(ana.relay), { name: "Failure" });
    }
    await ana.phone.sync.records.write(draftRecord, "Typed");
    await assert.rejects(sendFeedback(ana.relay, "Typed", "1.0.0"));
    await assert.rejects(joinPair(ana.relay, code));
    await assert.rejects(refreshFriends(ana.relay));
    await assert.rejects(deleteRelayData(ana.relay));

    Object.assign(ana, { fault: null, calls: [] });
    await ana.restart();
    assert.deepEqual(await ana.read(friendsRecord), list);
    assert.equal(await ana.read(draftRecord), "Typed");
    await publishStore(ana.relay);
    await publishStore(ana.relay);
    assert.equal(ana.calls.length, 1);
    assert.deepEqual((await seen()).offers, ana.store.offers);
  });

test("a call is given up after 10 s, and the last list stays", async () => {
  const { ben } = await pair();
  const timers = [];
  ben.phone.sync.network.startTimer = (ms, onTime) => {
    timers.push(ms);
    setImmediate(onTime);
    return () => {};
  };
  ben.fault = () => new Promise(() => {});
  await assert.rejects(refreshFriends(ben.relay), { kind: "timeout" });
  assert.deepEqual(timers, [10_000]);
  assert.equal((await ben.read(friendsRecord)).length, 1);
});

test("a bad code is “code not found”", async () => {
  const ana = await install("Ana");
  for (const code of ["AAAA-AAAA", "oops"])
    await assert.rejects(joinPair(ana.relay, code), /Code not found/);
});

test("removing the shared account withdraws its store, even when done offline", async () => {
  const { ana, seen } = await pair();
  ana.fault = FAULTS["no connection"];
  await removeAccount(ana.phone.sync, ana.accountId);
  await assert.rejects(publishStore(ana.relay));
  ana.fault = null;
  await ana.restart();
  await ana.phone.signIn();
  await ana.refreshStore();
  await publishStore(ana.relay);
  assert.equal(await seen(), null);
});

test("a call whose reply was lost is still put right", async () => {
  const { ana, seen } = await pair();
  const change = async (accountId, losesReply) => {
    await ana.share(accountId);
    ana.fault = losesReply && ((usual) => usual().then(FAULTS["a 500"]));
    await publishStore(ana.relay).catch(() => {});
    return (await seen()) !== null;
  };
  assert.equal(await change(null, true), false);
  assert.equal(await change(ana.accountId), true);
  assert.equal(await change(null), false);
  assert.equal(await change(ana.accountId, true), true);
  assert.equal(await change(null), false);
});

test("a switch to an account with an older store shows that one", async () => {
  const { ana, ben, seen } = await pair();
  const otherId = await ana.phone.signIn(ana.phone.standIn.player(1));
  await refreshStore(ana.phone.sync, otherId);
  ana.phone.standIn.passReset();
  await ana.refreshStore();
  await publishStore(ana.relay);
  await ana.share(otherId);
  await publishStore(ana.relay);
  assert.deepEqual((await seen()).offers, ben.store.offers);
});

test("a slow list does not bring back a friend who was removed meanwhile", async () => {
  const { ben } = await pair();
  const [{ friendId }] = await ben.friends();
  ben.fault = async (usual) => {
    const stale = await usual();
    ben.fault = null;
    await removePair(ben.relay, friendId);
    return stale;
  };
  assert.deepEqual(await ben.friends(), []);
});

test("two first votes at once make one identity, and both count", async () => {
  const app = await install();
  await Promise.all(
    ["tablet", "wear-os"].map((id) => vote(app.relay, id, true)),
  );
  assert.equal(
    app.calls.filter(({ url }) => url.endsWith("/identity")).length,
    1,
  );
  const voted = (await app.read(featuresRecord)).filter((one) => one.voted);
  assert.deepEqual(
    voted.map(({ id }) => id),
    ["tablet", "wear-os"],
  );
});

test("a locked keychain never costs the identity", async () => {
  const { ben } = await pair();
  ben.phone.secrets.isLocked = true;
  await assert.rejects(refreshFriends(ben.relay), { kind: "keychain" });
  ben.phone.secrets.isLocked = false;
  assert.equal((await ben.friends()).length, 1);
});

test("after a reinstall the friends are back, and the earlier store is withdrawn", async () => {
  const { ana, seen } = await pair();
  ana.phone.storage.values.clear();
  await ana.restart();
  await ana.share(null);
  await publishStore(ana.relay);
  assert.equal(await seen(), null);
  assert.equal((await ana.friends()).length, 1);
});

test("a phone restored from a backup gets a new identity, with its name and store", async () => {
  const [ana, ben] = [await install("Ana"), await install("Ben", 1)];
  ana.phone.secrets.values.delete("relay-identity");
  const code = await ana.newCode();
  await publishStore(ana.relay);
  const { displayName, store } = await joinPair(ben.relay, code);
  assert.deepEqual([displayName, store.offers], ["Ana", ana.store.offers]);
});

test("deleting my data ends the pair and all contact, also once the relay has forgotten me", async () => {
  const { ana, ben } = await pair();
  const elsewhere = new Client((path, options) =>
    server.fetch(`http://relay.test${path}`, options),
  );
  Object.assign(
    elsewhere,
    JSON.parse(ben.phone.secrets.values.get("relay-identity")).data,
  );
  await deleteRelayData(ana.relay);
  assert.deepEqual(await ben.friends(), []);
  await elsewhere.ok("DELETE /me");
  await assert.rejects(refreshFriends(ben.relay), isForgotten);
  await deleteRelayData(ben.relay);

  for (const app of [ana, ben]) {
    app.calls = [];
    await publishStore(app.relay);
    assert.deepEqual(app.calls, []);
    assert.equal(app.phone.secrets.values.has("relay-identity"), false);
  }
});

test("the demo's friend pairs, has today's store, and never reaches the relay", async () => {
  const app = await install();
  const { sync, standIn } = app.phone;
  await updateCatalog(sync);
  app.relay = new Relay(
    sync,
    app.relay.url,
    withDemoFriend(app.fetch, sync, standIn),
    true,
  );
  const { friendId } = await joinPair(
    app.relay,
    DEMO_FRIEND_CODE.toLowerCase(),
  );
  standIn.passReset();
  const [{ store }] = await app.friends();
  assert.deepEqual([store.date, store.offers.length], ["2027-01-07", 4]);
  await removePair(app.relay, friendId);
  assert.deepEqual(await app.friends(), []);
  assert.ok(!app.calls.some(({ url }) => url.includes("/pairs")));
  assert.equal(JSON.parse(app.calls[0].body).isDemo, true);
});
