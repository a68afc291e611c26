import { Linking } from "react-native";

import { system } from "@test/alert-system";
import { appSync, launchApp, skipTime, usedPhone, wait } from "@test/app";
import { router } from "expo-router";
import { act, fireEvent, screen } from "expo-router/testing-library";

import { isUnseen } from "@companion/core/alerts/alert";
import { DAY } from "@companion/core/time";
import { skinsOf } from "@companion/stand-in/world/skins";
import { readAlerts } from "@companion/sync/alerts/read-alerts";
import { setWished } from "@companion/sync/wishlist/wishlist";

const CARD = "Hear when your skin arrives";

async function press(name, role = "button") {
  fireEvent.press(screen.getAllByRole(role, { name })[0]);
  await wait();
}

async function phoneWith(permission) {
  const used = await usedPhone();
  used.phone.notifier.granted = permission;
  return used;
}

test("the Store's card asks for permission, and a yes schedules the reminders", async () => {
  const { phone } = await phoneWith("undetermined");
  await launchApp();
  expect([system.prompts, phone.notifier.scheduled.size]).toEqual([0, 0]);
  await press("Turn on alerts");
  expect([system.prompts, phone.notifier.scheduled.size]).toEqual([1, 7]);
  expect(screen.queryByText(CARD)).toBeNull();
});

test("a dismissed card stays away, and only the first wish asks again", async () => {
  await phoneWith("undetermined");
  await launchApp();
  await press("Not now");
  await launchApp();
  expect(screen.queryByText(CARD)).toBeNull();
  system.answer = "undetermined";
  await press(/^Add .* to wishlist$/);
  await press("Allow");
  await press(/^Add .* to wishlist$/);
  expect(screen.queryByRole("button", { name: "Allow" })).toBeNull();
  expect(system.prompts).toBe(1);
});

test("with permission denied, the Wishlist lists the alert and leads to system settings", async () => {
  const { phone, accountId } = await phoneWith("denied");
  const skin = skinsOf(phone.standIn)[1];
  await setWished(phone.sync, accountId, skin.id, true);
  phone.standIn.pinOffers(accountId, [skin.id], 1);
  skipTime(DAY);
  const unseen = async () =>
    (await readAlerts(appSync())).filter((a) => isUnseen(a, Date.now())).length;
  await launchApp();
  expect(screen.UNSAFE_queryAllByProps({ badgeValue: "1" })).not.toEqual([]);

  act(() => router.navigate("/wishlist"));
  await wait();
  expect(screen.getByText("New alerts")).toBeTruthy();
  expect(await unseen()).toBe(1);
  await press(/Notifications are off/);
  expect(await unseen()).toBe(0);
  expect(screen.getByText(`${skin.name} is in your store`)).toBeTruthy();
  const openSettings = jest.spyOn(Linking, "openSettings").mockResolvedValue();
  await press("Open system settings");
  expect(openSettings).toHaveBeenCalled();
  expect(phone.notifier.scheduled.size).toBe(0);
});

test("after 48 hours with no run, the status gives the last check, the failure and advice", async () => {
  const { phone } = await usedPhone();
  await launchApp();
  skipTime(2 * DAY);
  phone.standIn.setFault("maintenance", true);
  await launchApp("/alerts");
  expect(screen.getByText(/^Last checked .*6.* at /)).toBeTruthy();
  expect(screen.getAllByText(/down for maintenance/).length).toBeGreaterThan(0);
  expect(screen.getByText(/not running background checks/)).toBeTruthy();
  phone.standIn.setFault("maintenance", false);
  await press("Check now");
  expect(screen.getByText(/^Last checked today/)).toBeTruthy();
});

test("a system that refuses the task is reported at once", async () => {
  await usedPhone();
  system.isRestricted = true;
  await launchApp("/wishlist");
  expect(screen.getByText("No background checks")).toBeTruthy();
});

test("the test alert is sent, and shows over the open app", async () => {
  const { phone } = await usedPhone();
  await launchApp("/alerts");
  await press("Test alert");
  expect(phone.notifier.scheduled.get("test").title).toBe("Test alert");
  expect(
    await system.handler.handleNotification({
      request: { identifier: "test" },
    }),
  ).toMatchObject({ shouldShowBanner: true });
});

test("Settings moves the daily notification, and turns it off", async () => {
  const { phone } = await usedPhone();
  const reminders = () =>
    [...phone.notifier.scheduled.values()].filter(({ id }) =>
      id.includes("reminder"),
    );
  await launchApp("/settings");
  await press(/Daily notification time/);
  await press(/^0?9:30(\sAM)?$/, "radio");
  const times = reminders().map(({ at }) => new Date(at).toTimeString());
  expect(times.map((time) => time.slice(0, 5))).toEqual(Array(7).fill("09:30"));
  await press(/Daily store/, "switch");
  expect(reminders()).toEqual([]);
});
