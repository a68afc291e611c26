import assert from "node:assert/strict";
import { test } from "node:test";

import fc from "fast-check";

import { isFailure } from "@companion/core/failure";

import { parseProgress } from "./contracts";

const mission = { ID: "AB", Objectives: { a: 3, b: 4 }, Complete: false };

test("a bad entry fails alone, and a missing or year-1 time is no time", () => {
  const progress = parseProgress(
    JSON.stringify({
      Contracts: [
        { ContractDefinitionID: "bad" },
        {
          ContractDefinitionID: "CD",
          ProgressionLevelReached: 4,
          ProgressionTowardsNextLevel: 50,
        },
      ],
      Missions: [null, { ...mission, ExpirationTime: "0001-01-01T00:00:00Z" }],
      MissionMetadata: { NPECompleted: true },
    }),
  );
  assert.deepEqual(progress, {
    contracts: [{ id: "cd", level: 4, xp: 50 }],
    missions: [{ id: "ab", done: 7, isComplete: false, expiresAt: null }],
    refillsAt: null,
  });
});

test("null lists are empty, and a reply with no contracts field is refused", () => {
  assert.deepEqual(parseProgress('{"Contracts":null,"Missions":null}'), {
    contracts: [],
    missions: [],
    refillsAt: null,
  });
  assert.throws(() => parseProgress("{}"), /Contracts is missing/);
  assert.throws(() => parseProgress("<html>"), /not JSON/);
});

test("any value in any field is read or refused with a Failure", () => {
  const any = fc.jsonValue({ maxDepth: 2 });
  fc.assert(
    fc.property(any, any, any, (Contracts, Objectives, MissionMetadata) => {
      const Missions = [{ ...mission, Objectives }];
      const text = JSON.stringify({ Contracts, Missions, MissionMetadata });
      let progress;
      try {
        progress = parseProgress(text);
      } catch (error) {
        return isFailure(error, "unreadable");
      }
      return progress.missions.every(({ done }) => Number.isFinite(done));
    }),
    { seed: 2027, numRuns: 500 },
  );
});
