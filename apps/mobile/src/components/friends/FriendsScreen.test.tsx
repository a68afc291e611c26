import { Share } from "react-native";

import {
  appSync,
  launchApp,
  setAppState,
  setOffline,
  skipTime,
  usedPhone,
  wait,
} from "@test/app";
import { act, fireEvent, screen } from "expo-router/testing-library";

import { DAY } from "@companion/core/time";
import { removeAccount } from "@companion/sync/accounts/remove-account";
import { friendsRecord, relayRecord } from "@companion/sync/relay/records";
import { storeRecord } from "@companion/sync/store/records";
import { enterDemo, leaveDemo } from "@/lib/runtime/launch";
import { useRuntimeState } from "@/lib/runtime/runtime";

const json = (body) => ({ status: 200, body: JSON.stringify(body) });
const hang = () => new Promise(() => {});
const tap = async (name) => {
  fireEvent.press(screen.getByRole("button", { name }));
  await wait();
};

beforeEach(() => {
  process.env.EXPO_PUBLIC_RELAY_URL = "https://relay.test";
});

/** A phone that has a friend. The real relay cannot run in Jest, so `answer` scripts it. */
async function pairedPhone() {
  const { phone, accountId } = await usedPhone();
  const { records } = phone.sync;
  const { offers } = await records.read(storeRecord(accountId));
  const store = { date: "2027-01-06", offers, streakCount: 12 };
  const friends = [{ friendId: "b", displayName: "Ben", pairedAt: 1, store }];
  await phone.secrets.set(
    "relay-identity",
    '{"v":1,"data":{"id":"a","token":"t"}}',
  );
  await records.write(friendsRecord, friends);
  await records.write(relayRecord, {
    ...relayRecord.format.empty,
    hasIdentity: true,
    displayName: "Ana",
    sharedAccountId: accountId,
  });

  const relay = {
    answer: ({ method }) => json(method === "GET" ? { friends } : { ok: true }),
    shares: () =>
      phone.standIn.requests.filter(
        ({ url }) => url.pathname === "/shared-store",
      ),
  };
  phone.standIn.intercept(/relay\.test/, (request) => relay.answer(request));
  return { phone, accountId, relay };
}

test("with no relay address, both screens say so", async () => {
  delete process.env.EXPO_PUBLIC_RELAY_URL;
  await usedPhone();
  for (const route of ["/friends", "/feedback"]) {
    await launchApp(route);
    expect(screen.getByText("No relay is set up")).toBeOnTheScreen();
  }
});

test("opening the app, Friends or Feedback sends nothing to the relay", async () => {
  const { phone } = await usedPhone();
  for (const route of ["/", "/friends", "/feedback"]) await launchApp(route);
  expect(screen.getByText("More languages")).toBeOnTheScreen();
  const hosts = phone.standIn.requests.map(({ url }) => url.hostname);
  expect(hosts).not.toContain("relay.test");
});

test("the Store does not wait for a relay that hangs", async () => {
  const { phone, accountId, relay } = await pairedPhone();
  relay.answer = hang;
  await launchApp();
  const { offers, items } = await phone.sync.records.read(
    storeRecord(accountId),
  );
  expect(relay.shares()).toHaveLength(1);
  expect(screen.getByText(items[offers[0].skinLevelId].name)).toBeOnTheScreen();
});

test("after 10 s the last list stays with a retry, and an older store is labelled", async () => {
  const { relay } = await pairedPhone();
  const { answer } = relay;
  relay.answer = hang;
  skipTime(DAY);
  await launchApp("/friends");
  await wait(8000);
  expect(screen.queryByText(/took too long/)).toBeNull();
  await wait(2000);
  expect(screen.getByText(/took too long/)).toBeOnTheScreen();
  expect(screen.getByText(/^Older store, from /)).toBeOnTheScreen();
  expect(screen.getByText("12-day streak")).toBeOnTheScreen();

  relay.answer = answer;
  await tap("Retry");
  expect(screen.queryByText(/took too long/)).toBeNull();
});

test("a refused store is resent on the next open, and a new one follows the reset", async () => {
  const { relay } = await pairedPhone();
  const { answer } = relay;
  const reopen = () =>
    setAppState("background").then(() => setAppState("active"));
  relay.answer = () => ({ status: 503, body: "" });
  await launchApp();
  const refused = relay.shares().length;

  relay.answer = answer;
  await reopen();
  await reopen();
  expect(relay.shares()).toHaveLength(refused + 1);

  skipTime(DAY);
  await reopen();
  expect(JSON.parse(relay.shares().at(-1).body).date).toBe("2027-01-07");
});

test("removing the shared account withdraws its store, though it was the last account", async () => {
  const { accountId, relay } = await pairedPhone();
  await launchApp();
  await act(() => removeAccount(appSync(), accountId));
  await wait();
  expect(relay.shares().at(-1).method).toBe("DELETE");
});

test("the last account removed offline has its store withdrawn from Welcome, on reconnecting", async () => {
  const { phone, accountId, relay } = await pairedPhone();
  await launchApp();
  await setOffline(true);
  await act(() => removeAccount(appSync(), accountId));
  await launchApp();
  expect(screen).toHavePathname("/welcome");
  phone.standIn.requests.length = 0;
  await setOffline(false);
  await wait();
  expect(relay.shares().map(({ method }) => method)).toEqual(["DELETE"]);
});

test.each([
  ["deletes its identity at the relay", () => json({ ok: true }), false],
  ["does not wait for a relay that hangs, and keeps the token", hang, true],
])("leaving the demo %s", async (_, answer, isKept) => {
  const { phone, relay } = await pairedPhone();
  const identity = '{"v":1,"data":{"id":"d","token":"demo-token"}}';
  await phone.secrets.set("demo.relay-identity", identity);
  await launchApp();
  await act(enterDemo);
  await act(() =>
    useRuntimeState.getState().runtime.demo.setFault("offline", true),
  );
  await wait();
  relay.answer = answer;
  await act(leaveDemo);
  await wait();
  const deletions = phone.standIn.requests.filter(
    ({ method, url }) => method === "DELETE" && url.pathname === "/me",
  );
  expect(deletions.map(({ headers }) => headers.authorization)).toEqual([
    "Bearer demo-token",
  ]);
  const inDemo = ({ values }) =>
    [...values.keys()].filter((key) => key.startsWith("demo."));
  expect(inDemo(phone.storage)).toEqual([]);
  expect(inDemo(phone.secrets)).toEqual(isKept ? ["demo.relay-identity"] : []);
  expect(phone.secrets.values.has("relay-identity")).toBe(true);
});

test("a new code goes to the share sheet", async () => {
  const { relay } = await pairedPhone();
  const share = jest.spyOn(Share, "share").mockResolvedValue({});
  await launchApp("/friends");
  relay.answer = () => json({ code: "ABCD2345", expiresAt: Date.now() + DAY });
  await tap("Create a code");
  await tap("Share");
  expect(share.mock.calls[0][0].message).toMatch(/ABCD-2345$/);
});
