import { launchApp, newPhone, skipTime, wait } from "@test/app";
import { fireEvent, screen, within } from "expo-router/testing-library";

import { DAY } from "@companion/core/time";
import { updateCatalog } from "@companion/sync/catalog/update-catalog";
import { refreshStore } from "@companion/sync/store/refresh-store";

/** Stores on three days, with one day missed before the last. */
async function threeStores() {
  const phone = await newPhone({ skinCount: 200 });
  const id = await phone.signIn();
  await updateCatalog(phone.sync);
  const skins = Object.values(await phone.sync.catalog.part("skins"))
    .filter((skin) => !skin.isReward)
    .slice(0, 9);
  for (const [gap, offers] of [
    [0, [0, 1, 2, 3]],
    [1, [0, 1, 4, 5]],
    [2, [0, 6, 7, 8]],
  ]) {
    skipTime(gap * DAY);
    phone.standIn.pinOffers(
      id,
      offers.map((index) => skins[index].id),
    );
    await refreshStore(phone.sync, id);
  }
  return skins;
}

async function press(button) {
  fireEvent.press(button);
  await wait();
}

const rowsOf = (text) => screen.queryAllByRole("button", { name: text });

test("acceptance check 10: three days of stores give three dots, and the right Most seen counts", async () => {
  const skins = await threeStores();
  await launchApp("/history");

  expect(screen.getAllByTestId("day-dot")).toHaveLength(3);
  const dotted = screen.getAllByLabelText(/store saved/);
  const [first, second, last] = dotted.map((day) =>
    Number(within(day).getByText(/\d+/).props.children),
  );
  expect([second - first, last - first]).toEqual([1, 3]);

  expect(screen.getByText("in 3 stores")).toBeTruthy();
  const counted = rowsOf(/^Last on/).map((row) => [
    skins.findIndex(({ name }) => within(row).queryByText(name)),
    within(row).getByText(/×$/).props.children,
  ]);
  expect(counted).toEqual([
    [0, "3×"],
    [1, "2×"],
    ...[6, 7, 8, 4, 5, 2, 3].map((index) => [index, "1×"]),
  ]);
});

test("a tapped day lists its offers, which open the skin, and an empty day says why", async () => {
  const skins = await threeStores();
  await launchApp("/history");
  const offered = () =>
    rowsOf(/VP$/).map((row) =>
      skins.findIndex(({ name }) => within(row).queryByText(name)),
    );
  expect(screen.getByRole("heading", { name: "Today" })).toBeTruthy();
  expect(offered()).toEqual([0, 6, 7, 8]);

  await press(screen.getAllByLabelText(/no store/)[0]);
  expect(screen.getByText(/^History begins on the day/)).toBeTruthy();
  expect(offered()).toEqual([]);

  await press(screen.getAllByLabelText(/store saved/)[1]);
  expect(offered()).toEqual([0, 1, 4, 5]);
  await press(rowsOf(/VP$/)[2]);
  expect(screen).toHavePathname(`/skin/${skins[4].id}`);
});

test("the months run from the first store to today", async () => {
  await threeStores();
  skipTime(25 * DAY);
  await launchApp("/history");
  expect(screen.getByLabelText("Next month")).toBeDisabled();
  expect(screen.getAllByTestId("day-dot")).toHaveLength(1);
  await press(screen.getByLabelText("Previous month"));
  expect(screen.getAllByTestId("day-dot")).toHaveLength(3);
  expect(screen.getByLabelText("Previous month")).toBeDisabled();
});

test("with no store saved, it says how history begins", async () => {
  const phone = await newPhone();
  await phone.signIn();
  phone.standIn.setFault("offline", true);
  await launchApp("/history");
  expect(screen.getByText("No stores saved yet")).toBeTruthy();
});
