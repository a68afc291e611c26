import assert from "node:assert/strict";
import { test } from "node:test";

import { NO_FILTER } from "@companion/core/matches/filter";
import { DAY, HOUR, MINUTE, SECOND } from "@companion/core/time";
import { json, riotError } from "@companion/stand-in/http";
import { historyOf, stillKept } from "@companion/stand-in/matches/schedule";
import {
  addMatch,
  forgetMatchesBefore,
  setMatchCount,
} from "@companion/stand-in/matches/script";
import { recordingsFromEnv } from "@companion/stand-in/replay/folder";

import { removeAccount } from "../accounts/remove-account";
import { archivePhone } from "../demo/archive-phone";
import { readMatch } from "../match/saved-match";
import { refreshRank } from "./rank";
import { readMatchList } from "./read-list";
import { readRrChange } from "./rr";
import type { SyncProgress } from "./run";
import { syncMatches } from "./sync-matches";

const ids = (list: { id: string }[]) => list.map(({ id }) => id);

test("a first sync backfills every match and RR update that Riot has", async () => {
  const { phone, standIn, player, id, sync, rows, updates, calls } =
    await archivePhone(120);
  await sync();

  assert.deepEqual(ids(await rows()), ids(historyOf(standIn, player)));
  assert.ok((await rows()).every(({ summary }) => summary));
  const ranked = stillKept(standIn, player).filter(
    ({ queue }) => queue === "competitive",
  );
  assert.deepEqual(
    (await updates()).map(({ earned }) => earned),
    ranked.map(({ rrEarned }) => rrEarned),
  );
  assert.equal(calls("match-details"), 120);
  for (const row of await rows()) {
    const match = await readMatch(phone.sync, id, row.id);
    assert.ok(match?.players.every(({ name }) => name !== null));
  }
});

test("the first 20 complete rows take two list calls and 20 detail calls", async () => {
  const { sync, calls } = await archivePhone(45);
  let atTwenty = 0;
  await sync({
    onProgress(progress) {
      if (progress?.done === 20)
        atTwenty ||= calls("match-history|competitiveupdates|match-details");
    },
  });
  assert.equal(atTwenty, 22);
});

test("rows are saved from the list before any details arrive", async () => {
  const { standIn, sync, rows } = await archivePhone(25);
  let early: Awaited<ReturnType<typeof rows>> = [];
  standIn.intercept(
    /match-details/,
    async (_, usual) => ((early = await rows()), usual()),
    1,
  );
  await sync();
  assert.equal(early.length, 20);
  assert.ok(early.every(({ summary }) => summary === null));
});

test("no row waits for names or for the RR list", async () => {
  const { standIn, sync, rows } = await archivePhone(20);
  let release = () => {};
  const held = new Promise<void>((resolve) => (release = resolve));
  standIn.intercept(/name-service|competitiveupdates/, (_, usual) =>
    held.then(usual),
  );
  let done = 0;
  await sync({
    onProgress: (progress) => progress?.done === 20 && ((done = 20), release()),
  });
  assert.equal(done, 20);
  assert.equal((await rows()).filter(({ summary }) => summary).length, 20);
});

test("a sync with nothing new makes two list calls, and none while fresh", async () => {
  const { phone, standIn, id, sync, calls } = await archivePhone(45);
  await sync();
  standIn.requests.length = 0;
  await syncMatches(phone.sync, id);
  assert.equal(calls("pvp.net"), 0);
  await sync();
  assert.equal(calls("pvp.net"), 2);
});

test("28 matches played between two opens all arrive, with RR", async () => {
  const { phone, standIn, player, id, sync, rows, calls } =
    await archivePhone(25);
  await sync();
  standIn.advance(HOUR);
  const added = Array.from({ length: 28 }, () => addMatch(standIn, player));
  standIn.requests.length = 0;
  await sync();

  assert.equal((await rows()).filter(({ summary }) => summary).length, 53);
  assert.equal(calls("match-details"), 28);
  for (const match of added)
    assert.equal(
      await readRrChange(phone.sync, id, match.id, match.startedAt),
      match.rrEarned,
    );
});

