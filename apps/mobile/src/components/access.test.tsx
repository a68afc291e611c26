import { AccessibilityInfo, TurboModuleRegistry } from "react-native";

import { launchApp, newPhone, setOffline, usedPhone, wait } from "@test/app";
import { act, fireEvent, screen } from "expo-router/testing-library";

import { MINUTE } from "@companion/core/time";
import { showMessage } from "@/lib/messages/messages";

const announced = () =>
  AccessibilityInfo.announceForAccessibilityWithOptions.mock.calls.map(
    ([text]) => text,
  );

/** What a phone reads: an element's label, or else its children's, in order. */
function spoken(node) {
  if (typeof node === "string") return node;
  const { props, children, type } = node;
  if (props["aria-hidden"] || props.accessibilityElementsHidden) return "";
  return (
    props["aria-label"] ??
    props.accessibilityLabel ??
    children
      .map(spoken)
      .filter(Boolean)
      .join(type === "Text" ? "" : ", ")
  );
}
const buttons = () => screen.getAllByRole("button").map(spoken);

async function press(element) {
  fireEvent.press(element);
  await wait();
}

beforeEach(() => {
  AccessibilityInfo.announceForAccessibilityWithOptions.mockClear();
  AccessibilityInfo.isScreenReaderEnabled.mockResolvedValue(false);
});

test("each offer of the store and the market reads as one sentence", async () => {
  await usedPhone();
  await launchApp();
  const offer =
    /^\w+, [^,]+, [\d,]+ VP, (Affordable|Owned|[\d,]+ short), first time$/;
  expect(buttons().filter((name) => offer.test(name))).toHaveLength(4);
  await launchApp("/night-market");
  expect(buttons()).toContainEqual(
    expect.stringMatching(
      /^40% off, [^,]+, 1,065 VP, was 1,775, You save 710 VP, Premium, Affordable$/,
    ),
  );
});

test("the countdown is spoken to the minute, and never announces itself", async () => {
  await usedPhone();
  await launchApp();
  expect(spoken(screen.getByRole("timer"))).toBe(
    "New offers in 13 hours 59 minutes",
  );
  await wait(30_000);
  expect(spoken(screen.getByRole("timer"))).toBe(
    "New offers in 13 hours 59 minutes",
  );
  await wait(MINUTE);
  expect(spoken(screen.getByRole("timer"))).toBe(
    "New offers in 13 hours 58 minutes",
  );
  expect(announced()).toEqual([]);
});

test("the market's total is announced as cards are added up", async () => {
  await usedPhone();
  await launchApp("/night-market");
  await press(screen.getByRole("button", { name: "Add up" }));
  await press(screen.getAllByRole("checkbox")[0]);
  expect(screen.getAllByRole("checkbox", { checked: true })).toHaveLength(1);
  expect(announced()).toEqual([
    "1 card: 1,065 VP. You save 710 VP · you have enough",
  ]);
});

test.each([
  [false, null],
  [true, expect.anything()],
])(
  "a docked message is announced once, and waits for a screen reader (on: %s)",
  async (isOn, left) => {
    AccessibilityInfo.isScreenReaderEnabled.mockResolvedValue(isOn);
    await usedPhone();
    await launchApp();
    await act(async () =>
      showMessage({ text: "Removed", action: { label: "Undo", onPress() {} } }),
    );
    await press(screen.getByRole("button", { name: /^Accounts/ }));
    await wait(10_000);
    expect(announced()).toEqual(["Removed"]);
    expect(screen.queryByText("Undo") && "shown").toEqual(left);
  },
);

test.each(["/sign-in/web-view", "/sign-in/browser"])(
  "each control of %s has a name",
  async (route) => {
    const { get } = TurboModuleRegistry;
    TurboModuleRegistry.get = (name) =>
      name === "CookieManager" ? {} : get(name);
    await newPhone();
    await launchApp(route);
    TurboModuleRegistry.get = get;
    expect(screen).toHavePathname(route);
    expect(screen.getByRole("heading", { name: "Sign in" })).toBeOnTheScreen();
    expect(buttons()).toContain("Back");
    expect(buttons()).not.toContain("");
  },
);

test("prices follow the phone's locale, and times its 24-hour switch", async () => {
  const Localization = require("expo-localization");
  const spies = [
    jest
      .spyOn(Localization, "getLocales")
      .mockReturnValue([{ languageTag: "de-DE" }]),
    jest
      .spyOn(Localization, "getCalendars")
      .mockReturnValue([{ uses24hourClock: false }]),
  ];
  await usedPhone();
  await setOffline(true);
  await launchApp();
  expect(screen.getAllByText(/^\d\.\d{3} VP$/)).not.toHaveLength(0);
  expect(screen.getByText(/as of \d+:\d\d [AP]M$/)).toBeOnTheScreen();
  spies.forEach((spy) => spy.mockRestore());
});
