import assert from "node:assert/strict";
import { test } from "node:test";

import { phoneWithHistory } from "../backup/samples";
import { refreshStore } from "../store/refresh-store";
import { accountsRecord, readAccounts } from "./accounts";
import { finishRemovals, removeAccount } from "./remove-account";

const everything = ({ storage, secrets }) =>
  [...storage.values, ...secrets.values].filter(
    ([key]) => key !== accountsRecord.key,
  );
const without = (entries, id) => entries.filter(([key]) => !key.includes(id));

test("removing an account deletes its secrets and records, and nothing of another's", async () => {
  const phone = await phoneWithHistory({ accounts: 3 });
  const [first, second, active] = await readAccounts(phone.sync);
  const before = everything(phone);
  assert.ok(before.length - without(before, active.id).length > 10);

  await removeAccount(phone.sync, active.id);

  assert.deepEqual(everything(phone), without(before, active.id));
  assert.deepEqual(await (await phone.restart()).records.read(accountsRecord), {
    list: [first, second],
    activeId: first.id,
    removing: [],
  });
});

test("removing another account leaves the active one active", async () => {
  const phone = await phoneWithHistory({ accounts: 3, matches: 0 });
  const [first, , active] = await readAccounts(phone.sync);
  await removeAccount(phone.sync, first.id);
  const { activeId } = await phone.sync.records.read(accountsRecord);
  assert.equal(activeId, active.id);
});

test("a reply that arrives after the removal saves nothing", async () => {
  const phone = await phoneWithHistory({ matches: 0 });
  const { puuid } = phone.standIn.player(0);
  phone.standIn.intercept(/storefront/, async (_, usual) => {
    await removeAccount(phone.sync, puuid);
    return usual();
  });
  await refreshStore(phone.sync, puuid, { force: true });
  assert.deepEqual(everything(phone), without(everything(phone), puuid));
});

test("after a kill at any write, the next launch finds the account whole or gone", async () => {
  let kills = 0;
  for (let isKilled = true; isKilled; kills++) {
    const phone = await phoneWithHistory({ matches: 1 });
    const { puuid } = phone.standIn.player(0);
    const before = everything(phone);
    let left = kills;
    phone.storage.beforeWrite = phone.secrets.beforeWrite = () =>
      assert.ok(left-- > 0, "killed");
    isKilled = await removeAccount(phone.sync, puuid).then(
      () => false,
      () => true,
    );

    phone.storage.beforeWrite = phone.secrets.beforeWrite = () => {};
    await finishRemovals(await phone.restart());
    const isListed = (await readAccounts(phone.sync)).length === 2;
    assert.equal(isListed, kills === 0);
    assert.deepEqual(
      everything(phone),
      isListed ? before : without(before, puuid),
    );
  }
  assert.ok(kills > 10);
});
