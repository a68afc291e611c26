import assert from "node:assert/strict";
import { test } from "node:test";

import { lastStand } from "./clutches";
import { sampleKill as kill, sampleMatch, sampleRound } from "./samples";

const fourDown = [1, 2, 3, 4].map((seat) => kill(10_000 + seat, 9, seat));

function standOf(more) {
  const round = sampleRound(more);
  return lastStand(sampleMatch([round]), round, 0);
}

test("a clutch counts the enemies alive when the last teammate fell", () => {
  const kills = [kill(1, 0, 5), kill(2, 0, 6), ...fourDown, kill(20_000, 0, 7)];
  assert.deepEqual(standOf({ kills }), { seat: 0, against: 3, won: true });
});

test("a last player who dies still clutches if the spike wins the round", () => {
  const kills = [...fourDown, kill(20_000, 9, 0)];
  assert.equal(standOf({ kills, ending: "detonation" }).won, true);
  assert.equal(standOf({ kills, winner: 1 }).won, false);
});

test("deaths after the round is decided start no clutch", () => {
  const bySpike = [1, 2, 3, 4].map((seat) =>
    kill(90_000, seat, seat, { weapon: "spike" }),
  );
  assert.equal(standOf({ kills: bySpike }), null);
  assert.equal(standOf({ kills: fourDown, defuse: { at: 9000, by: 0 } }), null);
});

test("a revived teammate counts as alive until their second death", () => {
  const kills = [...fourDown, kill(15_000, 0, 5), kill(20_000, 9, 1)];
  assert.deepEqual(standOf({ kills }), { seat: 0, against: 4, won: true });
});
