import assert from "node:assert/strict";
import { test } from "node:test";

import { DAY } from "@companion/core/time";
import { json } from "@companion/stand-in/http";
import { addMatch } from "@companion/stand-in/matches/script";

import { archivePhone } from "../demo/archive-phone";
import { readMatch } from "../match/saved-match";
import { SET_ASIDE } from "../records/records";
import { matchRows } from "./records";

/** A phone with 3 matches saved and 22 new ones, short ones for speed, at Riot. */
async function behindByTwoPages() {
  const made = await archivePhone(3);
  const { standIn, player, sync } = made;
  await sync();
  standIn.advance(3_600_000);
  const start = standIn.now();
  for (let hours = 1; hours <= 22; hours++)
    addMatch(standIn, player, {
      ending: "remake",
      startedAt: start - hours * 1_800_000,
    });
  // Hundreds of syncs follow, so each reply is made once.
  const replies = new Map<string, { status: number; body: string }>();
  standIn.intercept(/match-details/, async ({ url }, usual) => {
    if (!replies.has(url.href)) replies.set(url.href, await usual());
    return replies.get(url.href)!;
  });
  return made;
}

const archiveIn = (values: Map<string, string>) =>
  Object.fromEntries(
    [...values]
      .filter(([key]) => /\/(matches|match|rr)\//.test(key))
      .map(([key, text]) => [key, JSON.parse(text)]),
  );

test("a kill at any storage write loses nothing, leaves no gap and repeats no download", async () => {
  const { phone, standIn, id, sync, rows, calls } = await behindByTwoPages();
  const { storage } = phone;
  const before = new Map(storage.values);
  const { clockOffset } = standIn.state;
  let writes = 0;
  storage.beforeWrite = () => void writes++;
  await sync();
  const whole = archiveIn(storage.values);
  assert.ok(writes > 60);

  for (let fatal = 0; fatal < writes; fatal++) {
    storage.values.clear();
    before.forEach((value, key) => storage.values.set(key, value));
    standIn.state.clockOffset = clockOffset;
    await phone.restart();
    let count = 0;
    storage.beforeWrite = () => {
      if (count++ >= fatal) throw new Error("killed");
    };
    await assert.rejects(sync(), { kind: "storage" });
    // What was still running dies with the process.
    await new Promise((resolve) => setImmediate(resolve));

    storage.beforeWrite = () => {};
    await phone.restart();
    for (const row of await rows())
      if (row.summary)
        assert.ok(await readMatch(phone.sync, id, row.id), `write ${fatal}`);
    const saved = [...storage.values.keys()].filter((key) =>
      key.includes("/match/"),
    );
    standIn.requests.length = 0;
    await sync();
    assert.equal(calls("match-details"), 25 - saved.length, `write ${fatal}`);
    assert.deepEqual(archiveIn(storage.values), whole, `write ${fatal}`);
  }
});

test("a full disk gives a clear message, stops the downloads and loses nothing saved", async () => {
  const { phone, standIn, sync, rows, calls } = await behindByTwoPages();
  phone.storage.beforeWrite = (key) => {
    if (key.includes("/match/")) throw new Error("database or disk is full");
  };
  standIn.requests.length = 0;
  await assert.rejects(sync(), { message: /storage failed or is full/ });
  assert.equal(calls("match-details"), 2);
  assert.equal((await rows()).filter(({ summary }) => summary).length, 3);
  assert.ok((await rows()).every(({ problem }) => problem === null));
});

test("going offline halfway marks no row, and the next sync finishes", async () => {
  const { standIn, sync, rows } = await behindByTwoPages();
  await assert.rejects(
    sync({
      onProgress: (progress) =>
        standIn.setFault("offline", (progress?.done ?? 0) >= 6),
    }),
    { kind: "offline" },
  );
  assert.ok((await rows()).every(({ problem }) => problem === null));
  await sync();
  assert.equal((await rows()).filter(({ summary }) => summary).length, 25);
});

test("a damaged piece of the list is set aside and rebuilt from the saved matches", async () => {
  const { phone, standIn, id, sync, rows, calls } = await archivePhone(30);
  await sync();
  const before = await rows();
  const oldest = (await matchRows.chunkNames(phone.sync.records, id)).at(-1)!;
  const { key } = matchRows.chunk(id, oldest);
  phone.storage.values.set(key, '{"v":1,"data":[{"id"');
  await phone.restart();
  standIn.advance(7 * DAY);
  standIn.requests.length = 0;
  await sync();

  assert.ok(phone.storage.values.has(`${key}${SET_ASIDE}0`));
  assert.deepEqual((await rows()).slice(-30), before);
  assert.equal(calls(before.at(-1)!.id), 0);
});

test("a list reply of an unknown shape is an error, and is not taken for an empty history", async () => {
  const { standIn, sync, rows } = await archivePhone(3);
  for (const answer of [
    { status: 200, body: "<html>" },
    json({}),
    json({ History: [{ id: 1 }] }),
  ]) {
    standIn.intercept(/match-history/, answer, 1);
    await assert.rejects(sync(), { kind: "unreadable" });
  }
  await sync();
  assert.equal((await rows()).length, 3);
});
