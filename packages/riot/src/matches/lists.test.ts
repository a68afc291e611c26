import assert from "node:assert/strict";
import { test } from "node:test";

import fc from "fast-check";

import { isFailure } from "@companion/core/failure";

import { parseHistory } from "./history";
import { parseRrUpdates } from "./rr-updates";
import { parseSeasons } from "./seasons";
import { parseStandings } from "./standings";

const ID = "6aa59278-0000-4708-8b82-a724953dcdaa";
const entry = { MatchID: ID.toUpperCase(), GameStartTime: 1e12, QueueID: null };
const update = {
  MatchID: ID,
  MapID: "",
  MatchStartTime: 1e12,
  RankedRatingEarned: -3,
};

test("one malformed history entry is left out alone, and does not end the list", () => {
  const History = [
    entry,
    { ...entry, MatchID: "../x" },
    { ...entry, GameStartTime: 1e20 },
    null,
  ];
  assert.deepEqual(parseHistory(JSON.stringify({ Total: 21, History }), 0), {
    entries: [
      { id: ID, startedAt: 1e12, queue: "", summary: null, problem: null },
    ],
    isLast: false,
  });
});

test("a null list is an empty one", () => {
  const empty = { entries: [], isLast: true };
  assert.deepEqual(parseHistory('{"Total":0,"History":null}', 0), empty);
  assert.deepEqual(parseRrUpdates('{"Matches":null}'), empty);
  assert.deepEqual(parseStandings('{"QueueSkills":null}'), {
    acts: [],
    latest: null,
  });
});

test("an RR update with no map is read as a dodge", () => {
  const [dodge] = parseRrUpdates(JSON.stringify({ Matches: [update] })).entries;
  assert.deepEqual([dodge?.mapId, dodge?.earned], [null, -3]);
});

test("only ranked queues give a standing, and an unranked match's zeros are not a rank", () => {
  const skill = (CompetitiveTier: number) => ({
    SeasonalInfoBySeasonID: {
      act: { SeasonID: "ACT", CompetitiveTier, WinsByTier: { 12: 1, 9: 4 } },
    },
  });
  const { acts, latest } = parseStandings(
    JSON.stringify({
      QueueSkills: {
        competitive: { SeasonalInfoBySeasonID: null },
        console_competitive: skill(11),
        unrated: skill(0),
      },
      LatestCompetitiveUpdate: { ...update, TierAfterUpdate: 0 },
    }),
  );
  assert.deepEqual(
    acts.map(({ actId, tier, bestTier }) => [actId, tier, bestTier]),
    [["act", 11, 12]],
  );
  assert.equal(latest, null);
});

test("any reply is either read or refused as unreadable", () => {
  const value = fc.jsonValue({ maxDepth: 3 });
  const withKeys = (shape: object) =>
    fc.dictionary(fc.constantFrom(...Object.keys(shape)), value);
  const reply = fc.record({
    History: fc.oneof(value, fc.array(withKeys(entry))),
    Matches: fc.oneof(value, fc.array(withKeys(update))),
    QueueSkills: fc.oneof(
      value,
      fc.record({ competitive: fc.record({ SeasonalInfoBySeasonID: value }) }),
    ),
    Seasons: value,
  });
  fc.assert(
    fc.property(
      fc.oneof(
        fc.string(),
        fc.json(),
        reply.map((wire) => JSON.stringify(wire)),
      ),
      (text) => {
        for (const parse of [
          () => parseHistory(text, 0),
          parseRrUpdates,
          parseStandings,
          parseSeasons,
        ]) {
          try {
            parse(text);
          } catch (error) {
            assert.ok(isFailure(error, "unreadable"));
          }
        }
      },
    ),
    { seed: 4, numRuns: 300 },
  );
});
