import assert from "node:assert/strict";
import { test } from "node:test";

import { drawArt } from "./art/draw";
import { artUrl } from "./art/urls";
import { StandIn } from "./stand-in";
import { storefrontOf } from "./store/storefront";
import { chromaIdsOf, levelIdsOf, skinsOf } from "./world/skins";

const NOON = Date.UTC(2027, 0, 6, 12);
const make = (seed = 1) => new StandIn({ clock: () => NOON, seed });
const storeOf = (standIn) =>
  storefrontOf(standIn, standIn.player(0), standIn.now());

test("a seed always gives the same store, and another seed another", () => {
  assert.deepEqual(storeOf(make()), storeOf(make()));
  assert.notDeepEqual(storeOf(make()), storeOf(make(2)));
});

test("its 1,400 skins share no name and no id", () => {
  const skins = skinsOf(make());
  const ids = skins.flatMap((skin) => [
    ...levelIdsOf(skin),
    ...chromaIdsOf(skin),
  ]);
  assert.equal(new Set(skins.map((skin) => skin.name)).size, 1400);
  assert.equal(new Set(ids).size, ids.length);
});

test("passing the reset brings the pinned skin and a full day's countdown", () => {
  const standIn = make();
  const { id } = skinsOf(standIn)[1];
  standIn.pinOffers(standIn.player(0).puuid, [id], 1);
  standIn.passReset();
  const daily = storeOf(standIn).SkinsPanelLayout;
  assert.equal(daily.SingleItemOffers[0], id);
  assert.equal(daily.SingleItemOffersRemainingDurationInSeconds, 86_340);
});

test("a game call without tokens is refused as Riot refuses it", async () => {
  const response = await make().fetch(
    "https://pd.eu.a.pvp.net/store/v1/wallet/x",
  );
  assert.equal(response.status, 400);
  assert.equal(JSON.parse(await response.text()).errorCode, "BAD_CLAIMS");
});

test("art is drawn locally", () => {
  const [, base64] = drawArt(artUrl("Vandal", 335)).split(
    "data:image/svg+xml;base64,",
  );
  assert.match(atob(base64), /^<svg .*<path d="M4 36/);
});
