import { launchApp, usedPhone, wait } from "@test/app";
import { fireEvent, screen } from "expo-router/testing-library";

async function openFeedback(answer) {
  process.env.EXPO_PUBLIC_RELAY_URL = "https://relay.test";
  const { phone } = await usedPhone();
  await phone.secrets.set(
    "relay-identity",
    '{"v":1,"data":{"id":"a","token":"t"}}',
  );
  phone.standIn.intercept(/relay\.test/, answer);
  await launchApp("/feedback");
  return phone;
}

test("1,000 emoji are sent whole, and outlive a failure and a kill", async () => {
  const text = "🔥".repeat(1000);
  const phone = await openFeedback({ status: 503, body: "" });
  fireEvent.changeText(screen.getByLabelText("Your feedback"), text);
  fireEvent.press(screen.getByRole("button", { name: "Send feedback" }));
  await wait();
  const { body } = phone.standIn.requests.find(
    ({ url }) => url.pathname === "/feedback",
  );
  expect(JSON.parse(body).text).toBe(text);

  await launchApp("/feedback");
  expect(screen.getByDisplayValue(text)).toBeOnTheScreen();
  expect(screen.getByText("1,000 / 1,000")).toBeOnTheScreen();
});

test("a vote that is refused says why, and stays off", async () => {
  const body =
    '{"code":"NOT_FOUND","message":"That feature is not open for voting."}';
  await openFeedback(({ method }) =>
    method === "PUT" ? { status: 404, body } : { status: 503, body: "" },
  );
  const toggle = () => screen.getByRole("checkbox", { name: /Light theme/ });
  fireEvent.press(toggle());
  await wait();
  expect(screen.getByText(/not open for voting/)).toBeOnTheScreen();
  expect(toggle()).not.toBeChecked();
});
