import assert from "node:assert/strict";
import { test } from "node:test";

import fc from "fast-check";

import { sum } from "./formulas";
import {
  longestSpree,
  multiKills,
  sideLines,
  weaponLines,
} from "./performance";
import {
  anyMatch,
  anySeat,
  sampleKill as kill,
  QUICK,
  sampleMatch,
  sampleRound,
  seated,
} from "./samples";

test("kills by weapon and by side both add up to the player's kills", () => {
  fc.assert(
    fc.property(anyMatch, anySeat, (match, seat) => {
      const player = seated(match, seat);
      const sides = sideLines(match, player);
      assert.equal(
        sum(weaponLines(match, player).map(({ kills }) => kills)),
        player.stats.kills,
      );
      assert.equal(sum(sides.map(({ kills }) => kills)), player.stats.kills);
      assert.equal(sum(sides.map(({ deaths }) => deaths)), player.stats.deaths);
      assert.equal(sum(sides.map(({ rounds }) => rounds)), match.rounds.length);
    }),
    QUICK,
  );
});

test("kills that Riot counts and does not list go under other", () => {
  const match = sampleMatch([sampleRound({ kills: [kill(1, 0, 5)] })]);
  match.players[0].stats.kills = 4;
  assert.deepEqual(weaponLines(match, seated(match, 0)), [
    { weapon: "other", kills: 3, share: 75 },
    { weapon: "rifle", kills: 1, share: 25 },
  ]);
});

test("each round is one multi-kill, and six kills are an ace", () => {
  const killing = (count) =>
    sampleRound({
      kills: Array.from({ length: count }, (_, at) =>
        kill(at, 0, 5 + (at % 5)),
      ),
    });
  const match = sampleMatch([1, 2, 2, 4, 6].map(killing));
  assert.deepEqual(
    multiKills(match, seated(match, 0)).map(({ rounds }) => rounds),
    [2, 0, 1, 1],
  );
});

test("a spree ends at a death", () => {
  const kills = [kill(1, 0, 5), kill(2, 0, 6), kill(3, 5, 0), kill(4, 0, 5)];
  const match = sampleMatch([sampleRound({ kills })]);
  assert.equal(longestSpree(match, seated(match, 0)), 2);
});
