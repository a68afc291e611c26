import assert from "node:assert/strict";
import { test } from "node:test";

import { CATALOG_URL } from "@companion/stand-in/catalog/routes";
import { recordingsFromEnv } from "@companion/stand-in/replay/folder";
import { StandIn } from "@companion/stand-in/stand-in";
import {
  chromaIdsOf,
  levelIdsOf,
  skinsOf,
} from "@companion/stand-in/world/skins";

import { downloadCatalog } from "./download";
import { rewardIdsOf } from "./progress";
import { compactSkins } from "./skins";

function download(options = {}) {
  const { fetch } = new StandIn({ clock: () => 0, ...options });
  const network = { fetch, userAgent: "test", startTimer: () => () => {} };
  return downloadCatalog({ network, baseUrl: CATALOG_URL }, "en-US", () => {});
}

test("a skin's art is its level 1 icon, then its chroma render, then its own, then none", () => {
  const imageOf = (level, render, own) => {
    const skin = {
      uuid: "s",
      displayName: "Two\nLines ",
      displayIcon: own,
      levels: [{ uuid: "L1", displayIcon: level }],
      chromas: [{ uuid: "c", fullRender: render }],
    };
    const { skins } = compactSkins(
      { tiers: [], weapons: [{ uuid: "w", skins: [skin] }] },
      new Set(),
    );
    assert.equal(skins.l1.name, "Two Lines");
    return skins.l1.image;
  };
  const [level, render, own] = ["level", "render", "own"].map(
    (name) => `https://art.example/${name}`,
  );
  assert.equal(imageOf(level, render, null), level);
  assert.equal(imageOf(null, render, own), render);
  assert.equal(imageOf(null, null, own), own);
  assert.equal(imageOf(null, null, null), null);
});

test("default skins are hidden, rewards are marked, and every id leads to its skin", async () => {
  const { skins, aliases } = await download();
  const world = skinsOf({ skinCount: 1400 });
  assert.equal(Object.keys(skins).length, 1400);
  for (const skin of world) {
    assert.equal(skins[skin.id].isReward, skin.theme.isReward);
    for (const id of [...levelIdsOf(skin).slice(1), ...chromaIdsOf(skin)])
      assert.equal(aliases[id], skin.id);
  }
});

test("a contract that belongs to no season or agent still marks its rewards", () => {
  const levels = [
    { xp: 1, reward: { type: "EquippableSkinLevel", uuid: "gift" } },
  ];
  const content = {
    relationType: null,
    relationUuid: null,
    chapters: [{ isEpilogue: false, levels }],
  };
  assert.deepEqual(
    [...rewardIdsOf([{ uuid: "c", displayName: "Play", content }])],
    ["gift"],
  );
});

const recordings = recordingsFromEnv();

test("the recorded catalog is read whole", { skip: !recordings }, async () => {
  const { skins, extras, game, progress } = await download({ recordings });
  // 1,073 entries, less a default and a random favourite for each of 19 weapons.
  assert.equal(Object.keys(skins).length, 1035);
  const reaver = skins["ba42fe63-457a-78ce-4499-47950a698129"];
  assert.deepEqual(
    [reaver.name, reaver.tier.name, reaver.isReward],
    ["Reaver Vandal", "Premium", false],
  );
  assert.equal(
    extras["f8ee875e-4522-9740-ca8a-a495a5186cf8"].name,
    "Epilogue: Folded Wish Buddy",
  );
  assert.equal(game.ranks[27].name, "Radiant");
  assert.equal(progress.passes.at(-1).levels.length, 55);
});
