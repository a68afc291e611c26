import assert from "node:assert/strict";
import { test } from "node:test";

import fc from "fast-check";

import { duelMatrix, hardestFirst, mostOften } from "./duels";
import { sum } from "./formulas";
import {
  anyMatch,
  anySeat,
  sampleKill as kill,
  QUICK,
  sampleMatch,
  sampleRound,
  seated,
} from "./samples";

test("duels won add up to kills, and read the same from the other side", () => {
  fc.assert(
    fc.property(anyMatch, anySeat, (match, seat) => {
      const [{ player, duels }] = duelMatrix(match, seated(match, seat));
      assert.equal(sum(duels.map(({ won }) => won)), player.stats.kills);
      for (const { opponent, won, lost } of duels) {
        const back = duelMatrix(match, opponent)[0].duels.find(
          (duel) => duel.opponent.seat === seat,
        );
        assert.deepEqual([back.won, back.lost], [lost, won]);
      }
    }),
    QUICK,
  );
});

test("all who won most duels are named, and nobody when none was lost", () => {
  const kills = [
    kill(1, 5, 0),
    kill(2, 6, 0),
    kill(3, 1, 0),
    kill(4, 0, 0),
    kill(5, 0, 5),
  ];
  const match = sampleMatch([sampleRound({ kills })]);
  const duelsOf = (seat) => duelMatrix(match, seated(match, seat))[0].duels;
  assert.deepEqual(
    mostOften(duelsOf(0), "lost").map(({ opponent }) => opponent.seat),
    [5, 6],
  );
  assert.equal(hardestFirst(duelsOf(0))[0].opponent.seat, 6);
  assert.deepEqual(mostOften(duelsOf(2), "lost"), []);
});
