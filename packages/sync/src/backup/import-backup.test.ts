import assert from "node:assert/strict";
import { readFileSync } from "node:fs";
import { test } from "node:test";

import { isFailure } from "@companion/core/failure";
import { NO_STREAK } from "@companion/core/streak/streak";
import { DAY } from "@companion/core/time";

import {
  accountsRecord,
  changeAccount,
  readAccounts,
} from "../accounts/accounts";
import { removeAccount } from "../accounts/remove-account";
import { alertSettingsRecord } from "../alerts/records";
import { TestPhone } from "../demo/test-phone";
import { liveActivityRecord } from "../glance/records";
import { readMatch } from "../match/saved-match";
import { matchRows } from "../matches/records";
import { settingsRecord } from "../settings";
import { marketsRecord, storeHistory, storeRecord } from "../store/records";
import { refreshStore } from "../store/refresh-store";
import { streakRecord } from "../streak/records";
import { setWished, wishlistRecord } from "../wishlist/wishlist";
import { describeImport } from "./describe-import";
import { importBackup } from "./import-backup";
import { backupText, fileOf, phoneWithHistory } from "./samples";

const load = (phone, text) =>
  importBackup(phone.sync, fileOf(text), { isDemo: false });
const newPhone = () => TestPhone.create({ skinCount: 40 });
const streakOf = (first, last) => ({
  ...NO_STREAK,
  count: last - first + 1,
  best: last - first + 1,
  lastResetCounted: (last - 1) * DAY,
  opened: [[first, last]],
});

test("a new phone gets back everything that the old one exported", async () => {
  const old = await phoneWithHistory({ days: 70, matches: 6 });
  await changeAccount(old.sync, old.standIn.player(0).puuid, {
    gameName: 'Ünï "서울" 🎯\n',
  });
  const text = await backupText(await old.restart());
  const phone = await newPhone();
  const imported = await load(phone, text);

  assert.equal(await backupText(await phone.restart()), text);
  for (const account of await readAccounts(old.sync)) {
    for (const series of [storeHistory, matchRows]) {
      assert.deepEqual(
        await series.readAll(phone.sync.records, account.id),
        await series.readAll(old.sync.records, account.id),
      );
    }
    for (const { id } of await matchRows.readAll(old.sync.records, account.id))
      assert.deepEqual(
        await readMatch(phone.sync, account.id, id),
        await readMatch(old.sync, account.id, id),
      );
  }
  assert.equal(
    describeImport(imported),
    "Backup imported: 2 accounts, 142 stores, 12 matches. Sign in to each new account to refresh it.",
  );
  assert.match(text, /^[\n -~]+$/);
});

test("a backup of the first format still imports", async () => {
  const phone = await newPhone();
  const file = readFileSync(new URL("format-1.jsonl", import.meta.url));
  const { account, stores, match, matchRows, wishlist } = await load(
    phone,
    file,
  );
  assert.deepEqual(
    [account, stores, match, matchRows, wishlist],
    [1, 4, 1, 1, 1],
  );
});

test("a backup holds no secret, and is made with the keychain locked", async () => {
  const phone = await phoneWithHistory();
  phone.secrets.isLocked = true;
  const text = await backupText(await phone.restart());
  const secrets = [...phone.secrets.values.values()].flatMap(
    (value) => value.match(/[\w.-]{40,}/g) ?? [],
  );
  assert.ok(secrets.length > 0);
  for (const secret of secrets) assert.ok(!text.includes(secret));
});

test("importing twice, or on the phone that exported, writes nothing", async () => {
  const old = await phoneWithHistory({ days: 40 });
  await old.sync.records.write(streakRecord, streakOf(20_000, 20_001));
  const text = await backupText(await old.restart());
  const phone = await newPhone();
  await load(phone, text);
  for (const target of [phone, old]) {
    await target.restart();
    target.storage.beforeWrite = (key) => {
      // An account with no ranked match gets its empty index on first read.
      if (!key.endsWith("/index")) assert.fail(key);
    };
    assert.equal(
      describeImport(await load(target, text)),
      "This phone already has everything in that backup.",
    );
  }
});

test("an imported account asks for a sign-in, and one that is here stays signed in and active", async () => {
  const text = await backupText((await phoneWithHistory()).sync);
  const phone = await newPhone();
  const [other, here] = phone.standIn.players;
  await phone.signIn(here);
  await load(phone, text);

  const { activeId } = await phone.sync.records.read(accountsRecord);
  assert.equal(activeId, here.puuid);
  assert.equal((await refreshStore(phone.sync, here.puuid)).offers.length, 4);
  await assert.rejects(refreshStore(phone.sync, other.puuid), (error) =>
    isFailure(error, "signed-out"),
  );
  await phone.signIn(other);
  const history = await storeHistory.readAll(phone.sync.records, other.puuid);
  assert.equal(history.length, 4);
});

