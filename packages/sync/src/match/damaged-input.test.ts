import assert from "node:assert/strict";
import { test } from "node:test";

import fc from "fast-check";

import { Failure } from "@companion/core/failure";
import { duelMatrix } from "@companion/core/match/duels";
import {
  buyResults,
  economyLines,
  meanSpend,
} from "@companion/core/match/economy";
import { participants } from "@companion/core/match/match";
import {
  clutchLines,
  multiKills,
  sideLines,
  weaponLines,
} from "@companion/core/match/performance";
import { byPeriod, roundLines, timeline } from "@companion/core/match/rounds";
import { scoreboard } from "@companion/core/match/scoreboard";
import { summarize } from "@companion/core/match/summary";
import { parseMatch } from "@companion/riot/match/details";
import { detailsOf } from "@companion/stand-in/matches/details";
import { planMatch } from "@companion/stand-in/matches/plan";
import { StandIn } from "@companion/stand-in/stand-in";

import { decodeRecord, encodeRecord } from "../records/records";
import { packMatch, unpackMatch } from "./packed-match";
import { MATCH_FORMAT } from "./records";

const standIn = new StandIn({ clock: () => Date.UTC(2027, 0, 6) });
const REPLIES = ["spikerush", "swiftplay", "deathmatch"].map((queue) => {
  const plan = planMatch(queue, { queue, startedAt: standIn.now() });
  const played = { ...plan, pointsBefore: 900, pointsAfter: 900 };
  const { kills, ...reply } = detailsOf(standIn, standIn.player(0), played, {
    isLean: true,
  });
  return JSON.stringify(reply);
});

const JUNK = [
  undefined,
  null,
  "",
  "Red",
  "__proto__",
  -1,
  -0.4,
  0,
  0.5,
  1e8,
  1e300,
  true,
  [],
  [null],
  {},
];
const anyMutation = fc.record({
  path: fc.array(fc.nat(999), { minLength: 1, maxLength: 8, size: "max" }),
  junk: fc.constantFrom(...JUNK),
  doubles: fc.boolean(),
});

/** Walks down by the path, then replaces the value or repeats it in its list. */
function mutate(node, { path: [step, ...path], junk, doubles }) {
  const keys = Object.keys(node);
  const key = keys[step % keys.length];
  const child = node[key];
  if (path.length > 0 && child && typeof child === "object")
    mutate(child, { path, junk, doubles });
  else if (doubles && Array.isArray(node)) node.push(structuredClone(child));
  else node[key] = structuredClone(junk);
}

function everyFigure(match) {
  const players = participants(match);
  return [players[0], players.at(-1)].filter(Boolean).map((player) => {
    const economy = economyLines(match, player);
    return [
      summarize(match, player.puuid),
      byPeriod(roundLines(match, player)),
      match.rounds.map((round) => timeline(match, round)),
      [economy, meanSpend(economy), buyResults(economy)],
      [
        scoreboard,
        duelMatrix,
        weaponLines,
        sideLines,
        multiKills,
        clutchLines,
      ].map((of) => of(match, player)),
    ];
  });
}

function assertFinite(value) {
  JSON.stringify(value, (key, part) => {
    if (typeof part === "number") assert.ok(Number.isFinite(part), key);
    return part;
  });
}

test("a mutated reply is refused clearly, or is stored whole and gives finite figures", () => {
  const seen = { read: 0, refused: 0 };
  fc.assert(
    fc.property(
      fc.constantFrom(...REPLIES),
      fc.array(anyMutation, { minLength: 1, maxLength: 4 }),
      (text, mutations) => {
        const reply = JSON.parse(text);
        mutations.forEach((mutation) => mutate(reply, mutation));
        let match;
        try {
          match = parseMatch(JSON.stringify(reply));
        } catch (error) {
          assert.ok(
            error instanceof Failure && error.kind === "unreadable",
            error,
          );
          return void seen.refused++;
        }
        seen.read++;
        const stored = decodeRecord(
          MATCH_FORMAT,
          encodeRecord(MATCH_FORMAT, packMatch(match)),
        );
        assert.deepEqual(
          JSON.parse(JSON.stringify(unpackMatch(stored))),
          JSON.parse(JSON.stringify(match)),
        );
        assertFinite(everyFigure(match));
      },
    ),
    { seed: 4, numRuns: 400 },
  );
  assert.ok(seen.read > 50 && seen.refused > 50, JSON.stringify(seen));
});

test("a record whose numbers were scrambled still opens with finite figures", () => {
  const packed = packMatch(parseMatch(REPLIES[1]));
  fc.assert(
    fc.property(
      fc.array(fc.stringMatching(/^[A-Za-z0-9+/]{0,200}$/, { size: "max" })),
      (rounds) => assertFinite(everyFigure(unpackMatch({ ...packed, rounds }))),
    ),
    { seed: 4, numRuns: 50 },
  );
});
