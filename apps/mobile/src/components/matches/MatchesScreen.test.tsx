import {
  appSync,
  killApp,
  launchApp,
  setAppState,
  setOffline,
  skipTime,
  usedPhone,
  wait,
} from "@test/app";
import { act, fireEvent, screen } from "expo-router/testing-library";

import { DAY, MINUTE } from "@companion/core/time";
import { riotError } from "@companion/stand-in/http";
import { addMatch, setMatchCount } from "@companion/stand-in/matches/script";
import { AGENTS, MAPS } from "@companion/stand-in/world/game";
import { switchAccount } from "@companion/sync/accounts/accounts";
import { matchRows } from "@companion/sync/matches/records";

async function phoneWith(...chosen) {
  const { phone, accountId } = await usedPhone({ skinCount: 40 });
  const { standIn } = phone;
  setMatchCount(standIn, 0);
  const add = (match) =>
    addMatch(standIn, standIn.player(0), {
      agentId: AGENTS[0].id,
      mapPath: MAPS[0].path,
      ...match,
    });
  const calls = (pattern) =>
    standIn.requests.filter(({ url }) => pattern.test(url.href)).length;
  return { phone, standIn, accountId, add, calls, matches: chosen.map(add) };
}

const row = (name) => screen.getByRole("button", { name });
const rows = () => screen.queryAllByTestId("match-row");

async function press(element) {
  fireEvent.press(element);
  await wait();
}

async function pullToRefresh() {
  await act(async () =>
    screen.getByTestId("match-list").props.refreshControl.props.onRefresh(),
  );
  await wait(3000);
}

test("rows give the result in words, under the day's record and net RR, and open their match", async () => {
  const { matches } = await phoneWith(
    {
      ending: "overtime",
      won: true,
      rrEarned: 21,
      stats: { kills: 21, deaths: 14, assists: 5 },
    },
    { ending: "surrender", won: false, rrEarned: -16 },
    { ending: "dodge", rrEarned: -3 },
    { ending: "draw", rrEarned: -5 },
    { ending: "remake" },
    { queue: "deathmatch" },
  );
  await launchApp("/matches");
  await wait();

  expect(screen.getByText("Platinum 2 · 61 RR")).toBeOnTheScreen();
  expect(screen.getByText("Today")).toBeOnTheScreen();
  expect(screen.getByText("1 W 1 L 1 D · −3 RR")).toBeOnTheScreen();
  expect(screen.getByText(/^Dodge/)).toBeOnTheScreen();
  for (const name of [
    /^Loss by surrender \d–10/,
    /^Draw 14–14.*−5 RR/,
    /^Remake/,
    /^\d+\w\w of 12, Deathmatch/,
  ])
    expect(row(name)).toBeOnTheScreen();
  await press(
    row(
      /^Win 14–12, Competitive, Ascent, Jett, .*21 kills, 14 deaths, 5 assists, \+21 RR/,
    ),
  );
  expect(screen).toHavePathname(`/match/${matches[0].id}`);
});

test("rows appear with their RR while details, names and rank all hang", async () => {
  const { standIn } = await phoneWith(
    { won: true, rrEarned: 19 },
    { won: false },
  );
  standIn.intercept(
    /match-details|name-service|players\/[^/]+$/,
    () => new Promise(() => {}),
  );
  await launchApp("/matches");
  expect(rows()).toHaveLength(2);
  expect(
    row(/^Waiting for details, Competitive, Ascent.*\+19 RR/),
  ).toBeOnTheScreen();
  expect(
    screen.getByText("Saving matches to this phone: 0 of 2"),
  ).toBeOnTheScreen();
});

test("a missing and an unreadable match are marked in their own rows", async () => {
  const { standIn, matches } = await phoneWith({ won: true }, {}, {});
  standIn.intercept(
    new RegExp(matches[1].id),
    riotError(404, "RESOURCE_NOT_FOUND"),
  );
  standIn.intercept(new RegExp(matches[2].id), { status: 200, body: "[]" });
  await launchApp("/matches");
  for (const name of [/^Win/, /^Not ready yet/, /^Could not be read/])
    expect(row(name)).toBeOnTheScreen();
  expect(screen.queryByText("Retry")).toBeNull();
});

test("a pull to refresh brings the match just played, and the rank that it gave", async () => {
  const { add } = await phoneWith({ won: true, rrEarned: 20 });
  await launchApp("/matches");
  expect(screen.getByText("Platinum 2 · 84 RR")).toBeOnTheScreen();
  add({ won: true, rrEarned: 22 });
  await pullToRefresh();
  expect(row(/\+22 RR, promoted/)).toBeOnTheScreen();
  expect(screen.getByText("Platinum 3 · 6 RR")).toBeOnTheScreen();
});

