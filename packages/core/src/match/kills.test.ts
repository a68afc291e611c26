import assert from "node:assert/strict";
import { test } from "node:test";

import fc from "fast-check";

import { earnsKast } from "./kills";
import {
  anyMatch,
  anySeat,
  sampleKill as kill,
  QUICK,
  sampleMatch,
  sampleRound,
} from "./samples";

function earns(seat, ...kills) {
  const round = sampleRound({ kills });
  return earnsKast(sampleMatch([round]), round, seat);
}

test("surviving earns KAST, and dying for nothing does not", () => {
  assert.equal(earns(0, kill(1000, 5, 1)), true);
  assert.equal(earns(0, kill(1000, 5, 0)), false);
});

test("a kill or an assist earns KAST", () => {
  assert.equal(earns(0, kill(500, 0, 6), kill(9000, 5, 0)), true);
  assert.equal(
    earns(0, kill(500, 1, 6, { assistants: [0] }), kill(9000, 5, 0)),
    true,
  );
});

test("a death is traded up to 5,000 ms later and no more", () => {
  assert.equal(earns(0, kill(1000, 5, 0), kill(6000, 1, 5)), true);
  assert.equal(earns(0, kill(1000, 5, 0), kill(6001, 1, 5)), false);
});

test("only the killer's death trades", () => {
  assert.equal(earns(0, kill(1000, 5, 0), kill(2000, 1, 6)), false);
});

test("an enemy killed by their own side earns no assist and no trade", () => {
  assert.equal(
    earns(0, kill(1000, 5, 0), kill(2000, 6, 5, { assistants: [0] })),
    false,
  );
  assert.equal(earns(0, kill(1000, 5, 0), kill(2000, 5, 5)), false);
});

test("a team kill earns nothing, and a death by the spike is not survival", () => {
  assert.equal(earns(0, kill(500, 0, 1), kill(9000, 5, 0)), false);
  assert.equal(earns(0, kill(90_000, 0, 0, { weapon: "spike" })), false);
});

test("one more kill of an enemy always earns KAST", () => {
  fc.assert(
    fc.property(anyMatch, anySeat, (match, seat) =>
      match.rounds.every((round) => {
        const kills = [kill(0, seat, (seat + 5) % 10), ...round.kills];
        return earnsKast(match, { ...round, kills }, seat);
      }),
    ),
    QUICK,
  );
});
