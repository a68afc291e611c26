import assert from "node:assert/strict";
import { test } from "node:test";

import {
  agentName,
  isRankedQueue,
  mapName,
  ordinal,
  playerName,
  queueName,
  rankName,
  weaponName,
} from "./labels";

const names = {
  agents: { jett: { name: "Jett", image: null } },
  maps: {},
  weapons: {},
  ranks: {},
  queues: {},
  acts: [],
};

test("every label has a fallback, with or without a catalog", () => {
  for (const catalog of [names, null]) {
    assert.equal(agentName(catalog, "constructor"), "Unknown agent");
    assert.equal(mapName(catalog, "/Game/Maps/New/New"), "Unknown map");
    assert.equal(weaponName(catalog, "new-gun"), "Unlisted weapon");
    assert.deepEqual(
      [0, 3, 14, 26, 27].map((tier) => rankName(catalog, tier)),
      ["Unranked", "Iron 1", "Gold 3", "Immortal 3", "Radiant"],
    );
  }
});

test("a console queue is ranked, and a queue never seen still has a name", () => {
  assert.equal(isRankedQueue("console_competitive"), true);
  assert.deepEqual(
    ["console_competitive", "hurm", "", "brand_new"].map((queue) =>
      queueName(null, queue),
    ),
    ["Competitive", "Team Deathmatch", "Custom", "Brand new"],
  );
});

test("places read as ordinals", () => {
  assert.equal(
    [1, 2, 3, 4, 11, 12, 13, 21].map(ordinal).join(),
    "1st,2nd,3rd,4th,11th,12th,13th,21st",
  );
});

test("a blank name shows as the agent's", () => {
  assert.deepEqual(
    ["Ada", "", null].map((name) =>
      playerName(names, { name, agentId: "jett" }),
    ),
    ["Ada", "Jett", "Jett"],
  );
});
