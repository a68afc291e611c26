import { launchApp, setOffline, usedPhone, wait } from "@test/app";
import { router } from "expo-router";
import { fireEvent, screen } from "expo-router/testing-library";

import { addMatch, setMatchCount } from "@companion/stand-in/matches/script";

async function phoneAfter(chosen = {}) {
  const { phone } = await usedPhone();
  const { standIn } = phone;
  setMatchCount(standIn, 0);
  const { id } = addMatch(standIn, standIn.player(0), chosen);
  const calls = (pattern) =>
    standIn.requests.filter(({ url }) => pattern.test(url.pathname)).length;
  return { standIn, id, calls };
}

async function open(id) {
  await launchApp(`/match/${id}`);
  await wait(5000);
}

const tap = (role, name) => fireEvent.press(screen.getByRole(role, { name }));

test("a match is downloaded and named once, then opens offline on every tab", async () => {
  const { id, calls } = await phoneAfter({ won: true, rrEarned: 21 });
  await open(id);
  expect(screen.getByText(/^Win · .* · Competitive · \+21\sRR$/)).toBeTruthy();
  const labels = () =>
    screen
      .getAllByRole("button", { name: /K\/D\/A \d/ })
      .map(({ props }) => props.accessibilityLabel);
  const online = labels();
  expect(online).toHaveLength(10);

  await setOffline(true);
  await open(id);
  expect(labels()).toEqual(online);
  for (const [tab, text] of [
    ["Rounds", "On the map"],
    ["Duels", "Won most duels against you"],
    ["Performance", "Kills by weapon"],
    ["Economy", "Results by buy type"],
  ]) {
    tap("tab", tab);
    expect(screen.getByText(text)).toBeTruthy();
  }
  expect(calls(/match-details/)).toBe(1);
  expect(calls(/name-service/)).toBe(1);
});

test("an opponent's side turns the result round, drops the RR, and is what Share sends", async () => {
  const { standIn, id } = await phoneAfter({ won: true });
  await open(id);
  tap("button", /^View as/);
  fireEvent.press(screen.getAllByRole("radio").at(-1));
  expect(screen.getByText(/^Loss · .* · Competitive$/)).toBeTruthy();

  const push = jest.spyOn(router, "push").mockImplementation(() => {});
  tap("button", "Share");
  const [{ pathname, params }] = push.mock.lastCall;
  push.mockRestore();
  expect([pathname, params.kind, params.id]).toEqual(["/story", "match", id]);
  expect(params.player).not.toBe(standIn.player(0).puuid);
});

test("a round opens its own timeline", async () => {
  const { id } = await phoneAfter();
  await open(id);
  tap("tab", "Rounds");
  tap("button", /^Round 13,/);
  expect(screen.getByText(/^Round 13 · (Won|Lost)$/)).toBeTruthy();
  expect(screen.getAllByText(/First kill/)).toHaveLength(1);
});

test.each([
  [{ ending: "draw" }, /^Draw · /],
  [{ ending: "surrender", won: true }, /^Win by surrender · /],
  [{ ending: "remake" }, /^Remake$/],
  [{ ending: "overtime" }, / · Overtime$/],
  [{ queue: "deathmatch" }, /^\d+(st|nd|rd|th) of \d+$/],
])("the result of %j reads correctly", async (chosen, words) => {
  await open((await phoneAfter(chosen)).id);
  expect(screen.getByText(words)).toBeTruthy();
});

test("a match does not wait for names, and shows agents in their place", async () => {
  const { standIn, id } = await phoneAfter();
  standIn.intercept(/name-service/, () => new Promise(() => {}));
  await open(id);
  expect(screen.getAllByRole("button", { name: /K\/D\/A \d/ })).toHaveLength(
    10,
  );
  expect(screen.queryByText(/Unknown agent/)).toBeNull();
});

test("an unsaved match says why it cannot open offline, and a retry opens it", async () => {
  const { standIn, id } = await phoneAfter();
  standIn.setFault("offline", true);
  await open(id);
  expect(screen.getByText(/^No connection/)).toBeTruthy();
  standIn.setFault("offline", false);
  tap("button", "Retry");
  await wait();
  expect(screen.getByRole("tab", { name: "Scoreboard" })).toBeTruthy();
});

test("a match that Riot lacks, and a link to no match, each say so", async () => {
  await phoneAfter();
  await open("00000000-0000-0000-0000-000000000000");
  expect(screen.getByText("Riot does not have this match")).toBeTruthy();
  await open("nonsense");
  expect(screen.getByText("No such match")).toBeTruthy();
});
