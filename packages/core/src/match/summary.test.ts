import assert from "node:assert/strict";
import { test } from "node:test";

import fc from "fast-check";
import * as v from "valibot";

import { anyMatch, QUICK, sampleMatch, sampleRound } from "./samples";
import { isAveraged, MatchSummarySchema, summarize } from "./summary";

const rounds = (...winners) => winners.map((winner) => sampleRound({ winner }));

test("the two sides of a match have opposite results and scores", () => {
  const opposite = { win: "loss", loss: "win", draw: "draw" };
  fc.assert(
    fc.property(anyMatch, (match) => {
      const own = summarize(match, "player-0");
      const other = summarize(match, "player-9");
      assert.equal(other.result, opposite[own.result]);
      assert.deepEqual(other.score, [own.score[1], own.score[0]]);
      assert.ok(own.totals.kastRounds <= own.totals.rounds);
      assert.deepEqual(v.parse(MatchSummarySchema, own), own);
    }),
    QUICK,
  );
});

test("a matchmade game that ended within two rounds is a remake, and is not averaged", () => {
  const remake = summarize(sampleMatch(rounds(0, 0)), "player-0");
  assert.equal(remake.result, "remake");
  assert.equal(isAveraged(remake), false);
  assert.equal(
    summarize(sampleMatch(rounds(0, 0, 0)), "player-0").result,
    "win",
  );
});

test("a short custom game is no remake", () => {
  assert.equal(
    summarize(sampleMatch(rounds(0), { isCustom: true }), "player-0").result,
    "win",
  );
});

test("someone who did not play has no result and no totals", () => {
  const summary = summarize(sampleMatch(rounds(0, 0, 0)), "spectator");
  assert.deepEqual(
    [summary.result, summary.score, summary.totals],
    ["none", null, null],
  );
  assert.equal(isAveraged(summary), false);
});

test("an unfinished match with no winner is not a draw", () => {
  const match = sampleMatch(rounds(0, 1, 0, 1), { completion: "unfinished" });
  assert.equal(summarize(match, "player-0").result, "none");
});

test("players level on points share a place", () => {
  const base = sampleMatch(rounds(0));
  const points = [40, 31, 31, 20, 9, 8, 7, 6, 5, 4];
  const match = {
    ...base,
    kind: "free-for-all",
    teams: points.map((score) => ({ won: score === 40, score, mvp: null })),
    players: base.players.map((player, team) => ({ ...player, team })),
  };
  const places = [0, 1, 2, 3].map(
    (seat) => summarize(match, `player-${seat}`).placement.place,
  );
  assert.deepEqual(places, [1, 2, 2, 4]);
});
