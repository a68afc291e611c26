import assert from "node:assert/strict";
import { test } from "node:test";

import fc from "fast-check";

import { byPeriod, formatRoundTime, roundLines, timeline } from "./rounds";
import {
  anyMatch,
  anySeat,
  sampleKill as kill,
  QUICK,
  sampleMatch,
  sampleRound,
  seated,
} from "./samples";
import { openerAttacks } from "./sides";

test("the running score ends at the match's score, and the periods add up to it", () => {
  fc.assert(
    fc.property(anyMatch, anySeat, (match, seat) => {
      const player = seated(match, seat);
      const lines = roundLines(match, player);
      const score = [player.team, 1 - player.team].map(
        (team) => match.teams[team].score,
      );
      assert.deepEqual(lines.at(-1).score, score);
      assert.equal(
        byPeriod(lines).reduce((won, period) => won + period.won, 0),
        score[0],
      );
    }),
    QUICK,
  );
});

test("sides swap at each mode's half, and every round in overtime", () => {
  const sides = (mode, ...indices) =>
    indices.map((index) => openerAttacks(mode, index));
  assert.deepEqual(sides("standard", 11, 12, 23, 24, 25, 26), [
    true,
    false,
    false,
    true,
    false,
    true,
  ]);
  assert.deepEqual(sides("swiftplay", 3, 4), [true, false]);
  assert.deepEqual(sides("spike-rush", 2, 3), [true, false]);
  assert.deepEqual(sides("other", 0), [null]);
});

test("a timeline orders kills, plant and defuse, and notes what each kill was", () => {
  const round = sampleRound({
    kills: [
      kill(1000, 5, 0),
      kill(3000, 1, 5),
      kill(40_000, 6, 7),
      kill(50_000, 2, 8),
      kill(70_000, 3, 3),
    ],
    plant: { at: 30_000, by: 1, site: "A", position: null },
    defuse: { at: 60_000, by: 6 },
  });
  assert.deepEqual(
    timeline(sampleMatch([round]), round).map(
      (event) => event.note ?? event.type,
    ),
    ["first-kill", "trade", "plant", "team-kill", "kill", "defuse", "self"],
  );
});

test("round time reads as minutes and seconds", () => {
  assert.equal(formatRoundTime(67_900), "1:07");
});
