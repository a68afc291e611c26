import assert from "node:assert/strict";
import { test } from "node:test";

import fc from "fast-check";

import {
  anyMatch,
  QUICK,
  sampleKill,
  sampleMatch,
  sampleRound,
} from "@companion/core/match/samples";
import { summarize } from "@companion/core/match/summary";

import { TestPhone } from "../demo/test-phone";
import { SET_ASIDE } from "../records/records";
import { matchRecord } from "./records";
import { MOST_STORED_BYTES, readMatch, saveMatch } from "./saved-match";

const ACCOUNT = "account";
const KEY = matchRecord(ACCOUNT, "match").key;

/** Nine kills a round, and players with the longest names that Riot allows. */
function longMatch(rounds) {
  const position = { x: -9000, y: 9000 };
  const kills = Array.from({ length: 9 }, (_, index) =>
    sampleKill(9000 * index, index, 9 - index, {
      assistants: [1],
      killerPosition: position,
      victimPosition: position,
    }),
  );
  const round = sampleRound({
    kills,
    damage: Array(10).fill(150),
    plant: { at: 50_000, by: 0, site: "A", position },
  });
  const match = sampleMatch(Array(rounds).fill(round));
  const id = (seat) => String(seat).repeat(36);
  const players = match.players.map((player, seat) => ({
    ...player,
    puuid: id(seat),
    agentId: id(seat),
    name: "名".repeat(16),
    tag: "名".repeat(5),
  }));
  return { ...match, players };
}

test("a saved match reads back exactly", async () => {
  const { sync } = await TestPhone.create();
  await fc.assert(
    fc.asyncProperty(anyMatch, async (match) => {
      await saveMatch(sync, ACCOUNT, match);
      assert.deepEqual(await readMatch(sync, ACCOUNT, match.id), match);
    }),
    QUICK,
  );
});

test("a match is its account's own, and is not kept in memory", async () => {
  const { sync } = await TestPhone.create();
  await saveMatch(sync, ACCOUNT, longMatch(3));
  assert.equal(await readMatch(sync, "another", "match"), null);
  assert.equal(sync.records.peek(matchRecord(ACCOUNT, "match")), undefined);
});

test("36 rounds fit in 16 KB whole, and 70 fit by giving up positions only", async () => {
  const { sync, storage } = await TestPhone.create();
  for (const [rounds, keepsPositions] of [
    [36, true],
    [70, false],
  ]) {
    const match = longMatch(rounds);
    await saveMatch(sync, ACCOUNT, match);
    const saved = await readMatch(sync, ACCOUNT, "match");
    const { puuid } = match.players[0];
    assert.ok(Buffer.byteLength(storage.values.get(KEY)) <= MOST_STORED_BYTES);
    assert.deepEqual(summarize(saved, puuid), summarize(match, puuid));
    assert.equal(
      saved.rounds[0].kills[0].killerPosition !== null,
      keepsPositions,
    );
  }
});

test("a full disk gives a clear message and keeps the saved match", async () => {
  const { sync, storage } = await TestPhone.create();
  await saveMatch(sync, ACCOUNT, longMatch(3));
  storage.beforeWrite = () => {
    throw new Error("database or disk is full");
  };
  await assert.rejects(saveMatch(sync, ACCOUNT, longMatch(4)), {
    kind: "storage",
  });
  assert.equal((await readMatch(sync, ACCOUNT, "match")).rounds.length, 3);
});

test("a damaged record is set aside and reads as not saved", async () => {
  const { sync, storage } = await TestPhone.create();
  await saveMatch(sync, ACCOUNT, longMatch(3));
  const damaged = storage.values
    .get(KEY)
    .replace('"rounds":["', '"rounds":["?');
  storage.values.set(KEY, damaged);
  assert.equal(await readMatch(sync, ACCOUNT, "match"), null);
  assert.equal(storage.values.get(`${KEY}${SET_ASIDE}0`), damaged);
});