test("a match that ends while the list is being paged leaves no gap", async () => {
  const { standIn, player, sync, rows } = await archivePhone(45);
  standIn.intercept(
    /history.*startIndex=20/,
    (_, usual) => (addMatch(standIn, player), usual()),
    1,
  );
  await sync();
  await sync();
  assert.deepEqual(ids(await rows()), ids(historyOf(standIn, player)));
});

test("local matches stay when the server's list shrinks", async () => {
  const { standIn, sync, rows } = await archivePhone(25);
  await sync();
  const before = await rows();
  standIn.advance(8 * DAY);
  forgetMatchesBefore(standIn, standIn.now());
  await sync();
  assert.deepEqual(await rows(), before);
});

test("a list that was short for a while is mended within a week", async () => {
  const { standIn, player, sync, rows } = await archivePhone(30);
  forgetMatchesBefore(standIn, standIn.now() - DAY);
  await sync();
  forgetMatchesBefore(standIn, 0);
  standIn.advance(7 * DAY);
  await sync();
  assert.deepEqual(ids(await rows()), ids(historyOf(standIn, player)));
});

test("a 400 past the last page is the end of either list, not an error", async () => {
  const { standIn, player, sync, rows, updates, calls } = await archivePhone(0);
  for (let count = 0; count < 20; count++) addMatch(standIn, player);
  standIn.intercept(/history.*startIndex=0/, async (_, usual) =>
    json({ ...JSON.parse((await usual()).body), Total: 99 }),
  );
  await sync();
  assert.equal(calls("startIndex=20"), 2);
  assert.equal((await rows()).length, 20);
  assert.equal((await updates()).length, 20);
});

test("a server that repeats one page for ever does not hold the sync", async () => {
  const { standIn, sync, calls } = await archivePhone(45);
  let first: string | undefined;
  standIn.intercept(/competitiveupdates/, async (_, usual) => ({
    status: 200,
    body: (first ??= (await usual()).body),
  }));
  await sync();
  assert.equal(calls("competitiveupdates"), 2);
});

test("a console match is ranked, and a queue never seen is still listed", async () => {
  const { phone, standIn, player, id, sync } = await archivePhone(0);
  addMatch(standIn, player, {
    queue: "console_competitive",
    rrEarned: 17,
    won: true,
  });
  addMatch(standIn, player, { queue: "brand_new_mode" });
  await sync();
  const list = (mode: string | null) =>
    readMatchList(phone.sync, id, { ...NO_FILTER, mode }, 20);

  assert.equal(
    (await list(null)).entries.filter(({ kind }) => kind === "match").length,
    2,
  );
  const [day, match, ...rest] = (await list("competitive")).entries;
  assert.equal(day?.kind === "day" && day.netRr, 17);
  assert.equal(
    match?.kind === "match" && match.row.queue,
    "console_competitive",
  );
  assert.deepEqual(rest, []);
  assert.ok((await refreshRank(phone.sync, id)).tier > 0);
});

test("a missing, an unreadable and a failing match are each marked in their own row", async () => {
  const { standIn, player, sync, rows } = await archivePhone(12);
  const played = ids(historyOf(standIn, player));
  const answers = [
    riotError(404, "RESOURCE_NOT_FOUND"),
    { status: 200, body: '{"matchInfo":' },
    { status: 500, body: "" },
  ];
  answers.forEach((answer, index) =>
    standIn.intercept(new RegExp(played[index + 1]!), answer),
  );
  await sync();
  assert.deepEqual(
    (await rows()).slice(0, 5).map(({ problem }) => problem?.kind),
    [undefined, "missing", "unreadable", "failed", undefined],
  );
  assert.equal((await rows()).filter(({ summary }) => summary).length, 9);
});

test("a match that Riot did not have ready is fetched by the next sync, and an expired one is left for a day", async () => {
  const { standIn, player, sync, rows, calls } = await archivePhone(3);
  const [, expired] = historyOf(standIn, player);
  const young = addMatch(standIn, player);
  standIn.intercept(
    new RegExp(young.id),
    riotError(404, "RESOURCE_NOT_FOUND"),
    1,
  );
  standIn.intercept(
    new RegExp(expired!.id),
    riotError(404, "RESOURCE_NOT_FOUND"),
  );
  await sync();
  standIn.advance(MINUTE);
  await sync();
  assert.ok((await rows())[0]?.summary);
  assert.equal(calls(expired!.id), 1);
  standIn.advance(DAY);
  await sync();
  assert.equal(calls(expired!.id), 2);
});

