import { Platform } from "react-native";

import {
  runRegisteredTasks,
  system,
  tapNotification,
} from "@test/alert-system";
import {
  appSync,
  killApp,
  launchApp,
  skipTime,
  usedPhone,
  wait,
} from "@test/app";
import { act, fireEvent, screen } from "expo-router/testing-library";

import { DAY, HOUR, SECOND } from "@companion/core/time";
import { skinsOf } from "@companion/stand-in/world/skins";
import {
  accountsRecord,
  switchAccount,
} from "@companion/sync/accounts/accounts";
import { removeAccount } from "@companion/sync/accounts/remove-account";
import { setWished } from "@companion/sync/wishlist/wishlist";
import { enterDemo, leaveDemo } from "@/lib/runtime/launch";
import { useRuntimeState } from "@/lib/runtime/runtime";

const [SUCCESS, FAILED] = [1, 2];

/** The app has been opened once, then killed, and the reset has passed. */
async function nextDay({ onSecondAccount = false } = {}) {
  const { phone, accountId: first } = await usedPhone();
  const second = await phone.signIn(phone.standIn.player(1));
  await switchAccount(phone.sync, first);
  const accountId = onSecondAccount ? second : first;
  const skin = skinsOf(phone.standIn)[1];
  await setWished(phone.sync, accountId, skin.id, true);
  phone.standIn.pinOffers(accountId, [skin.id], 1);
  await launchApp();
  phone.notifier.showDue(Date.now() + 5 * SECOND);
  killApp();
  skipTime(DAY);
  const alerts = () =>
    phone.notifier
      .showDue(Date.now() + 5 * SECOND)
      .filter(({ kind }) => kind === "wish");
  return { phone, accountId, skin, alerts };
}

test("acceptance check 2: the registered task names the wished skin, and it was last seen today", async () => {
  const { skin, alerts } = await nextDay();
  expect(await runRegisteredTasks()).toEqual([SUCCESS]);
  expect(useRuntimeState.getState().runtime).toBeNull();
  expect(alerts()).toMatchObject([{ title: `${skin.name} is in your store` }]);
  expect([...system.channels.keys()]).toEqual(
    Platform.OS === "android"
      ? ["wish", "lastCall", "daily", "market", "signIn"]
      : [],
  );

  await launchApp("/wishlist");
  expect(screen.getByText("Available now")).toBeTruthy();
  expect(screen.getByText("Last seen today")).toBeTruthy();
  expect(alerts()).toEqual([]);
});

test("when the system skips the task, the next open checks every account", async () => {
  const { skin, alerts } = await nextDay({ onSecondAccount: true });
  await launchApp();
  expect(alerts()).toHaveLength(1);
  expect(screen.getByText(new RegExp(`^${skin.name} is in`))).toBeTruthy();
});

test("a run ends within 25 seconds when Riot is slow, and the next one finishes", async () => {
  const { phone, alerts } = await nextDay();
  const stop = phone.standIn.intercept(/./, async (_, usual) => {
    await new Promise((resolve) => setTimeout(resolve, 9 * SECOND));
    return usual();
  });
  let results;
  void runRegisteredTasks().then((value) => (results = value));
  await jest.advanceTimersByTimeAsync(25 * SECOND);
  expect(results).toEqual([FAILED]);
  stop();
  killApp();
  expect(await runRegisteredTasks()).toEqual([SUCCESS]);
  expect(alerts()).toHaveLength(1);
});

test.each(["a cold start", "the open app"])(
  "a tap opens the skin under its account, from %s",
  async (start) => {
    const { accountId, skin, alerts } = await nextDay({
      onSecondAccount: true,
    });
    await runRegisteredTasks();
    const [alert] = alerts();
    if (start === "the open app") await launchApp("/search");
    await act(async () => tapNotification(alert));
    await (start === "the open app" ? wait() : launchApp());
    expect(screen).toHavePathname(`/skin/${skin.id}`);
    expect(appSync().records.peek(accountsRecord).activeId).toBe(accountId);
    expect(system.lastTap).toBeNull();
    fireEvent.press(screen.getByRole("button", { name: "Back" }));
    await wait();
    expect(screen).toHavePathname("/");
  },
);

test("a tap for a removed account says so, and opens nothing", async () => {
  await usedPhone();
  tapNotification({ id: "alert/x", link: "/skin/x", accountId: "gone" });
  await launchApp();
  expect(screen).toHavePathname("/");
  expect(screen.getByText(/account has been removed/)).toBeTruthy();
});

test("removing the last account cancels everything, and the task retires", async () => {
  const { phone, accountId } = await usedPhone();
  await launchApp();
  expect(phone.notifier.scheduled.size).toBeGreaterThan(0);
  await act(() => removeAccount(appSync(), accountId));
  await wait();
  expect(phone.notifier.scheduled.size).toBe(0);
  await act(runRegisteredTasks);
  expect(system.registered.size).toBe(0);
});

test("the demo leaves a real account's notifications exactly as they were", async () => {
  const { phone } = await usedPhone();
  await launchApp();
  skipTime(HOUR);
  phone.notifier.showDue(Date.now());
  const before = new Map(phone.notifier.scheduled);
  await act(enterDemo);
  await wait();
  expect(phone.notifier.scheduled).toEqual(before);
  await act(leaveDemo);
  await wait();
  expect([...phone.notifier.scheduled.keys()]).toEqual([...before.keys()]);
});
