import assert from "node:assert/strict";
import { test } from "node:test";

import { recordingsFromEnv } from "@companion/stand-in/replay/folder";
import { skinsOf } from "@companion/stand-in/world/skins";

import { updateCatalog } from "../catalog/update-catalog";
import { TestPhone } from "../demo/test-phone";
import { readMissions } from "./read-missions";
import { refreshProgress } from "./refresh-progress";

const recordings = recordingsFromEnv();

async function phoneWithProgress(options) {
  const phone = await TestPhone.create(options);
  const id = await phone.signIn();
  await updateCatalog(phone.sync);
  await refreshProgress(phone.sync, id);
  return { phone, id };
}

test("missions and a 55-level pass are saved, and outlast a failed refresh", async () => {
  const { phone, id } = await phoneWithProgress();
  const view = await readMissions(phone.sync, id);
  assert.equal(view.missions.length, 3);
  assert.equal(view.pass.levelCount, 55);
  const ids = view.pass.rewards.map(({ itemId }) => itemId);
  const items = await phone.sync.catalog.lookUp(ids);
  assert.ok(ids.every((itemId) => items[itemId]));

  phone.standIn.setFault("offline", true);
  const sync = await phone.restart();
  await assert.rejects(refreshProgress(sync, id), { kind: "offline" });
  assert.deepEqual(await readMissions(sync, id), view);
});

test("the stand-in's contracts give exactly the skins that are never on sale", async () => {
  const { phone } = await phoneWithProgress();
  const skins = await phone.sync.catalog.part("skins");
  for (const { id, theme } of skinsOf(phone.standIn))
    assert.equal(skins[id].isReward, theme.isReward);
});

test(
  "a recorded player's level is found in the recorded pass of that act",
  { skip: !recordings && "RECORDINGS is not set" },
  async () => {
    const clock = () => Date.UTC(2022, 9, 1);
    const { phone, id } = await phoneWithProgress({ recordings, clock });
    const { pass } = await readMissions(phone.sync, id);
    assert.match(pass.name, /DIMENSION: ACT 2/i);
    assert.deepEqual([pass.level, pass.next.xp], [27, 20270]);
    assert.equal(pass.next.cost, 21500);
  },
);
