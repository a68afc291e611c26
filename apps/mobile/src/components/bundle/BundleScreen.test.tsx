import { launchApp, usedPhone, wait } from "@test/app";
import { fireEvent, screen } from "expo-router/testing-library";

import { formatNumber } from "@companion/core/format";
import { storeRecord } from "@companion/sync/store/records";

test("a bundle lists every item with its price, under its total and discount", async () => {
  const { phone, accountId } = await usedPhone();
  const { bundles, items } = await phone.sync.records.read(
    storeRecord(accountId),
  );
  const [{ id, items: offers, totalPrice, basePrice, discountPct }] = bundles;
  await launchApp(`/bundle/${id}`);

  expect(screen.getByRole("heading", { name: items[id].name })).toBeTruthy();
  expect(
    screen.getByText(
      `${formatNumber(totalPrice)} VP ${formatNumber(basePrice)}`,
    ),
  ).toBeTruthy();
  expect(screen.getByText(`−${discountPct}%`)).toBeTruthy();
  for (const { itemId } of offers)
    expect(screen.getAllByText(items[itemId].name)).not.toEqual([]);
  expect(screen.getAllByText(/^[\d,]+ VP$/)).toHaveLength(4);
  expect(screen.getAllByText("0 VP 375")).toHaveLength(4);
  expect(screen.getByText("Gun buddy ×2")).toBeTruthy();

  fireEvent.press(screen.getByText(items[offers[0].itemId].name));
  await wait();
  expect(screen).toHavePathname(`/skin/${offers[0].itemId}`);
});

test("a bundle that has left the store says so, and leads to the Store", async () => {
  await usedPhone();
  await launchApp("/bundle/gone");
  expect(screen.getByText("This bundle is not on offer")).toBeTruthy();
  fireEvent.press(screen.getByText("Open the Store"));
  await wait();
  expect(screen).toHavePathname("/");
});
