import { killApp, launchApp, setOffline, usedPhone, wait } from "@test/app";
import { router } from "expo-router";
import { act, fireEvent, screen } from "expo-router/testing-library";

import { HOUR } from "@companion/core/time";
import {
  changeAccount,
  switchAccount,
} from "@companion/sync/accounts/accounts";
import { removeAccount } from "@companion/sync/accounts/remove-account";
import { checkAlerts } from "@companion/sync/alerts/check-alerts";
import { alertSettingsRecord } from "@companion/sync/alerts/records";
import { setWished } from "@companion/sync/wishlist/wishlist";

async function twoAccounts() {
  const { phone, accountId: main } = await usedPhone({ skinCount: 200 });
  const alt = await phone.signIn(phone.standIn.player(1));
  await switchAccount(phone.sync, main);
  const [mainWish, altWish] = Object.values(
    await phone.sync.catalog.part("skins"),
  ).filter((skin) => skin.isReward);
  await setWished(phone.sync, main, mainWish.id, true);
  await setWished(phone.sync, alt, altWish.id, true);
  return { phone, main, alt, mainWish, altWish };
}

async function press(name) {
  fireEvent.press(screen.getByRole("button", { name }));
  await wait();
}

async function open(route) {
  act(() => router.navigate(route));
  await wait(3000);
}

test("acceptance check 7: tapping the second account changes the wishlist and the rank to its own", async () => {
  const { mainWish, altWish } = await twoAccounts();
  await launchApp("/wishlist");
  expect(screen.getByText(mainWish.name)).toBeTruthy();
  await open("/matches");
  expect(screen.getByText(/^Platinum 2 · 64\sRR/)).toBeTruthy();

  await open("/accounts");
  await press(/^Demo Alt#DEMO/);
  await wait(3000);

  expect(screen).toHavePathname("/matches");
  expect(screen.getByText(/^Silver 3 · 38\sRR/)).toBeTruthy();
  expect(screen.queryByText(/^Platinum 2 · 64\sRR/)).toBeNull();
  await open("/wishlist");
  expect(screen.getByText(altWish.name)).toBeTruthy();
  expect(screen.queryByText(mainWish.name)).toBeNull();
});

test("every account shows its rank, offline too once it has been fetched", async () => {
  await twoAccounts();
  await launchApp("/accounts");
  await setOffline(true);
  await launchApp("/accounts");
  expect(screen.getByText("Platinum 2 · 64 RR")).toBeTruthy();
  expect(screen.getByText("Silver 3 · 38 RR")).toBeTruthy();
  expect(screen.getByText("Active · Europe")).toBeTruthy();
});

test("removal asks first, and removing the last account leads to Welcome", async () => {
  const { phone, main, alt } = await twoAccounts();
  const keysOf = (id) =>
    [...phone.storage.values.keys(), ...phone.secrets.values.keys()].filter(
      (key) => key.includes(id),
    );
  await launchApp("/accounts");
  await press("Remove Demo Main#DEMO");
  await press("Cancel");
  expect(keysOf(main)).not.toEqual([]);

  await press("Remove Demo Main#DEMO");
  await press("Remove account");
  expect(keysOf(main)).toEqual([]);
  expect(screen.getByText("Demo Main#DEMO was removed.")).toBeTruthy();
  expect(screen.getByText("Active · Brazil")).toBeTruthy();

  await press("Remove Demo Alt#DEMO");
  await press("Remove account");
  expect(keysOf(alt)).toEqual([]);
  expect(screen).toHavePathname("/welcome");
});

test("removing an account cancels its notifications, and removing the last cancels all", async () => {
  const { phone, main, alt } = await twoAccounts();
  const owners = () =>
    new Set(
      [...phone.notifier.scheduled.values()].map((n) => n.accountId ?? null),
    );
  // Each account's named store is then still to come.
  await phone.sync.records.update(alertSettingsRecord, (settings) => ({
    ...settings,
    dailyMinute: new Date(Date.now() + 3 * HOUR).getHours() * 60,
  }));
  await launchApp("/accounts");
  expect(owners()).toEqual(new Set([main, alt, null]));

  await press("Remove Demo Main#DEMO");
  await press("Remove account");
  expect(owners()).toEqual(new Set([alt, null]));
  await press("Remove Demo Alt#DEMO");
  await press("Remove account");
  expect(owners()).toEqual(new Set());
});

test("after a kill while removing the last account, the next launch cancels its notifications", async () => {
  const { phone, accountId } = await usedPhone({ skinCount: 200 });
  await launchApp();
  killApp();
  await phone.restart();
  phone.secrets.isLocked = true;
  await expect(removeAccount(phone.sync, accountId)).rejects.toThrow();
  phone.secrets.isLocked = false;
  expect(phone.notifier.scheduled.size).toBeGreaterThan(0);

  await launchApp();
  expect(screen).toHavePathname("/welcome");
  expect(phone.notifier.scheduled.size).toBe(0);
  expect(phone.secrets.values.size).toBe(0);
});

test("adding an account, and signing in again, both open the sign-in", async () => {
  const { phone, alt } = await twoAccounts();
  await changeAccount(phone.sync, alt, { signedOutAt: 1 });
  for (const button of ["Add account", "Sign in again"]) {
    await launchApp("/accounts");
    expect(screen.getByText("Rank not available")).toBeTruthy();
    await press(button);
    expect(screen).toHavePathname("/sign-in");
  }
});

test("an account whose secrets are not on this phone is offered a sign-in, even with a fresh store", async () => {
  const { phone } = await usedPhone();
  phone.secrets.values.clear();
  await checkAlerts(await phone.restart(), { force: true });
  for (const path of ["/", "/accounts", "/alerts"]) {
    await launchApp(path);
    await press("Sign in again");
    expect(screen).toHavePathname("/sign-in");
  }
});
