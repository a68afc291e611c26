import assert from "node:assert/strict";
import { test } from "node:test";

import { acs, adr, headshotRate, kast } from "@companion/core/match/formulas";
import {
  resultPhrase,
  resultTone,
  scoreText,
  weaponName,
} from "@companion/core/match/labels";
import { participants } from "@companion/core/match/match";
import { weaponLines } from "@companion/core/match/performance";
import { summarize } from "@companion/core/match/summary";
import { tabsOf } from "@companion/core/match/tabs";

import { fetchMatch, parseMatch } from "./details";
import {
  SAMPLE_PLAYERS,
  wireDamage,
  wireKill,
  wirePlayer,
  wireReply,
  wireRound,
  wireTeam,
} from "./sample-reply";

const times = (count, make) =>
  Array.from({ length: count }, (_, index) => make(index));
const summaryOf = (parts, info) =>
  summarize(parseMatch(wireReply(parts, info)), "red-1");
const withSheet = (sheet) => ({
  roundResults: [wireRound("Red", sheet), wireRound("Red"), wireRound("Red")],
});

test("a 14–14 draw that claims 29 rounds has an ACS of 200 and a neutral colour", () => {
  const summary = summaryOf(
    {
      teams: [wireTeam("Red", false, 14), wireTeam("Blue", false, 14)],
      roundResults: times(28, (index) => wireRound(index % 2 ? "Red" : "Blue")),
    },
    { completionState: "VoteDraw" },
  );
  assert.equal(acs(summary.totals), 200);
  assert.deepEqual(
    [summary.result, scoreText(summary), resultTone(summary)],
    ["draw", "14–14", "muted"],
  );
});

test("a surrender's padding is left out of every figure", () => {
  const padding = {
    ...wireRound("Red"),
    roundResult: "Surrendered",
    roundResultCode: "Surrendered",
  };
  const died = {
    kills: [wireKill("blue-1", "red-1")],
    damage: [wireDamage("blue-1", 100)],
  };
  const summary = summaryOf(
    {
      teams: [wireTeam("Red", true, 13, 10), wireTeam("Blue", false, 1)],
      roundResults: [
        ...times(11, (index) => wireRound(index ? "Red" : "Blue", died)),
        padding,
        padding,
        padding,
      ],
    },
    { completionState: "Surrendered" },
  );
  assert.equal(
    `${resultPhrase(summary)} ${scoreText(summary)}`,
    "Win by surrender 10–1",
  );
  assert.deepEqual(
    [acs, adr, kast].map((figure) => figure(summary.totals)),
    [5600 / 11, 100, 0],
  );
});

test("the spike's 999 and damage to a teammate are not in ADR, and every hit is in the headshot rate", () => {
  const { totals } = summaryOf(
    withSheet({
      kills: [wireKill("red-1", "red-1", "Bomb", "")],
      damage: [
        { ...wireDamage("red-1", 999), headshots: 0 },
        { ...wireDamage("red-2", 40), headshots: 0, legshots: 1 },
        wireDamage("blue-1", 150),
      ],
    }),
  );
  assert.deepEqual([adr(totals), headshotRate(totals)], [50, 50]);
});

test("upper-case weapon ids resolve, and an empty one gets an other row", () => {
  const kills = [
    wireKill("red-1", "blue-1", "Weapon", "ABC"),
    wireKill("red-1", "blue-2", "Weapon", ""),
    wireKill("red-1", "blue-2", "Ability", "GrenadeAbility"),
    wireKill("red-1", "red-2", "Melee", ""),
  ];
  const match = parseMatch(wireReply(withSheet({ kills })));
  const names = { weapons: { abc: { name: "Vandal" } } };
  assert.deepEqual(
    weaponLines(match, participants(match)[0]).map(({ weapon }) =>
      weaponName(names, weapon),
    ),
    ["Other", "Vandal", "Ability"],
  );
});

test("a deathmatch of 12 teams has a placement and no ACS, ADR or KAST", () => {
  const ids = times(12, (index) => `red-${index + 1}`);
  const summary = summaryOf(
    {
      players: ids.map((id) => wirePlayer(id, { teamId: id })),
      teams: ids.map((id, index) =>
        wireTeam(id, index === 1, 0, [30, 40, 35][index] ?? index),
      ),
      roundResults: [wireRound("red-2")],
    },
    { queueID: "deathmatch", gameMode: "/Game/GameModes/Deathmatch/Mode" },
  );
  assert.equal(`${resultPhrase(summary)} ${scoreText(summary)}`, "3rd of 12");
  assert.deepEqual(
    [acs, adr, kast].map((figure) => figure(summary.totals)),
    [null, null, null],
  );
});

test("a one-round mode never seen before is scored by points and is no remake", () => {
  const summary = summaryOf(
    {
      teams: [wireTeam("Red", true, 1, 50), wireTeam("Blue", false, 0, 41)],
      roundResults: [wireRound("Red")],
    },
    { queueID: "brand_new", gameMode: "/Game/GameModes/New/Mode" },
  );
  assert.deepEqual(
    [summary.kind, summary.result, summary.score],
    ["points", "win", [50, 41]],
  );
});

test("spectators are left out, and a match with no teams or rounds is still listed", () => {
  const spectator = wirePlayer("watcher", {
    teamId: "Neutral",
    stats: null,
    characterId: null,
  });
  const players = [spectator, ...SAMPLE_PLAYERS.map((id) => wirePlayer(id))];
  const watched = parseMatch(wireReply({ players }));
  assert.deepEqual(
    participants(watched).map(({ puuid }) => puuid),
    SAMPLE_PLAYERS,
  );

  const empty = parseMatch(
    wireReply({ players, teams: null, roundResults: null }, { queueID: "" }),
  );
  assert.equal(summarize(empty, "red-1").result, "none");
  assert.deepEqual(tabsOf(empty), ["scoreboard"]);
});

test("Riot's own word on who attacked beats the usual order of sides", () => {
  const roundResults = [
    wireRound("Red"),
    { ...wireRound("Red"), winningTeamRole: "Defender" },
  ];
  assert.deepEqual(
    parseMatch(wireReply({ roundResults })).rounds.map(
      ({ attacker }) => attacker,
    ),
    [0, 1],
  );
});

test("an unreadable reply is refused with its cause", () => {
  assert.throws(() => parseMatch("<html>"), {
    kind: "unreadable",
    message: /not JSON/,
  });
  assert.throws(() => parseMatch('{"httpStatus":404}'), {
    kind: "unreadable",
    message: /matchInfo/,
  });
  assert.throws(
    () =>
      parseMatch(
        wireReply(withSheet({ damage: [wireDamage("blue-1", "lots")] })),
      ),
    {
      message: /roundResults\.0\.playerStats\.0\.damage\.0\.damage/,
    },
  );
  assert.throws(
    () =>
      parseMatch(
        wireReply({ roundResults: times(201, () => wireRound("Red")) }),
      ),
    {
      message: /roundResults/,
    },
  );
});

test("a reply about another match is refused", async () => {
  const game = {
    puuid: "red-1",
    call: async () => ({ text: wireReply(), serverNow: 0 }),
  };
  assert.equal((await fetchMatch(game, "MATCH")).id, "match");
  await assert.rejects(fetchMatch(game, "another"), { kind: "unreadable" });
});
