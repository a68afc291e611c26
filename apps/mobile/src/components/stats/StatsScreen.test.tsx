import { launchApp, setOffline, usedPhone, wait } from "@test/app";
import { fireEvent, screen } from "expo-router/testing-library";

import { addMatch, setMatchCount } from "@companion/stand-in/matches/script";
import { seedMatches } from "@companion/sync/demo/seed-matches";

async function openStatsAfter(...chosen) {
  const { standIn } = (await usedPhone({ skinCount: 40 })).phone;
  setMatchCount(standIn, 0);
  for (const match of chosen) addMatch(standIn, standIn.player(0), match);
  await launchApp("/stats");
}

const expectMetrics = (...labels) =>
  labels.forEach((label) =>
    expect(screen.getByLabelText(label)).toBeOnTheScreen(),
  );

async function press(text) {
  fireEvent.press(screen.getByText(text));
  await wait();
}

test("acceptance check 4: matches at 20/10, 10/0 and 5/15 show a K/D of 1.40", async () => {
  await openStatsAfter(
    { won: false, rrEarned: -17, stats: { kills: 20, deaths: 10, assists: 5 } },
    { won: true, rrEarned: 20, stats: { kills: 10, deaths: 0, assists: 5 } },
    { won: true, rrEarned: 23, stats: { kills: 5, deaths: 15, assists: 5 } },
  );
  expect(screen.getByText("3 matches")).toBeOnTheScreen();
  expectMetrics(
    "K/D: 1.40",
    "KDA: 2.00",
    "Win rate: 67%",
    "Net RR: +26",
    "Avg. gain: +21.5",
    "Avg. loss: −17.0",
    "Current: 2 wins in a row",
    "Worst: 1 loss in a row",
  );
});

test("with no match there is an empty state", async () => {
  await openStatsAfter();
  expect(screen.getByText("No matches yet")).toBeOnTheScreen();
});

test("a player with only deathmatches is offered all modes, where undefined figures are dashes", async () => {
  await openStatsAfter({ queue: "deathmatch" });
  await press("Show the last 20 in all modes");
  expectMetrics(
    "Win rate: –",
    "ACS: –",
    "ADR: –",
    "KAST: –",
    "Headshot rate: –",
  );
  expect(screen.queryByText("Rank rating")).toBeNull();
});

test("every range works offline, and says how many matches it covers", async () => {
  const { phone } = await usedPhone({ skinCount: 40 });
  await seedMatches(phone.sync, phone.standIn, phone.standIn.player(0), 90);
  await setOffline(true);
  await launchApp("/stats");
  expect(screen.getByText("20 matches")).toBeOnTheScreen();
  await press("Last 50");
  expect(screen.getByText("50 matches")).toBeOnTheScreen();
  await press("This act");
  expect(screen.getByText("60 matches")).toBeOnTheScreen();
  expect(screen.getAllByText("won")).toHaveLength(6);
});
