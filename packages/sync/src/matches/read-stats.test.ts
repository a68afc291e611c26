import assert from "node:assert/strict";
import { test } from "node:test";

import { DAY } from "@companion/core/time";
import { addMatch } from "@companion/stand-in/matches/script";

import { archivePhone } from "../demo/archive-phone";
import { seedMatches } from "../demo/seed-matches";
import { refreshRank } from "./rank";
import { readStats } from "./read-stats";

test("acceptance check 4: matches at 20/10, 10/0 and 5/15 give a K/D of 1.40", async () => {
  const { phone, standIn, player, id, sync } = await archivePhone(0);
  for (const [kills, deaths] of [
    [20, 10],
    [10, 0],
    [5, 15],
  ])
    addMatch(standIn, player, { stats: { kills, deaths } });
  await sync();
  standIn.requests.length = 0;
  assert.equal((await readStats(phone.sync, id, 20, "competitive"))?.kd, 1.4);
  assert.equal(standIn.requests.length, 0);
});

test("a 14–14 draw with 29 rounds claimed, score 5,600 and −5 RR has ACS 200, and counts in net RR only", async () => {
  const { phone, standIn, player, id, sync } = await archivePhone(0);
  addMatch(standIn, player, {
    ending: "draw",
    rrEarned: -5,
    stats: { score: 5600 },
  });
  await sync();
  const stats = await readStats(phone.sync, id, 20, "competitive");
  assert.equal(stats?.acs, 200);
  assert.equal(stats.rr?.net, -5);
  assert.deepEqual(stats.tally, { wins: 0, losses: 0, draws: 1 });
  assert.equal(stats.winRate, null);
});

test("a remake is not averaged, and a dodge counts in net RR and not in the average loss", async () => {
  const { phone, standIn, player, id, sync } = await archivePhone(0);
  addMatch(standIn, player, { won: true, rrEarned: 20 });
  addMatch(standIn, player, { ending: "remake" });
  addMatch(standIn, player, { ending: "dodge", rrEarned: -4 });
  addMatch(standIn, player, { won: false, rrEarned: -18 });
  await sync();
  const stats = await readStats(phone.sync, id, 20, "competitive");
  assert.equal(stats?.matches, 2);
  assert.deepEqual(stats.rr, {
    net: -2,
    averageGain: 20,
    averageLoss: -18,
    dodges: 1,
  });
});

test("a deathmatch stays out of ACS, ADR, KAST and the win rate", async () => {
  const { phone, standIn, player, id, sync } = await archivePhone(0);
  addMatch(standIn, player);
  addMatch(standIn, player, { queue: "deathmatch" });
  await sync();
  const figures = async (mode: string | null) => {
    const stats = (await readStats(phone.sync, id, 20, mode))!;
    return [
      stats.matches,
      stats.acs,
      stats.adr,
      stats.kast,
      stats.winRate,
      stats.rr,
    ];
  };
  assert.deepEqual(await figures("deathmatch"), [
    1,
    null,
    null,
    null,
    null,
    null,
  ]);
  assert.deepEqual(await figures(null), [
    2,
    ...(await figures("competitive")).slice(1),
  ]);
});

test("each range covers its own matches, and reads no match's details", async () => {
  const { phone, standIn, player, id, rows, updates } = await archivePhone(140);
  await seedMatches(phone.sync, standIn, player, 140);
  const { act } = await refreshRank(phone.sync, id);
  for (const key of phone.storage.values.keys())
    if (key.includes("/match/")) phone.storage.values.delete(key);
  const read = (range: 20 | 50 | "act") =>
    readStats(phone.sync, id, range, "competitive");

  assert.equal((await read(20))?.matches, 20);
  assert.equal((await read(50))?.matches, 50);
  const inAct = <T extends { startedAt: number }>(list: T[]) =>
    list.filter(({ startedAt }) => startedAt >= act!.startsAt);
  assert.ok((await rows()).at(-1)!.startedAt < act!.startsAt - 2 * DAY);
  const played = inAct(await rows()).filter(
    (row) => row.queue === "competitive" && row.summary?.result !== "remake",
  );
  const stats = await read("act");
  assert.equal(stats?.matches, played.length);
  assert.equal(
    stats.rr?.net,
    inAct(await updates()).reduce((net, { earned }) => net + earned, 0),
  );
});
