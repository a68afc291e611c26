import { TurboModuleRegistry } from "react-native";

import { launchApp, newPhone, skipTime, usedPhone, wait } from "@test/app";
import { device } from "@test/native";
import { getStringAsync } from "expo-clipboard";
import { act, fireEvent, screen } from "expo-router/testing-library";
import { setItemAsync } from "expo-secure-store";
import { openBrowserAsync } from "expo-web-browser";

import { DAY } from "@companion/core/time";

const realGet = TurboModuleRegistry.get;
let hasCookieModule;

beforeEach(() => {
  hasCookieModule = true;
  TurboModuleRegistry.get = (name) =>
    name === "CookieManager" ? hasCookieModule && {} : realGet(name);
});

async function press(name) {
  fireEvent.press(screen.getByRole("button", { name }));
  await wait();
}

/** Plays the player who signs in on Riot's page, which then redirects. */
async function submitRiotPage(phone, player = phone.standIn.player(0)) {
  const page = screen.getByTestId("web-view").props;
  const { address, cookies } = phone.standIn.submitLogin(
    page.source.uri,
    player,
  );
  device.cookies = cookies;
  await act(async () => {
    expect(page.onShouldStartLoadWithRequest({ url: address })).toBe(false);
    page.onNavigationStateChange({ url: address });
  });
  await wait();
}

const offerCount = () =>
  screen.queryAllByText(/^(first time|seen yesterday|seen \d+ days ago)$/)
    .length;

test("acceptance check 1: a fresh sign-in shows four offers, a countdown and one account", async () => {
  const phone = await newPhone();
  await launchApp();
  expect(screen.getByText("Read-only")).toBeOnTheScreen();
  expect(screen.getByText("Unofficial")).toBeOnTheScreen();
  await press("Sign in with game account");
  expect(screen.getByText("auth.riotgames.com")).toBeOnTheScreen();
  expect(Object.keys(screen.getByTestId("web-view").props).join()).not.toMatch(
    /inject|incognito/i,
  );
  await submitRiotPage(phone);

  expect(screen).toHavePathname("/");
  expect(offerCount()).toBe(4);
  expect(screen.getByText(/^13:59:\d\d$/)).toBeOnTheScreen();
  expect(
    phone.standIn.requests.filter(({ url }) => url.host.startsWith("riot-geo")),
  ).toHaveLength(1);
  expect(device.cookies).toEqual({});
  expect(setItemAsync).toHaveBeenLastCalledWith(
    expect.any(String),
    expect.any(String),
    {
      keychainAccessible: "after first unlock, this device only",
    },
  );
  await press(/^Accounts/);
  expect(screen.getAllByText(/#DEMO$/)).toHaveLength(1);
});

test("acceptance check 11: an expired, unrefreshable token shows the prompt to sign in again", async () => {
  const { phone } = await usedPhone();
  skipTime(DAY);
  phone.standIn.setFault("signed-out", true);
  await launchApp();
  await wait(5000);
  expect(screen.getByText(/This sign-in has ended/)).toBeOnTheScreen();
  expect(offerCount()).toBe(4);

  phone.standIn.setFault("signed-out", false);
  await press("Sign in again");
  await press("Sign in with game account");
  await submitRiotPage(phone);
  expect(screen.queryByText(/This sign-in has ended/)).toBeNull();
  expect(screen.getByText("New offers in")).toBeOnTheScreen();
});

test("a cancelled sign-in, or a page that fails, says so and offers a retry", async () => {
  await newPhone();
  await launchApp();
  await press("Sign in with game account");
  await press("Back");
  expect(screen.getByText("The sign-in was cancelled.")).toBeOnTheScreen();

  await press("Retry");
  await act(async () =>
    screen.getByTestId("web-view").props.onError({ nativeEvent: { url: "" } }),
  );
  await wait();
  expect(screen).toHavePathname("/welcome");
  expect(screen.getByText(/Riot's page did not load/)).toBeOnTheScreen();
});

test("adding an account starts from an empty cookie jar, and switches to it", async () => {
  const { phone } = await usedPhone();
  device.cookies = { ssid: "left by another account" };
  await launchApp("/sign-in");
  await press("Sign in with game account");
  expect(device.cookies).toEqual({});
  await submitRiotPage(phone, phone.standIn.player(1));
  expect(
    screen.getByLabelText("Accounts, now Demo Alt#DEMO"),
  ).toBeOnTheScreen();
});

test("with no cookie module, signing in goes through the browser and a pasted address", async () => {
  hasCookieModule = false;
  const phone = await newPhone();
  await launchApp();
  await press("Sign in with game account");
  await press("Open Riot's page");
  fireEvent.changeText(
    screen.getByLabelText("Paste the address here"),
    "my password",
  );
  await press("Finish signing in");
  expect(screen.getByText(/not the last page's address/)).toBeOnTheScreen();

  const [url] = openBrowserAsync.mock.lastCall;
  getStringAsync.mockResolvedValue(
    phone.standIn.submitLogin(url, phone.standIn.player(0)).address,
  );
  await press("Paste");
  await press("Finish signing in");
  expect(offerCount()).toBe(4);
});

test("when Riot does not name the region, the player picks it", async () => {
  const phone = await newPhone();
  phone.standIn.intercept(/riot-geo/, { status: 500, body: "" });
  await phone.signIn();
  await launchApp();
  fireEvent.press(screen.getByRole("radio", { name: "Europe" }));
  await wait();
  expect(offerCount()).toBe(4);
  expect(screen.queryByText(/Pick/)).toBeNull();
});

test("the demo keeps its data apart, and leaves none behind", async () => {
  const phone = await newPhone();
  await launchApp();
  await press("Try the demo");
  await wait();
  expect(screen.getByText("Demo · made-up data")).toBeOnTheScreen();
  expect(offerCount()).toBe(4);
  expect(phone.standIn.requests).toEqual([]);
  expect(
    [...phone.storage.values.keys()].filter((key) =>
      key.startsWith("account/"),
    ),
  ).toEqual([]);

  await press("Demo controls");
  await press("Leave and erase the demo");
  expect(screen.getByText("Try the demo")).toBeOnTheScreen();
  const left = [phone.storage, phone.secrets, phone.files].flatMap(
    ({ values }) => [...values.keys()],
  );
  expect(left.filter((key) => key.includes("demo."))).toEqual([]);
});
