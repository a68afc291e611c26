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
import { unnamedPlayers, withNames } from "./names";
import { sampleMatch } from "./samples";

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

test("a name that stays blank shows the agent's, and is not asked for again", () => {
  const match = sampleMatch([]);
  assert.equal(unnamedPlayers(match).length, 10);
  const named = withNames(
    match,
    new Map([["player-0", { name: "Ada", tag: "1" }]]),
  );
  assert.deepEqual(unnamedPlayers(named), []);
  assert.equal(playerName(names, named.players[0]), "Ada");
  assert.equal(
    playerName(names, { ...named.players[1], agentId: "jett" }),
    "Jett",
  );
});
