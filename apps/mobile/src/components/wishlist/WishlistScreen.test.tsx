import { appSync, launchApp, newPhone, usedPhone, wait } from "@test/app";
import { act, fireEvent, screen } from "expo-router/testing-library";

import { ownedSkinsOf } from "@companion/stand-in/store/storefront";
import { skinsOf } from "@companion/stand-in/world/skins";
import { switchAccount } from "@companion/sync/accounts/accounts";
import { setWished, wishlistRecord } from "@companion/sync/wishlist/wishlist";

async function press(name, role = "button") {
  fireEvent.press(screen.getByRole(role, { name }));
  await wait();
}

async function type(text) {
  fireEvent.changeText(screen.getByLabelText("Skin name"), text);
  await wait();
}

const listed = () =>
  screen
    .queryAllByRole("button", { name: /^Remove .* from wishlist$/ })
    .map(({ props }) => props.accessibilityLabel.slice(7, -14));

async function wishing(pick) {
  const { phone, accountId } = await usedPhone();
  const skins = pick(phone.standIn);
  for (const { id } of skins) {
    await setWished(phone.sync, accountId, id, true);
    phone.standIn.advance(1000);
  }
  return { phone, names: skins.map(({ name }) => name) };
}

test("a skin is found by loosely typed words, wished for, and listed", async () => {
  await usedPhone();
  await launchApp("/wishlist");
  await press("Find skins");
  expect(screen.getByText("1,400 skins")).toBeTruthy();
  expect(screen.getAllByRole("button", { name: /^Add / }).length).toBeLessThan(
    60,
  );
  await type("  GHOST cafe noir ");
  await press("Add Café Noir Ghost to wishlist");
  await press("Back");
  expect(listed()).toEqual(["Café Noir Ghost"]);
});

test("filters narrow the search, and an empty result offers a way out", async () => {
  const { phone } = await usedPhone();
  await launchApp("/search");
  await press(/^Owned: /);
  await press("Owned", "radio");
  const owned = ownedSkinsOf(phone.standIn, phone.standIn.player(0));
  expect(screen.getByText(`${owned.length} skins`)).toBeTruthy();
  await press(/^Weapon: /);
  await press("Odin", "radio");
  await type("vandal");
  await press("Show all skins");
  expect(screen.getByText("1,400 skins")).toBeTruthy();
});

test("with no catalog and no network, Search says why it is empty", async () => {
  const phone = await newPhone();
  await phone.signIn();
  phone.standIn.setFault("offline", true);
  await launchApp("/search");
  expect(screen.getByText("No catalog yet")).toBeTruthy();
  phone.standIn.setFault("offline", false);
  await press("Retry");
  expect(screen.getByText("1,400 skins")).toBeTruthy();
});

test("a removal can be undone, which puts the wish back in its place", async () => {
  const { phone, names } = await wishing((standIn) =>
    skinsOf(standIn).slice(4, 7),
  );
  await launchApp("/wishlist");
  const ref = wishlistRecord(phone.standIn.player(0).puuid);
  const before = appSync().records.peek(ref);
  await press(`Remove ${names[1]} from wishlist`);
  expect(listed()).toEqual([names[2], names[0]]);
  await press("Undo");
  expect(listed()).toContain(names[1]);
  expect(appSync().records.peek(ref)).toEqual(before);
});

test("a removal that cannot be saved keeps the wish and says so", async () => {
  const { phone, names } = await wishing((standIn) => [skinsOf(standIn)[1]]);
  await launchApp("/wishlist");
  phone.storage.beforeWrite = () => {
    throw new Error("The disk is full.");
  };
  await press(`Remove ${names[0]} from wishlist`);
  expect(listed()).toEqual(names);
  expect(screen.getByText(/storage failed or is full/)).toBeTruthy();
});

test("rewards and owned skins are marked, and each account has its own list", async () => {
  const { phone } = await wishing((standIn) => [
    skinsOf(standIn).find(({ theme }) => theme.isReward),
    ownedSkinsOf(standIn, standIn.player(0))[0],
  ]);
  const second = await phone.signIn(phone.standIn.player(1));
  await switchAccount(phone.sync, phone.standIn.player(0).puuid);
  await launchApp("/wishlist");
  expect(screen.getByText("Pass reward: never in the store")).toBeTruthy();
  expect(screen.getByText("Owned: no more alerts")).toBeTruthy();
  await act(() => switchAccount(appSync(), second));
  await wait();
  expect(screen.getByText("No wishes yet")).toBeTruthy();
});
