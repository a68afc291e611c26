import assert from "node:assert/strict";
import { test } from "node:test";

import { readAccounts } from "../accounts/accounts";
import { AlertPhone } from "../demo/alert-phone";
import { signInToDemo } from "../demo/demo";
import { checkAccount } from "./check-account";
import { checkAlerts } from "./check-alerts";
import { Outbox } from "./outbox";
import { updateAlerts } from "./raise-alerts";
import { readAlerts, readChecks } from "./read-alerts";

process.env.TZ = "UTC";

function loseSecrets(phone) {
  phone.secrets.values.clear();
  return phone.restart();
}

const CAUSES = {
  "Riot ends the sign-in": ({ standIn }) =>
    standIn.setFault("signed-out", true),
  "the data is restored without the keychain": loseSecrets,
};

async function stoppedBy(cause) {
  const user = await AlertPhone.create();
  await user.wishForTomorrow();
  const { phone } = user;
  phone.standIn.passReset();
  await cause(phone);
  await user.check();
  return { user, phone, standIn: phone.standIn };
}

for (const [when, cause] of Object.entries(CAUSES)) {
  test(`when ${when}, the first check says so, and no later one`, async () => {
    const { user, standIn } = await stoppedBy(cause);
    for (let run = 0; run < 3; run++) {
      assert.deepEqual(
        user.shown("signIn").map(({ title }) => title),
        ["Sign in again: alerts have stopped"],
      );
      standIn.passReset();
      await user.check();
    }
  });

  test(`when ${when}, that account's reminders end`, async () => {
    const { phone } = await stoppedBy(cause);
    assert.deepEqual(await phone.notifier.pending(), []);
  });

  test(`when ${when}, signing in clears the alert, the badge and the failure at once`, async () => {
    const { user, phone, standIn } = await stoppedBy(cause);
    const [{ id }] = user.shown("signIn");
    assert.ok(phone.notifier.tray.has(id));

    await signInToDemo(phone.sync, standIn);
    await updateAlerts(phone.sync);
    assert.equal(phone.notifier.tray.has(id), false);
    const kinds = (await readAlerts(phone.sync)).map(({ kind }) => kind);
    assert.equal(kinds.includes("signIn"), false);
    assert.equal((await readChecks(phone.sync))[0].failure, null);

    await user.check();
    assert.equal(user.shown("wish").length, 1);
    assert.equal(user.shown("signIn").length, 1);
  });

  test(`when ${when}, a check that ends after the sign-in raises no alert`, async () => {
    const { user, phone, standIn } = await stoppedBy(cause);
    standIn.setFault("signed-out", false);
    const { notifier } = phone;
    const pending = notifier.pending.bind(notifier);
    notifier.pending = async () => {
      notifier.pending = pending;
      await phone.signIn();
      return pending();
    };
    await checkAccount(
      phone.sync,
      new Outbox(phone.sync, notifier),
      user.accountIds[0],
      false,
    );
    await updateAlerts(phone.sync);
    assert.deepEqual((await readChecks(phone.sync))[0].failure, null);
    assert.equal(user.shown("signIn").length, 1);
  });
}

test("missing secrets alert once, through a fresh store and a keychain that throws", async () => {
  const user = await AlertPhone.create();
  const { phone } = user;
  await loseSecrets(phone);
  await checkAlerts(phone.sync, { force: true });
  for (const isLocked of [false, true, false]) {
    phone.secrets.isLocked = isLocked;
    assert.equal(await user.check(), false);
    const [{ id }, ...repeats] = user.shown("signIn");
    assert.ok(phone.notifier.tray.has(id));
    assert.deepEqual(repeats, []);
  }
});

test("secrets that come back need no sign-in", async () => {
  let secrets;
  const { user, phone } = await stoppedBy((phone) => {
    secrets = new Map(phone.secrets.values);
    return loseSecrets(phone);
  });
  assert.equal((await readAccounts(phone.sync))[0].signedOutAt, null);
  const [{ id }] = user.shown("signIn");

  for (const [key, value] of secrets) phone.secrets.values.set(key, value);
  assert.equal(await user.check(), true);
  assert.equal(user.shown("wish").length, 1);
  assert.equal(phone.notifier.tray.has(id), false);
});
