import assert from "node:assert/strict";
import { test } from "node:test";

import { weeklyMissions } from "./missions";
import { nextRewardIndex, passStanding, rewardLabel } from "./pass";

const reward = (itemId) => ({ itemId, kind: "spray", amount: 1 });
const ACTS = [{ id: "act", name: "Act", startsAt: 0, endsAt: 100 }];
const PASS = {
  id: "pass",
  name: "Pass",
  actId: "act",
  levels: [
    { xp: 0, isEpilogue: false, reward: reward("a"), freeRewards: [] },
    {
      xp: 2000,
      isEpilogue: false,
      reward: reward("b"),
      freeRewards: [reward("c")],
    },
    { xp: 5000, isEpilogue: true, reward: reward("d"), freeRewards: [] },
  ],
};
const standing = (contracts, now = 50) =>
  passStanding({ contracts }, [PASS], ACTS, now);

test("the next level's cost and rewards follow the level reached", () => {
  const { level, next, rewards } = standing([
    { id: "pass", level: 1, xp: 500 },
  ]);
  assert.deepEqual([level, next], [1, { xp: 500, cost: 2000, fraction: 0.25 }]);
  assert.equal(nextRewardIndex(rewards), 1);
  assert.deepEqual(rewards.map(rewardLabel), [
    "Level 1",
    "Level 2",
    "Level 2 · Free",
    "Level 3 · Epilogue",
  ]);
});

test("a pass not yet started is at 0, and a finished one has no next level", () => {
  assert.deepEqual(standing([]).next, { xp: 0, cost: 0, fraction: 0 });
  const done = standing([{ id: "pass", level: 9, xp: 10 }]);
  assert.deepEqual([done.level, done.next], [3, null]);
  assert.equal(nextRewardIndex(done.rewards), 3);
});

test("a new act that the catalog lacks shows no pass, not the last one", () => {
  assert.equal(standing([{ id: "pass", level: 1, xp: 0 }], 100), null);
});

test("weekly missions come open first, without expired or other kinds", () => {
  const info = { title: "", isWeekly: true, xp: 1, target: 10 };
  const mission = (id, more) => ({
    id,
    done: 4,
    isComplete: false,
    expiresAt: null,
    ...more,
  });
  const missions = [
    mission("done", { isComplete: true }),
    mission("open"),
    mission("expired", { expiresAt: 5 }),
    mission("tutorial"),
    mission("constructor"),
  ];
  const tutorial = { ...info, isWeekly: false };
  const catalog = { done: info, open: info, expired: info, tutorial };
  assert.deepEqual(
    weeklyMissions({ missions }, catalog, 5).map((line) => [
      line.id,
      line.done,
      line.fraction,
    ]),
    [
      ["open", 4, 0.4],
      ["constructor", 4, 0],
      ["done", 10, 1],
    ],
  );
});
