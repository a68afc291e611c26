import {
  appSync,
  launchApp,
  newPhone,
  setAppState,
  setOffline,
  skipTime,
  usedPhone,
  wait,
} from "@test/app";
import { act, fireEvent, screen } from "expo-router/testing-library";

import { formatTime } from "@companion/core/format";
import { DAY, HOUR } from "@companion/core/time";
import { json } from "@companion/stand-in/http";
import {
  dailySkinsOf,
  ownedSkinsOf,
} from "@companion/stand-in/store/storefront";
import { dayOf } from "@companion/stand-in/time";
import { switchAccount } from "@companion/sync/accounts/accounts";
import { TEST_START } from "@companion/sync/demo/test-phone";
import * as Text from "@/components/Text";

const todaysSkins = ({ standIn }, player = 0) =>
  dailySkinsOf(standIn, standIn.player(player), dayOf(standIn.now()));
const expectOffers = (skins) =>
  skins.forEach(({ name }) => expect(screen.getByText(name)).toBeOnTheScreen());
const hang = () => new Promise(() => {});

async function pullToRefresh() {
  const [list] = screen.root.findAll(
    (node) => node.type === "RCTScrollView" && node.props.refreshControl,
  );
  await act(async () => list.props.refreshControl.props.onRefresh());
  await wait();
}

test("the saved store shows, with names and tiers, while every request hangs", async () => {
  const { phone } = await usedPhone();
  phone.standIn.intercept(/./, hang);
  await launchApp();
  expectOffers(todaysSkins(phone));
  expect(screen.getAllByText("first time")).toHaveLength(4);
  expect(screen.getByText("Ultra")).toBeOnTheScreen();
  expect(screen.queryByText(/as of/)).toBeNull();
});

test("acceptance check 8: offline, the cached offers show an as-of label and the true time left", async () => {
  const { phone } = await usedPhone();
  skipTime(3 * HOUR);
  await setOffline(true);
  await launchApp();
  expectOffers(todaysSkins(phone));
  expect(
    screen.getByText(`Offline · as of ${formatTime(TEST_START)}`),
  ).toBeOnTheScreen();
  expect(screen.getByText(/^10:59:5\d$/)).toBeOnTheScreen();
});

test("a store past its reset is marked expired, with its date, until the phone is back online", async () => {
  const { phone } = await usedPhone();
  const old = todaysSkins(phone);
  skipTime(2 * DAY);
  await setOffline(true);
  await launchApp();
  expectOffers(old);
  expect(screen.getByText("Expired")).toBeOnTheScreen();
  expect(screen.getByText(/as of .*Jan/)).toBeOnTheScreen();
  expect(screen.queryByText(/^\d\d:\d\d:\d\d$/)).toBeNull();

  await setOffline(false);
  await wait();
  expectOffers(todaysSkins(phone));
  expect(screen.queryByText(/as of/)).toBeNull();
});

test("at the reset the store refreshes by itself", async () => {
  const { phone } = await usedPhone();
  skipTime(14 * HOUR - 10_000);
  await launchApp();
  const old = todaysSkins(phone);
  expectOffers(old);
  await wait(12_000);
  expect(todaysSkins(phone)).not.toEqual(old);
  expectOffers(todaysSkins(phone));
});

test("coming back to the app the next day shows the new store", async () => {
  const { phone } = await usedPhone();
  await launchApp();
  await setAppState("background");
  skipTime(DAY);
  await setAppState("active");
  expectOffers(todaysSkins(phone));
});

test("the countdown's tick renders only the countdown", async () => {
  await usedPhone();
  const rendered = jest.spyOn(Text, "default");
  skipTime(5000);
  await launchApp();
  await wait(3000);
  rendered.mockClear();
  await wait(3000);
  const texts = rendered.mock.calls.map(([{ children }]) => children);
  rendered.mockRestore();
  expect(texts).toEqual(
    ["13:59:50", "13:59:49", "13:59:48"].flatMap((time) => [
      "New offers in",
      time,
    ]),
  );
});

test("the wallet and what is short fill in, and the store does not wait for them", async () => {
  const phone = await newPhone();
  await phone.signIn();
  const undo = phone.standIn.intercept(
    /wallet|store\/v1\/entitlements|userinfo|\/weapons\?/,
    hang,
  );
  await launchApp();
  expectOffers(todaysSkins(phone));
  expect(screen.getByText("Downloading the skin catalog…")).toBeOnTheScreen();

  undo();
  await wait(11_000);
  await pullToRefresh();
  expect(screen.getByText("1,425 VP")).toBeOnTheScreen();
  expect(screen.getByText("350 short")).toBeOnTheScreen();
});

