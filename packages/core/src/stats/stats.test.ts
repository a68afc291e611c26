import assert from "node:assert/strict";
import { test } from "node:test";

import fc from "fast-check";

import { NO_TOTALS, sum } from "../match/formulas";
import type { MatchResult } from "../match/outcome";
import type { MatchSummary } from "../match/summary";
import type { RrUpdate } from "../rank/rr";
import { bestBy } from "./best";
import { runsOf } from "./runs";
import { rrStatsOf, statsOf } from "./stats";

const match = (result: MatchResult, agentId = "jett", kills = 1, deaths = 1) =>
  ({
    result,
    agentId,
    mapId: "bind",
    totals: { ...NO_TOTALS, kills, deaths },
  }) as MatchSummary;

const results = fc.constantFrom<MatchResult>(
  "win",
  "loss",
  "draw",
  "remake",
  "placement",
);
const matches = fc.array(
  fc
    .tuple(
      results,
      fc.constantFrom("a", "b", "c", "d", "e"),
      fc.nat(40),
      fc.nat(40),
    )
    .map((values) => match(...values)),
  { size: "medium" },
);

test("totals are pooled and then divided, without remakes", () => {
  fc.assert(
    fc.property(matches, (list) => {
      const played = list.filter(({ result }) => result !== "remake");
      const total = (key: "kills" | "deaths") =>
        sum(played.map(({ totals }) => totals![key]));
      const stats = statsOf(list, []);
      if (played.length === 0) return assert.equal(stats, null);
      assert.equal(stats?.matches, played.length);
      assert.equal(stats.kd, total("kills") / Math.max(total("deaths"), 1));
    }),
    { seed: 6 },
  );
});

test("a draw changes neither the win rate nor any run", () => {
  fc.assert(
    fc.property(matches, fc.nat(), (list, position) => {
      const base = [match("win"), ...list];
      const drawn = [...base];
      drawn.splice(position % (base.length + 1), 0, match("draw"));
      const [before, after] = [statsOf(base, []), statsOf(drawn, [])];
      assert.equal(after?.winRate, before?.winRate);
      assert.deepEqual(after?.runs, before?.runs);
    }),
    { seed: 6 },
  );
});

test("the current run is the newest one, and the longest are kept apart", () => {
  assert.deepEqual(
    runsOf(["loss", "win", "win", "draw", "win", "loss", "loss"]),
    {
      current: { result: "loss", length: 1 },
      longestWin: 3,
      longestLoss: 2,
    },
  );
  assert.equal(runsOf(["draw"]).current, null);
});

test("best agents rank by win rate and then games, those with three games first", () => {
  const record = (agent: string, wins: number, losses: number) => [
    ...Array(wins).fill(match("win", agent)),
    ...Array(losses).fill(match("loss", agent)),
  ];
  const best = (list: MatchSummary[]) =>
    bestBy(list, "agentId").map(({ id }) => id);
  assert.deepEqual(
    best([
      ...record("once", 1, 0),
      ...record("poor", 1, 3),
      ...record("twice", 2, 0),
    ]),
    ["poor", "twice", "once"],
  );
  assert.deepEqual(
    best([
      ...record("few", 2, 2),
      ...record("many", 4, 4),
      ...record("top", 3, 0),
      ...record("last", 0, 3),
    ]),
    ["top", "many", "few"],
  );
});

test("gains and losses are averaged apart, and add up to the net RR", () => {
  fc.assert(
    fc.property(
      fc.array(fc.integer({ min: -30, max: 40 }), { minLength: 1 }),
      (changes) => {
        const rr = rrStatsOf(
          changes.map((earned) => ({ earned, mapId: "map" }) as RrUpdate),
        )!;
        const gains = changes.filter((change) => change > 0).length;
        const losses = changes.filter((change) => change < 0).length;
        assert.equal(rr.averageGain === null, gains === 0);
        assert.equal(rr.averageLoss === null, losses === 0);
        assert.ok(
          Math.abs(
            (rr.averageGain ?? 0) * gains +
              (rr.averageLoss ?? 0) * losses -
              rr.net,
          ) < 1e-9,
        );
      },
    ),
    { seed: 6 },
  );
});
