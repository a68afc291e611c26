import assert from "node:assert/strict";
import { test } from "node:test";

import { json, riotError } from "@companion/stand-in/http";
import { historyOf } from "@companion/stand-in/matches/schedule";

import { archivePhone } from "../demo/archive-phone";
import { namePlayers } from "./names";
import { openMatch } from "./open-match";

test("a synced match opens offline after a restart, with its names and no request", async () => {
  const { phone, standIn, id, sync, rows } = await archivePhone(2);
  await sync();
  await phone.restart();
  standIn.setFault("offline", true);
  standIn.requests.length = 0;
  const matchId = (await rows())[0]!.id;

  const match = await openMatch(phone.sync, id, matchId.toUpperCase());
  await namePlayers(phone.sync, id, [matchId]);
  assert.equal(
    match.players.find(({ puuid }) => puuid === id)?.name,
    "Demo Main",
  );
  assert.equal(standIn.requests.length, 0);
});

test("opening a match that was marked missing downloads it and fills its row", async () => {
  const { phone, standIn, id, sync, rows } = await archivePhone(1);
  standIn.intercept(/match-details/, riotError(404, "RESOURCE_NOT_FOUND"), 1);
  await sync();
  const [marked] = await rows();
  assert.equal(marked?.problem?.kind, "missing");

  await openMatch(phone.sync, id, marked.id);
  const [filled] = await rows();
  assert.equal(filled?.problem, null);
  assert.equal(filled.summary?.id, marked.id);
});

test("a match opened while the sync runs is downloaded once", async () => {
  const { phone, standIn, player, id, sync, calls } = await archivePhone(4);
  const last = historyOf(standIn, player).at(-1)!;
  await Promise.all([sync(), openMatch(phone.sync, id, last.id)]);
  assert.equal(calls(last.id), 1);
});

test("a link that is not a match's id is refused without a request", async () => {
  const { phone, id, calls } = await archivePhone(1);
  await assert.rejects(openMatch(phone.sync, id, "../wallet"), {
    kind: "invalid",
  });
  assert.equal(calls("pvp.net"), 0);
});

test("blank names cost one name-service call, and one that stays blank is not asked for again", async () => {
  const { phone, standIn, player, id, calls } = await archivePhone(1);
  const matchId = historyOf(standIn, player)[0]!.id;
  await openMatch(phone.sync, id, matchId);
  standIn.intercept(
    /name-service/,
    json([{ Subject: id, GameName: " Me ", TagLine: "EU" }]),
  );
  await namePlayers(phone.sync, id, [matchId]);
  await namePlayers(phone.sync, id, [matchId]);

  const { players } = await openMatch(phone.sync, id, matchId);
  assert.deepEqual(
    players.map(({ name }) => name),
    ["Me", ...Array(9).fill("")],
  );
  assert.equal(calls("name-service"), 1);
});

test("names are asked for five matches at a time, and a failed lookup is made up by the next sync", async () => {
  const { phone, standIn, id, sync, rows, calls } = await archivePhone(10);
  standIn.intercept(/name-service/, { status: 500, body: "" }, 1);
  await sync();
  assert.equal(calls("name-service"), 1);
  await sync();
  assert.equal(calls("name-service"), 3);
  const { players } = await openMatch(
    phone.sync,
    id,
    (await rows()).at(-1)!.id,
  );
  assert.ok(players.every(({ name }) => name !== null));
});
