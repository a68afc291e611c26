import assert from "node:assert/strict";
import { test } from "node:test";

import fc from "fast-check";

import type { MatchSummary } from "../match/summary";
import type { RrUpdate } from "../rank/rr";
import { dayName, listByDay } from "./list";
import { mergeRows, type MatchRow } from "./row";
import { tallyText } from "./tally";

const at = (day: number, hour: number) =>
  new Date(2027, 0, day, hour).getTime();

function row(startedAt: number, result?: MatchSummary["result"]): MatchRow {
  const summary = result ? ({ result } as MatchSummary) : null;
  return {
    id: `${startedAt}`,
    startedAt,
    queue: "competitive",
    summary,
    problem: null,
  };
}

const update = (
  startedAt: number,
  earned: number,
  mapId: string | null = "map",
) => ({ matchId: `${startedAt}`, startedAt, earned, mapId }) as RrUpdate;

test("a day's heading has its record and net RR, with draws and dodges in the RR alone", () => {
  const entries = listByDay(
    [
      row(at(6, 22), "win"),
      row(at(6, 21), "draw"),
      row(at(6, 19), "remake"),
      row(at(6, 0)),
      row(at(5, 23), "placement"),
    ],
    [
      update(at(6, 22), 21),
      update(at(6, 21), -5),
      update(at(6, 20), -3, null),
      update(at(6, 0), 10),
    ],
    20,
  );
  assert.deepEqual(
    entries.map((entry) =>
      entry.kind === "day" ? [tallyText(entry.tally), entry.netRr] : entry.kind,
    ),
    [
      ["1 W 0 L 1 D", 23],
      "match",
      "match",
      "dodge",
      "match",
      "match",
      ["", null],
      "match",
    ],
  );
});

test("a heading sums up its whole day even where the page ends inside it", () => {
  const [heading, ...rest] = listByDay(
    [row(at(6, 22), "win"), row(at(6, 21), "loss")],
    [],
    1,
  );
  assert.equal(heading?.kind === "day" && tallyText(heading.tally), "1 W 1 L");
  assert.equal(rest.length, 1);
});

test("days are named by the phone's calendar, not by hours gone by", () => {
  assert.equal(dayName(at(6, 0), at(6, 23)), "Today");
  assert.equal(dayName(at(5, 23), at(6, 0)), "Yesterday");
  assert.equal(dayName(at(0, 0), at(1, 23)), "Yesterday");
  assert.match(dayName(at(4, 23), at(6, 0)), /4/);
});

test("merging two rows never loses a summary, and merging again changes nothing", () => {
  const rows = fc.oneof(
    fc.constant(row(1)),
    fc.constant(row(1, "win")),
    fc.integer({ min: 1, max: 5 }).map((time): MatchRow => ({
      ...row(1),
      problem: { kind: "missing", at: time },
    })),
  );
  fc.assert(
    fc.property(rows, rows, (saved, incoming) => {
      const merged = mergeRows(saved, incoming);
      assert.equal(merged.summary, saved.summary ?? incoming.summary);
      assert.deepEqual(merged, mergeRows(incoming, saved));
      assert.equal(mergeRows(merged, incoming), merged);
    }),
    { seed: 4 },
  );
});
