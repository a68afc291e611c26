import { launchApp, newPhone, setOffline, usedPhone, wait } from "@test/app";
import { fireEvent, screen } from "expo-router/testing-library";

import { json } from "@companion/stand-in/http";

const CONTRACTS = /\/contracts\/v1\//;
const HIDDEN = { includeHiddenElements: true };
const reward = (name) => screen.getAllByLabelText(name, HIDDEN)[0];

test("missions and the pass show, and are marked as old when offline", async () => {
  await usedPhone();
  await launchApp("/missions");
  await wait();
  expect(screen.getAllByRole("progressbar")).toHaveLength(4);
  expect(screen.getByText("Complete")).toBeTruthy();
  const level = screen.getByText(/^Level \d+ of 55$/).props.children;

  await setOffline(true);
  await launchApp("/missions");
  expect(screen.getByText(/^Progress as of/)).toBeTruthy();
  expect(screen.getByText(level)).toBeTruthy();
});

test("a skin reward opens Skin Detail, and any other a preview", async () => {
  const { phone } = await usedPhone();
  phone.standIn.intercept(CONTRACTS, json({ Contracts: [], Missions: [] }));
  await launchApp("/missions");
  await wait();
  expect(screen.getByText(/^No weekly missions/)).toBeTruthy();
  expect(screen.getByText("Level 0 of 55")).toBeTruthy();

  fireEvent.press(reward(/Buddy, Level 1$/));
  expect(screen.getByText("Gun buddy · Level 1")).toBeTruthy();
  fireEvent.press(screen.getByRole("button", { name: "Close" }));
  fireEvent.press(reward(/, Level 5$/));
  await wait();
  expect(screen.getPathname()).toMatch(/^\/skin\//);
});

test("a new act with no pass yet has an empty state", async () => {
  const phone = await newPhone({ skinCount: 40 });
  phone.standIn.intercept(/\/v1\/contracts\?/, json({ status: 200, data: [] }));
  await phone.signIn();
  await launchApp("/missions");
  await wait();
  expect(screen.getByText(/pass is not listed yet/)).toBeTruthy();
});

test("a first request that fails names the cause, and Retry loads the screen", async () => {
  const { phone } = await usedPhone({ skinCount: 40 });
  const undo = phone.standIn.intercept(CONTRACTS, json({}));
  await launchApp("/missions");
  expect(screen.getByText(/missions reply could not be read/)).toBeTruthy();
  undo();
  fireEvent.press(screen.getByRole("button", { name: "Retry" }));
  await wait();
  expect(screen.getByText(/^Level \d+ of 55$/)).toBeTruthy();
});