test("a 429 shows its wait and retries after 30 s", async () => {
  const { phone } = await usedPhone();
  skipTime(DAY);
  phone.standIn.intercept(/storefront/, { status: 429, body: "" }, 1);
  await launchApp();
  expect(screen.getByText(/Trying again in (29|30) s/)).toBeOnTheScreen();
  await wait(31_000);
  expectOffers(todaysSkins(phone));
  expect(screen.queryByText(/slow down/)).toBeNull();
});

test("maintenance shows a banner over the cached store, until a retry succeeds", async () => {
  const { phone } = await usedPhone();
  await launchApp();
  phone.standIn.setFault("maintenance", true);
  await pullToRefresh();
  expect(
    screen.getByText("VALORANT is down for maintenance."),
  ).toBeOnTheScreen();
  expect(screen.getByText(/Not refreshed · as of/)).toBeOnTheScreen();
  expectOffers(todaysSkins(phone));

  phone.standIn.setFault("maintenance", false);
  fireEvent.press(screen.getByText("Retry"));
  await wait();
  expect(screen.queryByText(/maintenance|as of/)).toBeNull();
});

test("an unknown id is a placeholder with its price, and is named when the catalog has it", async () => {
  const { phone, accountId } = await usedPhone();
  const [known] = todaysSkins(phone);
  skipTime(DAY);
  phone.standIn.pinOffers(accountId, ["brand-new"]);
  await launchApp();
  expect(
    screen.getByText("Unknown skin").parent.parent.parent,
  ).toHaveTextContent(/1,775 VP/);

  phone.standIn.intercept(
    /version/,
    json({ data: { manifestId: "NEW", riotClientVersion: "r" } }),
  );
  phone.standIn.intercept(/\/weapons\?/, async (_, usual) => {
    const answer = await usual();
    return { ...answer, body: answer.body.replaceAll(known.id, "brand-new") };
  });
  await launchApp();
  expect(screen.queryByText("Unknown skin")).toBeNull();
  expectOffers([known]);
});

test("account A's reply, arriving after a switch to B, is saved under A and leaves B's screen alone", async () => {
  const { phone, accountId: a } = await usedPhone();
  const b = await phone.signIn(phone.standIn.player(1));
  await switchAccount(phone.sync, a);
  skipTime(DAY);
  let release;
  phone.standIn.intercept(
    new RegExp(`storefront/${a}`),
    (_, usual) => new Promise((go) => (release = go)).then(usual),
    1,
  );
  await launchApp();
  await act(() => switchAccount(appSync(), b));
  await wait();
  release();
  await wait();
  expectOffers(todaysSkins(phone, 1));

  phone.standIn.intercept(/./, hang);
  await act(() => switchAccount(appSync(), a));
  await wait();
  expectOffers(todaysSkins(phone, 0));
});

test("a card opens Skin Detail, with its variants, preview video and times seen", async () => {
  const { phone } = await usedPhone();
  await launchApp();
  fireEvent.press(screen.getByText(todaysSkins(phone)[0].name));
  await wait();
  expect(screen.getByText("In your store")).toBeOnTheScreen();
  expect(screen.getByText("Seen 1 time")).toBeOnTheScreen();
  fireEvent.press(screen.getByRole("radio", { name: "Variant 2 Lagoon" }));
  expect(screen.getByRole("radio", { name: "Variant 2 Lagoon" })).toBeChecked();
  expect(screen.queryByTestId("video")).toBeNull();
  fireEvent.press(screen.getByText("Level 3"));
  expect(screen.getByTestId("video").props.player.source).toMatch(
    /preview\.mp4$/,
  );
});

test("Skin Detail marks an owned skin", async () => {
  const { phone } = await usedPhone();
  await launchApp(
    `/skin/${ownedSkinsOf(phone.standIn, phone.standIn.player(0))[0].id}`,
  );
  expect(screen.getByText("Owned")).toBeOnTheScreen();
  expect(screen.getByText("Not seen yet")).toBeOnTheScreen();
});

test("a link that is not a skin's id leads to the Store, so nothing can be wished under it", async () => {
  await usedPhone();
  await launchApp("/skin/constructor");
  expect(screen).toHavePathname("/");
});
