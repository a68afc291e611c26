import { AppState } from "react-native";

import {
  killApp,
  launchApp,
  setAppState,
  setOffline,
  skipTime,
  usedPhone,
  wait,
} from "@test/app";
import { fireEvent, screen } from "expo-router/testing-library";

import { DAY, HOUR, MINUTE } from "@companion/core/time";
import { seedStreak } from "@companion/sync/demo/seed-streak";
import { streakRecord } from "@companion/sync/streak/records";

async function phoneAfter(days) {
  const { phone } = await usedPhone({ skinCount: 40 });
  await seedStreak(phone.sync, days);
  return phone;
}

const badge = (days) => screen.getByRole("button", { name: `Streak: ${days}` });
const savedCount = async (phone) =>
  (await (await phone.restart()).records.read(streakRecord)).count;

async function openStreak(days) {
  fireEvent.press(badge(days));
  await wait();
  expect(
    screen.getByLabelText(RegExp(`^Current streak: ${days}`)),
  ).toBeTruthy();
}

test("acceptance check 5: with streak 6, an open after the reset shows 7 and 1 shield", async () => {
  await phoneAfter("xxxxx");
  await launchApp();
  await openStreak("6 days");
  expect(screen.getByText("0 shields")).toBeTruthy();

  killApp();
  skipTime(DAY);
  await launchApp();
  await openStreak("7 days");
  expect(screen.getByText("1 shield")).toBeTruthy();
  expect(screen.getByLabelText("3-day badge, earned")).toBeTruthy();
  expect(screen.getByLabelText("10-day badge, locked")).toBeTruthy();
});

test("acceptance check 6: with streak 7 and 1 shield, a skipped reset shows 8 and 0 shields", async () => {
  await phoneAfter("xxxxxx");
  await launchApp();
  await openStreak("7 days");
  expect(screen.getByText("1 shield")).toBeTruthy();

  killApp();
  skipTime(2 * DAY);
  await launchApp();
  await openStreak("8 days");
  expect(screen.getByText("0 shields")).toBeTruthy();
  expect(screen.getAllByLabelText(/: shield used$/)).toHaveLength(1);
});

test("a return to the front counts offline, and time in the background does not", async () => {
  const phone = await phoneAfter("");
  await launchApp();
  expect(badge("1 day")).toBeTruthy();

  await setAppState("background");
  await setOffline(true);
  skipTime(DAY);
  await wait(2 * MINUTE);
  expect(await savedCount(phone)).toBe(1);
  await setAppState("active");
  expect(badge("2 days")).toBeTruthy();
});

test("a start in the background is no open", async () => {
  const phone = await phoneAfter("xx");
  AppState.currentState = "background";
  await launchApp();
  expect(await savedCount(phone)).toBe(2);
});

test("a reset that passes while the app is in front counts", async () => {
  await phoneAfter("");
  skipTime(14 * HOUR - MINUTE / 2);
  await launchApp();
  await setOffline(true);
  expect(badge("1 day")).toBeTruthy();
  await wait(MINUTE);
  expect(badge("2 days")).toBeTruthy();
});

test("an open with the phone's clock a month ahead costs nothing once Riot answers", async () => {
  const phone = await phoneAfter("xxxx");
  skipTime(30 * DAY);
  phone.standIn.advance(-30 * DAY + HOUR);
  await setOffline(true);
  await launchApp();
  expect(badge("1 day")).toBeTruthy();
  await setOffline(false);
  await wait(5000);
  expect(badge("5 days")).toBeTruthy();
});
