import assert from "node:assert/strict";
import { test } from "node:test";

import fc from "fast-check";

import {
  anyMatch,
  anySeat,
  sampleKill as kill,
  QUICK,
  sampleMatch,
  sampleRound,
  seated,
} from "./samples";
import { scoreboard, scoreLines } from "./scoreboard";

const played = () =>
  sampleMatch([
    sampleRound({ kills: [kill(1, 1, 2), kill(2, 3, 5), kill(3, 3, 6)] }),
    sampleRound({ kills: [kill(1, 7, 3)] }),
    sampleRound(),
  ]);
const seatsWith = (match, has) =>
  scoreLines(match)
    .filter(has)
    .map(({ player }) => player.seat);

test("the viewer's team comes first, and each team is sorted by ACS", () => {
  fc.assert(
    fc.property(anyMatch, anySeat, (match, seat) => {
      const tables = scoreboard(match, seated(match, seat));
      assert.deepEqual(
        tables.map(({ lines }) => lines.length),
        [5, 5],
      );
      assert.ok(tables[0].lines.some(({ player }) => player.seat === seat));
      for (const { lines } of tables) {
        const figures = lines.map(({ acs }) => acs);
        assert.deepEqual(
          figures,
          [...figures].sort((a, b) => b - a),
        );
      }
    }),
    QUICK,
  );
});

test("a team kill is not a round's first kill", () => {
  assert.deepEqual(
    seatsWith(played(), (line) => line.firstKills),
    [3, 7],
  );
  assert.deepEqual(
    seatsWith(played(), (line) => line.firstDeaths),
    [3, 5],
  );
});

test("the MVPs are Riot's where it names them, else the top scorers", () => {
  const match = played();
  assert.deepEqual(
    seatsWith(match, ({ mvp }) => mvp === "match"),
    [3],
  );
  assert.deepEqual(
    seatsWith(match, ({ mvp }) => mvp === "team"),
    [7],
  );
  match.mvp = 8;
  match.teams[0].mvp = 1;
  assert.deepEqual(
    seatsWith(match, ({ mvp }) => mvp === "match"),
    [8],
  );
  assert.deepEqual(
    seatsWith(match, ({ mvp }) => mvp === "team"),
    [1],
  );
});

test("only players who queued together are marked as a party", () => {
  const match = played();
  match.players[1].party = 0;
  assert.deepEqual(
    seatsWith(match, ({ party }) => party !== null),
    [0, 1],
  );
  assert.deepEqual(
    seatsWith({ ...match, isCustom: true }, ({ party }) => party !== null),
    [],
  );
});