test("when every download fails the run gives up early, and the next one fills every row", async () => {
  const { standIn, sync, rows, calls } = await archivePhone(25);
  const undo = standIn.intercept(/match-details/, {
    status: 502,
    body: "<html>",
  });
  await assert.rejects(sync(), { kind: "unavailable" });
  assert.equal(calls("match-details"), 4);
  undo();
  await sync();
  assert.equal(
    (await rows()).filter((row) => row.summary && !row.problem).length,
    25,
  );
});

test("a failing RR list is reported after every row is filled, and is caught up later", async () => {
  const { standIn, sync, rows, updates } = await archivePhone(25);
  const undo = standIn.intercept(/competitiveupdates/, {
    status: 500,
    body: "",
  });
  await assert.rejects(sync(), { kind: "unavailable" });
  assert.equal((await rows()).filter(({ summary }) => summary).length, 25);
  undo();
  await sync();
  assert.ok((await updates()).length > 15);
});

test("a rate limit is waited out for 30 seconds, in view, and the sync goes on", async () => {
  const { standIn, sync, rows } = await archivePhone(4);
  standIn.intercept(/match-details/, { status: 429, body: "" }, 1);
  const waits: number[] = [];
  await sync({
    isWatched: () => false,
    onProgress: (progress) =>
      progress?.resumesAt && waits.push(progress.resumesAt - standIn.now()),
  });
  assert.equal(waits.length, 1);
  assert.ok(Math.abs(waits[0]! - 30 * SECOND) < 2 * SECOND);
  assert.equal((await rows()).filter(({ summary }) => summary).length, 4);
});

test("downloads are paced, and more slowly while nobody is looking", async () => {
  const gapsWhen = async (isWatched: boolean) => {
    const { standIn, sync } = await archivePhone(6);
    const times: number[] = [];
    standIn.intercept(
      /match-details/,
      (_, usual) => (times.push(standIn.now()), usual()),
    );
    await sync({ isWatched: () => isWatched });
    return times.slice(1).map((time, index) => time - times[index]!);
  };
  assert.deepEqual(await gapsWhen(true), [0, 300, 0, 300, 0]);
  assert.deepEqual(await gapsWhen(false), [1500, 1500, 1500, 1500, 1500]);
});

test("progress counts up to the number of new matches, and then ends", async () => {
  const { sync } = await archivePhone(23);
  const heard: (SyncProgress | null)[] = [];
  await sync({ onProgress: (progress) => heard.push(progress) });
  assert.deepEqual(heard.findLast(Boolean), {
    done: 23,
    total: 23,
    resumesAt: null,
  });
  assert.equal(heard.at(-1), null);
});

test("two callers share one sync", async () => {
  const { sync, calls } = await archivePhone(4);
  await Promise.all([sync(), sync()]);
  assert.equal(calls("match-history|match-details"), 5);
});

test("an account removed during a sync leaves nothing behind", async () => {
  const { phone, standIn, id, sync } = await archivePhone(8);
  standIn.intercept(
    /match-details/,
    async (_, usual) => (await removeAccount(phone.sync, id), usual()),
    1,
  );
  await assert.rejects(sync(), { kind: "signed-out" });
  assert.deepEqual(
    [...phone.storage.values.keys()].filter((key) => key.includes(id)),
    [],
  );
});

test("a player with no matches syncs to an empty list", async () => {
  const { phone, standIn, id, sync } = await archivePhone(1);
  setMatchCount(standIn, 0);
  await sync();
  assert.deepEqual(await readMatchList(phone.sync, id, NO_FILTER, 20), {
    entries: [],
    hasMore: false,
  });
});

const recordings = recordingsFromEnv();

test(
  "a replay lists every recorded match, the one without teams or rounds too",
  { skip: !recordings },
  async () => {
    const { phone, id, sync, rows, updates } = await archivePhone(0, {
      recordings,
    });
    await sync();
    const files = recordings!.files.filter((file) =>
      file.startsWith("matches/"),
    );
    assert.equal(
      (await rows()).filter(({ summary }) => summary).length,
      files.length,
    );
    assert.equal((await updates())[0]?.earned, -11);
    assert.equal((await refreshRank(phone.sync, id)).peakTier, 7);
  },
);
