import { newPhone, skipTime, usedPhone, wait } from "@test/app";
import { ExpoRoot } from "expo-router";
import {
  act,
  fireEvent,
  getMockContext,
  render,
  screen,
} from "expo-router/testing-library";
import { hide, setOptions } from "expo-splash-screen";
import { create } from "zustand";

import { STORE_LINK } from "@companion/core/glance/names";
import { DAY } from "@companion/core/time";
import { storeRecord } from "@companion/sync/store/records";

import Root from "./Root";

jest.mock("expo-splash-screen", () => ({
  hide: jest.fn(),
  setOptions: jest.fn(),
}));
jest.mock("expo", () => ({
  ...jest.requireActual("expo"),
  isRunningInExpoGo: () => false,
}));
jest.mock("expo-router/build/qualified-entry", () => ({
  App: () => mockRouter(),
}));

// The real routes, held back for as long as a slow phone would take to build them.
const useRoutes = create(() => null);
const mockRouter = useRoutes;
const context = getMockContext("./src/app");
const finishRouter = async (location = "/") => {
  act(() =>
    useRoutes.setState(
      <ExpoRoot context={context} location={location} />,
      true,
    ),
  );
  await wait();
};

const HIDDEN_TOO = { includeHiddenElements: true };
const clocks = () => screen.queryAllByText("New offers in", HIDDEN_TOO);

async function start(link = null) {
  hide.mockClear();
  setOptions.mockClear();
  jest.spyOn(require("expo-linking"), "getLinkingURL").mockReturnValue(link);
  useRoutes.setState(null, true);
  render(<Root />);
  await wait();
}

test("the saved store is drawn before the router and any request, then handed over", async () => {
  const { phone, accountId } = await usedPhone();
  const { offers } = await phone.sync.records.read(storeRecord(accountId));
  const requests = phone.standIn.requests.length;
  await start();
  expect(setOptions).toHaveBeenCalledWith({ duration: 0 });
  expect(hide).toHaveBeenCalled();
  expect(clocks()).toHaveLength(1);
  expect(screen.getAllByLabelText(/ to wishlist$/, HIDDEN_TOO)).toHaveLength(
    offers.length,
  );
  expect(phone.standIn.requests).toHaveLength(requests);
  expect(screen.queryByRole("button")).toBeNull();

  await finishRouter();
  expect(clocks()).toHaveLength(1);
  expect(screen.getByRole("button", { name: "Share" })).toBeOnTheScreen();
});

test("the first paint says when its store is out of date", async () => {
  const { phone } = await usedPhone();
  skipTime(DAY);
  phone.standIn.setFault("maintenance", true);
  await start();
  expect(screen.getByText("Expired", HIDDEN_TOO)).toBeTruthy();
  expect(screen.getByText(/as of/, HIDDEN_TOO)).toBeTruthy();
});

test("a new install keeps the splash until Welcome is drawn", async () => {
  await newPhone();
  await start();
  expect(hide).not.toHaveBeenCalled();
  await finishRouter();
  expect(hide).toHaveBeenCalled();
  expect(
    screen.getByRole("button", { name: "Try the demo" }),
  ).toBeOnTheScreen();
});

test.each([
  [STORE_LINK, 1],
  ["companiontracker://", 1],
  ["companiontracker://?from=widget", 1],
  ["companiontracker://history", 0],
  ["companiontracker://a:b/", 0],
])("started by %s, it draws %i stores first", async (link, count) => {
  await usedPhone();
  await start(link);
  expect(clocks()).toHaveLength(count);
});

test("a link to another screen does not flash the store", async () => {
  await usedPhone();
  await start("companiontracker:///history");
  expect(clocks()).toHaveLength(0);
  await finishRouter("/history");
  expect(
    screen.getByRole("heading", { name: "Store History" }),
  ).toBeOnTheScreen();
});

test("storage that fails at launch is named, and the next try opens the store", async () => {
  const { phone } = await usedPhone();
  const read = jest
    .spyOn(phone.storage, "getItem")
    .mockRejectedValue(new Error("The disk is busy."));
  await start();
  expect(hide).toHaveBeenCalled();
  read.mockRestore();
  fireEvent.press(screen.getByRole("button", { name: "Try again" }));
  await wait();
  await finishRouter();
  expect(clocks()).toHaveLength(1);
});
