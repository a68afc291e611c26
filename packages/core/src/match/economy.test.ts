import assert from "node:assert/strict";
import { test } from "node:test";

import fc from "fast-check";

import { buyResults, buyType, economyLines, meanSpend } from "./economy";
import { anyMatch, QUICK, sampleMatch, sampleRound, seated } from "./samples";

test("buy types change at 1,500 and 3,900", () => {
  assert.deepEqual(
    [1499, 1500, 3899, 3900].map((loadout) => buyType(loadout, false)),
    ["eco", "half", "half", "full"],
  );
});

test("each half opens with a pistol round, and overtime does not", () => {
  const pistols = (mode) => {
    const match = sampleMatch(
      Array.from({ length: 26 }, () => sampleRound()),
      { mode },
    );
    return economyLines(match, seated(match, 0))
      .filter(({ own }) => own.type === "pistol")
      .map(({ number }) => number);
  };
  assert.deepEqual(pistols("standard"), [1, 13]);
  assert.deepEqual(pistols("swiftplay"), [1, 5]);
});

test("the lobby average takes in everyone who played the round", () => {
  const round = sampleRound();
  round.buys[0] = { spent: 1700, loadout: 1700 };
  round.buys[9] = null;
  const match = sampleMatch([round]);
  assert.deepEqual(meanSpend(economyLines(match, seated(match, 0))), {
    player: 1700,
    lobby: 900,
    difference: 800,
  });
});

test("each team's buy reads the same from the other side, and every round has one result", () => {
  fc.assert(
    fc.property(anyMatch, (match) => {
      const own = economyLines(match, seated(match, 0));
      const other = economyLines(match, seated(match, 5));
      assert.deepEqual(
        own.map((line) => line.other),
        other.map((line) => line.own),
      );
      const counted = buyResults(own).reduce(
        (all, { won, lost }) => all + won + lost,
        0,
      );
      assert.equal(counted, own.filter((line) => line.own).length);
    }),
    QUICK,
  );
});
