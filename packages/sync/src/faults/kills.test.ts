// A refresh, a match sync, a removal, an import and an alert check have theirs beside them.
import assert from "node:assert/strict";
import { test } from "node:test";

import { DAY } from "@companion/core/time";

import { readAccounts } from "../accounts/accounts";
import { finishRemovals } from "../accounts/remove-account";
import { JOBS } from "../demo/every-job";
import { TestPhone } from "../demo/test-phone";
import { unreadableKeys } from "../formats/kinds";
import { settingsRecord } from "../settings";
import { wishlistRecord } from "../wishlist/wishlist";

/** Runs `act` once for each of its writes, dying there, and `check` at the next launch. */
async function killAtEachWrite(phone, act, check) {
  const restore = phone.checkpoint();
  const hook = (beforeWrite) =>
    [phone.storage, phone.files, phone.secrets].forEach((device) =>
      Object.assign(device, { beforeWrite }),
    );
  for (let writes = 0; ; writes++) {
    const sync = await restore();
    let left = writes;
    hook(() => assert.ok(left-- > 0, "killed"));
    await act(sync).catch((error) => assert.ok(left < 0, error));
    hook(() => {});
    await finishRemovals(await phone.restart());
    await check(phone.sync);
    if (left >= 0) return writes;
  }
}

for (const way of ["signIn", "signInWithBrowser"]) {
  test(`a kill at any write of ${way} leaves a working account, or no secret`, async () => {
    const phone = await TestPhone.create({ skinCount: 40 });
    const writes = await killAtEachWrite(
      phone,
      () => phone[way](),
      async (sync) => {
        const [account] = await readAccounts(sync);
        if (!account) return assert.deepEqual([...phone.secrets.values], []);
        assert.equal((await JOBS.store(sync, account.id)).offers.length, 4);
      },
    );
    assert.ok(writes >= 3);
  });

  test(`a kill at any write of a renewal after ${way} signs no one out`, async () => {
    const phone = await TestPhone.create({ skinCount: 40 });
    const id = await phone[way]();
    phone.standIn.advance(DAY);
    const writes = await killAtEachWrite(
      phone,
      (sync) => JOBS.wallet(sync, id),
      async (sync) => {
        assert.equal((await JOBS.store(sync, id)).offers.length, 4);
        assert.deepEqual(unreadableKeys(phone.storage.values), []);
      },
    );
    assert.ok(writes >= 8);
  });
}

test("a kill at any write of a sign-in keeps the records of an account that the list has lost", async () => {
  const phone = await TestPhone.create({ skinCount: 40 });
  const ref = wishlistRecord(phone.standIn.player(0).puuid);
  const wishes = await phone.sync.records.write(ref, [
    { skinLevelId: "a", addedAt: 1 },
  ]);
  await killAtEachWrite(
    phone,
    () => phone.signIn(),
    async ({ records }) => assert.deepEqual(await records.read(ref), wishes),
  );
});

test("a kill at any write of a catalog update leaves one whole catalog, and the next update ends it", async () => {
  const phone = await TestPhone.create({ skinCount: 20 });
  await JOBS.catalog(phone.sync);
  const fileCount = phone.files.values.size;
  const { weapons } = await phone.sync.catalog.part("game");
  const parts = [
    "skins",
    "aliases",
    "extras",
    "game",
    "progress",
    ...Object.keys(weapons).map((id) => `looks-${id}`),
  ];
  await phone.sync.records.update(settingsRecord, (saved) => ({
    ...saved,
    language: "de-DE",
  }));
  const writes = await killAtEachWrite(phone, JOBS.catalog, async (sync) => {
    for (const part of parts) assert.ok(await sync.catalog.part(part), part);
    await JOBS.catalog(sync);
    const current = [...phone.files.values.keys()].filter((name) =>
      name.includes("de-DE"),
    );
    assert.equal(current.length, fileCount);
  });
  assert.ok(writes > 2 * fileCount);
});

test("a kill while a damaged record is set aside keeps its text", async () => {
  const phone = await TestPhone.create();
  phone.storage.values.set(settingsRecord.key, "{damaged");
  const change = ({ records }) =>
    records.update(settingsRecord, (saved) => ({ ...saved }));
  const writes = await killAtEachWrite(phone, change, async (sync) => {
    await change(sync);
    assert.ok([...phone.storage.values.values()].includes("{damaged"));
  });
  assert.equal(writes, 3);
});
