import { AccessibilityInfo, Animated } from "react-native";

import { launchApp, setOffline, skipTime, usedPhone, wait } from "@test/app";
import { fireEvent, screen, within } from "expo-router/testing-library";

import { DAY, HOUR } from "@companion/core/time";
import { settingsRecord } from "@companion/sync/settings";
import { storeRecord } from "@companion/sync/store/records";
import { setWished } from "@companion/sync/wishlist/wishlist";

async function withMarket({ hideMarketCards = false } = {}) {
  const { phone, accountId } = await usedPhone();
  const { records } = phone.sync;
  await records.update(settingsRecord, (settings) => ({
    ...settings,
    hideMarketCards,
  }));
  const { nightMarket, items } = await records.read(storeRecord(accountId));
  const skins = nightMarket.items.map(({ skinLevelId }) => items[skinLevelId]);
  return { phone, accountId, skins, market: nightMarket };
}

async function press(text) {
  fireEvent.press(screen.getByText(text));
  await wait();
}

const percents = () =>
  screen.getAllByText(/^−\d+%$/).map(({ props }) => props.children);
const cardOf = (skin) =>
  screen
    .getAllByRole("button")
    .find((button) => within(button).queryByText(skin.name));

test("acceptance check 3: an item at 1,775 down to 1,065 shows 40%", async () => {
  const { phone, skins } = await withMarket();
  skipTime(HOUR / 2);
  await launchApp();
  expect(screen.getByText(/Up to 43% off · 11 d 13 h left/)).toBeOnTheScreen();
  await wait(60_000);
  const sent = phone.standIn.requests.filter(({ url }) =>
    url.pathname.startsWith("/store"),
  ).length;
  await press("Night Market is live");
  expect(cardOf(skins[0])).toHaveTextContent(
    /−40%.*1,065 VP 1,775You save 710 VPPremiumAffordable/,
  );
  expect(cardOf(skins[1])).toHaveTextContent(/Biggest % · Saves most/);
  expect(
    phone.standIn.requests.filter(({ url }) =>
      url.pathname.startsWith("/store"),
    ),
  ).toHaveLength(sent);
});

test("cards sort, and selected ones add up against the wallet", async () => {
  const { skins } = await withMarket();
  await launchApp("/night-market");
  await press("Sort");
  await press("Discount");
  expect(percents()).toEqual(["−43%", "−40%", "−35%", "−31%", "−24%", "−17%"]);

  await press("Add up");
  await press(skins[0].name);
  await press(skins[1].name);
  expect(screen.getByText("2 cards: 2,077 VP")).toBeOnTheScreen();
  expect(
    screen.getByText("You save 1,473 VP · 652 VP still needed"),
  ).toBeOnTheScreen();
});

test("a card opens Skin Detail with the market price", async () => {
  const { skins } = await withMarket();
  await launchApp("/night-market");
  await press(skins[0].name);
  expect(screen.getByText("In your Night Market")).toBeOnTheScreen();
  expect(screen.getByText("1,065 VP 1,775")).toBeOnTheScreen();
});

test("when the fetch fails while a market is live, the cached market shows", async () => {
  await withMarket();
  skipTime(2 * DAY);
  await setOffline(true);
  await launchApp("/night-market");
  expect(percents()).toHaveLength(6);
  expect(screen.getByText(/as of/)).toBeOnTheScreen();
  expect(screen.queryByText(/not live/)).toBeNull();
});

test("it ends by itself, and is then listed with its best deal", async () => {
  const { skins, market } = await withMarket();
  skipTime(market.endsAt - Date.now() - 5000);
  await setOffline(true);
  await launchApp("/night-market");
  expect(percents()).toHaveLength(6);
  await wait(5000);
  expect(screen.getByText("The Night Market is not live")).toBeOnTheScreen();
  expect(screen.getByText(skins[1].name)).toBeOnTheScreen();
  expect(screen.getByText(/1,012 VP, 763 VP off/)).toBeOnTheScreen();
});

test("face-down cards name nothing until tapped, except a wished skin", async () => {
  const { phone, accountId, skins } = await withMarket({
    hideMarketCards: true,
  });
  await setWished(phone.sync, accountId, skins[5].id, true);
  await launchApp(`/skin/${skins[2].id}`);
  expect(screen.queryByText(/Night Market/)).toBeNull();

  await launchApp("/night-market");
  const shown = () =>
    skins.map(({ name }) => screen.queryByText(name) !== null);
  expect(shown()).toEqual([true, true, false, false, false, true]);
  expect(cardOf(skins[5])).toHaveTextContent(/On wishlist/);
  fireEvent.press(screen.getByLabelText("Tap to reveal card 3"));
  await wait();
  skipTime(7 * HOUR);
  await launchApp("/night-market");
  expect(shown()).toEqual([true, true, true, false, false, true]);
});

test("the reveal is animated, unless the player asks for reduced motion", async () => {
  await withMarket({ hideMarketCards: true });
  await launchApp("/night-market");
  const timing = jest.spyOn(Animated, "timing");
  for (const [card, isReduced, animations] of [
    [3, true, 0],
    [4, false, 2],
  ]) {
    AccessibilityInfo.isReduceMotionEnabled.mockResolvedValue(isReduced);
    fireEvent.press(screen.getByLabelText(`Tap to reveal card ${card}`));
    await wait();
    expect(timing).toHaveBeenCalledTimes(animations);
  }
  expect(percents()).toHaveLength(4);
});
