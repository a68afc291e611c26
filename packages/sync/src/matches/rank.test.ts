import assert from "node:assert/strict";
import { test } from "node:test";

import { DAY, MINUTE } from "@companion/core/time";
import { addMatch, setMatchCount } from "@companion/stand-in/matches/script";

import { updateCatalog } from "../catalog/update-catalog";
import { archivePhone } from "../demo/archive-phone";
import { refreshRank } from "./rank";
import { readStats } from "./read-stats";
import { rankRecord } from "./records";

test("the rank is saved, and no request is made while it is fresh", async () => {
  const { phone, standIn, id, calls } = await archivePhone(40);
  const { tier, rr, peakTier } = await refreshRank(phone.sync, id);
  assert.deepEqual({ tier, rr }, { tier: 16, rr: 64 });
  assert.ok(peakTier >= 16);

  await phone.restart();
  await refreshRank(phone.sync, id);
  assert.equal(calls("/mmr/"), 1);
  standIn.advance(16 * MINUTE);
  await refreshRank(phone.sync, id);
  assert.equal(calls("/mmr/"), 2);
});

test("a new act with no games is unranked, with empty stats for the act", async () => {
  const { phone, standIn, id, sync } = await archivePhone(3);
  await sync();
  await refreshRank(phone.sync, id);
  assert.equal((await readStats(phone.sync, id, "act", null))?.matches, 3);

  setMatchCount(standIn, 0);
  standIn.advance(40 * DAY);
  await phone.signIn();
  const rank = await refreshRank(phone.sync, id);
  assert.equal(rank.tier, 0);
  assert.equal(await readStats(phone.sync, id, "act", null), null);
  assert.equal((await readStats(phone.sync, id, 20, null))?.matches, 3);
});

test("the catalog names the act when Riot's list of acts fails", async () => {
  const { phone, standIn, id } = await archivePhone(3);
  await updateCatalog(phone.sync);
  standIn.intercept(/content-service/, { status: 500, body: "" });
  const { act, tier } = await refreshRank(phone.sync, id);
  assert.deepEqual([act?.name, tier], ["Demo Act 21", 16]);
});

test("a failed refresh keeps the saved rank", async () => {
  const { phone, standIn, id } = await archivePhone(3);
  await refreshRank(phone.sync, id);
  standIn.setFault("maintenance", true);
  await assert.rejects(refreshRank(phone.sync, id, { force: true }), {
    kind: "maintenance",
  });
  assert.equal((await phone.sync.records.read(rankRecord(id)))?.tier, 16);
});

test("a tier that was reached and lost again stays the peak", async () => {
  const { phone, standIn, player, id, sync } = await archivePhone(0);
  addMatch(standIn, player, { ending: "draw", rrEarned: 40 });
  addMatch(standIn, player, { won: false, rrEarned: -20 });
  await sync();
  const { tier, peakTier } = await refreshRank(phone.sync, id);
  assert.deepEqual({ tier, peakTier }, { tier: 16, peakTier: 17 });
});
