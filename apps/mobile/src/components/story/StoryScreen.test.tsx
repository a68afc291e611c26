import { PixelRatio, Platform, StyleSheet } from "react-native";

import { appSync, launchApp, usedPhone, wait } from "@test/app";
import { File } from "expo-file-system";
import { Image } from "expo-image";
import { act, fireEvent, screen, within } from "expo-router/testing-library";
import { shareAsync } from "expo-sharing";
import { captureRef } from "react-native-view-shot";

import { addMatch, setMatchCount } from "@companion/stand-in/matches/script";
import { revealCard } from "@companion/sync/market/face-down";
import { readMatch } from "@companion/sync/match/saved-match";
import { syncMatches } from "@companion/sync/matches/sync-matches";
import { settingsRecord } from "@companion/sync/settings";
import { storeRecord } from "@companion/sync/store/records";

const HIDDEN = { includeHiddenElements: true };
const stage = () => screen.getByTestId("story-stage", HIDDEN);
const pictures = () => within(stage()).UNSAFE_queryAllByType(Image);
const stageText = () =>
  within(stage())
    .getAllByText(/./, HIDDEN)
    .flatMap(({ children }) => children.filter((c) => typeof c === "string"))
    .join("\n");

async function draw(images) {
  await act(async () => images.forEach(({ props }) => props.onDisplay()));
  await wait();
}

beforeEach(() => jest.clearAllMocks());

const DENSITIES = Platform.OS === "ios" ? [2, 3] : [1.5, 2.625, 3.5];

test.each(DENSITIES)(
  "acceptance check 9: Share puts a 1080×1920 image in the share sheet, at density %d",
  async (density) => {
    const spy = jest.spyOn(PixelRatio, "get").mockReturnValue(density);
    await usedPhone({ skinCount: 80 });
    await launchApp();
    fireEvent.press(screen.getByRole("button", { name: "Share" }));
    await wait();
    const { width } = StyleSheet.flatten(stage().props.style);
    expect(width * density).toBeCloseTo(1080);

    const [last, ...others] = pictures();
    expect(others).toHaveLength(3);
    await draw(others);
    expect(captureRef).not.toHaveBeenCalled();
    await draw([last]);

    expect(shareAsync).toHaveBeenCalledTimes(1);
    const [uri, { mimeType }] = shareAsync.mock.lastCall;
    expect([uri.slice(-4), mimeType]).toEqual([".png", "image/png"]);
    expect(await new File(uri).text()).toBe("1080x1920");
    spy.mockRestore();
  },
);

test("pictures that hang, or a failed capture, are reported and can be retried", async () => {
  await usedPhone({ skinCount: 80 });
  await launchApp("/story?kind=store");
  await wait(20_000);
  expect(screen.getByText(/pictures did not load/)).toBeTruthy();

  const retry = async () => {
    fireEvent.press(screen.getByRole("button", { name: "Share image" }));
    await act(async () => pictures().forEach(({ props }) => props.onError()));
    await wait();
  };
  captureRef.mockRejectedValueOnce(new Error("No view"));
  await retry();
  expect(screen.getByText(/image could not be made/)).toBeTruthy();
  expect(shareAsync).not.toHaveBeenCalled();
  await retry();
  expect(shareAsync).toHaveBeenCalledTimes(1);
});

test("a market's face-down cards are neither named nor pictured", async () => {
  const { phone, accountId } = await usedPhone();
  const { records } = phone.sync;
  await records.update(settingsRecord, (s) => ({
    ...s,
    hideMarketCards: true,
  }));
  const { nightMarket } = await records.read(storeRecord(accountId));
  const [turned, ...hidden] = nightMarket.items
    .filter(({ isFlipped }) => !isFlipped)
    .map(({ skinLevelId }) => skinLevelId);
  await revealCard(phone.sync, accountId, turned);
  const items = await phone.sync.catalog.lookUp([turned, ...hidden]);

  await launchApp("/story?kind=market");
  expect(hidden.length).toBeGreaterThan(0);
  expect(pictures()).toHaveLength(6 - hidden.length);
  expect(stageText()).toContain(items[turned].name);
  for (const id of hidden) expect(stageText()).not.toContain(items[id].name);
});

test("a match names no other player, and has RR only from the account's own side", async () => {
  const { phone, accountId } = await usedPhone({ skinCount: 80 });
  const { standIn } = phone;
  setMatchCount(standIn, 0);
  const { id } = addMatch(standIn, standIn.player(0), {
    won: true,
    rrEarned: 21,
  });
  await syncMatches(phone.sync, accountId);
  await launchApp(`/story?kind=match&id=${id}&player=${accountId}`);
  const own = stageText();
  expect(own).toMatch(/Win[^]*\+21\sRR/);

  const { players } = await readMatch(appSync(), accountId, id);
  const { team } = players.find(({ puuid }) => puuid === accountId);
  const others = players.filter(
    ({ puuid, name }) => puuid !== accountId && name,
  );
  const enemy = others.find((player) => player.team !== team);
  await launchApp(`/story?kind=match&id=${id}&player=${enemy.puuid}`);
  expect(stageText()).toContain("Loss");
  expect(stageText()).not.toMatch(/\sRR/);
  for (const { name } of others) expect(own + stageText()).not.toContain(name);
});

test.each([
  ["/story?kind=poem", /not to a store/],
  ["/story?kind=match&id=..", /not to a match/],
])("the bad link %s says so and shares nothing", async (link, message) => {
  await usedPhone({ skinCount: 80 });
  await launchApp(link);
  expect(screen.getByText(message)).toBeTruthy();
  expect(captureRef).not.toHaveBeenCalled();
});
