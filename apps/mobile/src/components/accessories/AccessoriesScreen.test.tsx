import { launchApp, newPhone, usedPhone } from "@test/app";
import { screen } from "expo-router/testing-library";

test("accessories show their prices in Kingdom Credits and a countdown, offline too", async () => {
  const { phone } = await usedPhone();
  phone.standIn.setFault("offline", true);
  await launchApp("/accessories");
  for (const text of ["Player card", "Gun buddy", "Spray", "Title"])
    expect(screen.getByText(text)).toBeTruthy();
  for (const price of ["5,500", "6,500", "4,000", "3,000"])
    expect(screen.getByText(`${price} KC`)).toBeTruthy();
  expect(screen.getByText(/^Resets in (14 h|13 h 59 min)$/)).toBeTruthy();
  expect(screen.getByText(/as of/)).toBeTruthy();
});

test("a null accessory list is an empty state", async () => {
  const phone = await newPhone();
  await phone.signIn();
  phone.standIn.intercept(/storefront/, async (_, usual) => {
    const answer = await usual();
    const reply = JSON.parse(answer.body);
    reply.AccessoryStore.AccessoryStoreOffers = null;
    return { ...answer, body: JSON.stringify(reply) };
  });
  await launchApp("/accessories");
  expect(screen.getByText("No accessories right now")).toBeTruthy();
});

test("with no saved store and no connection, it offers a retry", async () => {
  const phone = await newPhone();
  await phone.signIn();
  phone.standIn.setFault("offline", true);
  await launchApp("/accessories");
  expect(screen.getByText(/^No connection/)).toBeTruthy();
  expect(screen.getByText("Retry")).toBeTruthy();
});