test("today's offers learn when the imported history last saw them", async () => {
  const old = await phoneWithHistory({ days: 60, matches: 0 });
  const phone = await newPhone();
  const id = await phone.signIn();
  assert.deepEqual((await refreshStore(phone.sync, id)).seenBefore, {});
  await load(phone, await backupText(old.sync));

  const { seenBefore } = await old.sync.records.read(storeRecord(id));
  assert.ok(Object.keys(seenBefore).length > 0);
  const saved = await (await phone.restart()).records.read(storeRecord(id));
  assert.deepEqual(saved.seenBefore, seenBefore);
});

test("an import adds to wishes, markets, the streak and settings, and undoes no choice", async () => {
  const old = await phoneWithHistory({ accounts: 1 });
  await old.sync.records.write(streakRecord, streakOf(20_000, 20_004));
  await old.sync.records.write(settingsRecord, {
    language: "de-DE",
    hideMarketCards: true,
  });
  await old.sync.records.write(liveActivityRecord, false);
  const alerts = await old.sync.records.update(
    alertSettingsRecord,
    (saved) => ({ ...saved, market: false, dailyMinute: 540 }),
  );
  const phone = await newPhone();
  const { records } = phone.sync;
  const id = await phone.signIn();
  await refreshStore(phone.sync, id);
  const [market] = await records.read(marketsRecord(id));
  await setWished(phone.sync, id, "wished-here", true);
  await records.write(streakRecord, streakOf(20_005, 20_005));
  await records.update(settingsRecord, (saved) => ({
    ...saved,
    language: "ja-JP",
  }));
  await load(phone, await backupText(old.sync));

  assert.equal((await records.read(wishlistRecord(id))).length, 2);
  assert.deepEqual(await records.read(marketsRecord(id)), [market]);
  assert.equal((await records.read(streakRecord)).count, 6);
  assert.deepEqual(await records.read(alertSettingsRecord), alerts);
  assert.equal(await records.read(liveActivityRecord), false);
  assert.deepEqual(await records.read(settingsRecord), {
    language: "ja-JP",
    hideMarketCards: true,
  });
});

test("a removed account comes back from a backup, even if its removal was cut off", async () => {
  const phone = await phoneWithHistory();
  const text = await backupText(await phone.restart());
  phone.secrets.isLocked = true;
  await assert.rejects(
    removeAccount(phone.sync, phone.standIn.player(1).puuid),
  );
  phone.secrets.isLocked = false;
  await load(phone, text);
  assert.equal(await backupText(await phone.restart()), text);
});

test("a kill at any write of an import loses nothing, and a second import finishes it", async () => {
  const old = await phoneWithHistory({ days: 40, matches: 3 });
  await old.sync.records.write(streakRecord, streakOf(20_000, 20_004));
  const text = await backupText(await old.restart());
  const phone = await newPhone();
  const id = await phone.signIn();
  phone.standIn.passReset();
  const { resetsAt } = await refreshStore(phone.sync, id);
  await setWished(phone.sync, id, "wished-here", true);
  const before = new Map(phone.storage.values);

  let writes = 0;
  phone.storage.beforeWrite = () => void writes++;
  await load(phone, text);
  const finished = new Map(phone.storage.values);
  assert.ok(writes > 20);

  for (let survived = 0; survived < writes; survived++) {
    phone.storage.values.clear();
    before.forEach((value, key) => phone.storage.values.set(key, value));
    let left = survived;
    await phone.restart();
    phone.storage.beforeWrite = () => assert.ok(left-- > 0, "killed");
    await assert.rejects(load(phone, text), (error) =>
      isFailure(error, "storage"),
    );

    phone.storage.beforeWrite = () => {};
    const { records } = await phone.restart();
    const [newest] = await storeHistory.readAll(records, id);
    assert.equal(newest.resetsAt, resetsAt);
    const [wish] = await records.read(wishlistRecord(id));
    assert.equal(wish.skinLevelId, "wished-here");
    assert.equal((await readAccounts(phone.sync))[0].signedOutAt, null);
    await load(phone, text);
    assert.deepEqual(phone.storage.values, finished);
  }
});