test("offline after a kill, the saved rows and rank show with the reason, and reconnecting catches up", async () => {
  const { add } = await phoneWith({ won: true, rrEarned: 20 });
  await launchApp("/matches");
  killApp();
  skipTime(20 * MINUTE);
  add({});
  await setOffline(true);
  await launchApp("/matches");
  await setOffline(true);
  expect(rows()).toHaveLength(1);
  expect(screen.getByText("Platinum 2 · 84 RR")).toBeOnTheScreen();
  expect(screen.getByText(/No connection/)).toBeOnTheScreen();

  await setOffline(false);
  await wait();
  expect(rows()).toHaveLength(2);
  expect(screen.queryByText(/No connection/)).toBeNull();
});

test("a full disk is named, and a retry goes on once there is room", async () => {
  const { phone } = await phoneWith({ won: true });
  phone.storage.beforeWrite = (key) => {
    if (key.includes("/match/")) throw new Error("disk is full");
  };
  await launchApp("/matches");
  expect(screen.getByText(/storage failed or is full/)).toBeOnTheScreen();
  phone.storage.beforeWrite = () => {};
  await press(screen.getByText("Retry"));
  expect(row(/^Win/)).toBeOnTheScreen();
});

test("a rate limit counts down, and the rows then fill by themselves", async () => {
  const { standIn } = await phoneWith({ won: true });
  standIn.intercept(/match-details/, { status: 429, body: "" }, 1);
  await launchApp("/matches");
  expect(screen.getByText(/Trying again in (29|30) s/)).toBeOnTheScreen();
  await wait(31_000);
  expect(row(/^Win/)).toBeOnTheScreen();
});

test("filters for mode, agent and map combine, and offer only what was played", async () => {
  await phoneWith(
    {},
    { agentId: AGENTS[1].id },
    { agentId: AGENTS[1].id, mapPath: MAPS[1].path },
    { queue: "swiftplay" },
  );
  await launchApp("/matches");
  const pick = async (chip, choice) => {
    await press(row(chip));
    await press(screen.getByRole("radio", { name: choice }));
  };
  await pick(/^Mode/, /Competitive/);
  expect(rows()).toHaveLength(3);
  await pick(/^Agent/, /Omen/);
  expect(rows()).toHaveLength(2);
  await pick(/^Map/, /Bind/);
  expect(rows()).toHaveLength(1);
  await press(row(/^Mode/));
  expect(screen.queryByRole("radio", { name: /Swiftplay/ })).toBeNull();
});

test("a player with no matches is unranked, and is told what to do", async () => {
  await phoneWith();
  await launchApp("/matches");
  expect(screen.getByText("Unranked")).toBeOnTheScreen();
  expect(screen.getByText("No matches yet")).toBeOnTheScreen();
});

test("a match that arrives after a switch is saved under its own account, and is not shown for the other", async () => {
  const { phone, standIn, accountId, matches } = await phoneWith({});
  const otherId = await phone.signIn(standIn.player(1));
  await switchAccount(phone.sync, accountId);
  let release;
  const held = new Promise((resolve) => (release = resolve));
  standIn.intercept(new RegExp(matches[0].id), (_, usual) => held.then(usual));
  await launchApp("/matches");
  await act(() => switchAccount(appSync(), otherId));
  release();
  await wait();
  expect(rows()).toHaveLength(0);
  const [saved] = await matchRows.readAll(appSync().records, accountId);
  expect(saved.summary.id).toBe(matches[0].id);
});

test("on the Store, the archive catches up after a head start, slowly, and again on a later open", async () => {
  const { accountId, add, calls } = await phoneWith({}, {}, {});
  await launchApp("/");
  await wait(3000);
  expect(calls(/match-|mmr/)).toBe(0);
  await wait(2000);
  expect(calls(/match-details/)).toBe(1);
  await wait(5000);
  expect(calls(/match-details/)).toBe(3);

  await setAppState("background");
  skipTime(20 * MINUTE);
  add({});
  await setAppState("active");
  await wait(6000);
  const saved = await matchRows.readAll(appSync().records, accountId);
  expect(saved.filter(({ summary }) => summary)).toHaveLength(4);
});

test("an account that is never switched to has its matches saved too, once a day", async () => {
  const { phone, standIn, accountId, calls } = await phoneWith({});
  const otherId = await phone.signIn(standIn.player(1));
  await switchAccount(phone.sync, accountId);
  const { id } = addMatch(standIn, standIn.player(1));
  const lists = () => calls(new RegExp(`history/${otherId}`));
  await launchApp("/");
  await wait(10_000);
  const [saved] = await matchRows.readAll(appSync().records, otherId);
  expect([saved.summary.id, lists()]).toEqual([id, 1]);

  for (const [away, listed] of [
    [20 * MINUTE, 1],
    [DAY, 2],
  ]) {
    await setAppState("background");
    skipTime(away);
    await setAppState("active");
    await wait(10_000);
    expect(lists()).toBe(listed);
  }
});
