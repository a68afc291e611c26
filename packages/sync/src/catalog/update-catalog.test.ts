import assert from "node:assert/strict";
import { test } from "node:test";

import { DAY } from "@companion/core/time";
import { json } from "@companion/stand-in/http";
import { chromaIdsOf, skinsOf } from "@companion/stand-in/world/skins";

import { TestPhone } from "../demo/test-phone";
import { settingsRecord } from "../settings";
import { nameOffers } from "../store/name-offers";
import { refreshStore } from "../store/refresh-store";
import { updateCatalog } from "./update-catalog";

const NEW_VERSION = json({
  data: { manifestId: "NEW", riotClientVersion: "release-14" },
});
const SKIN = skinsOf({ skinCount: 200 })[0];
const nameOf = async ({ sync }, id = SKIN.id) =>
  (await sync.catalog.lookUp([id]))[id]?.name;

async function withCatalog() {
  const phone = await TestPhone.create({ skinCount: 200 });
  await updateCatalog(phone.sync);
  phone.standIn.requests.length = 0;
  return phone;
}

test("a first sign-in names its skins without the whole catalog", async () => {
  const phone = await TestPhone.create({ skinCount: 200 });
  const id = await phone.signIn();
  phone.standIn.pinOffers(id, [SKIN.id]);
  await refreshStore(phone.sync, id);
  assert.equal(
    (await nameOffers(phone.sync, id)).items[SKIN.id].name,
    SKIN.name,
  );
  assert.ok(
    !phone.standIn.requests.some(({ url }) => url.pathname === "/v1/weapons"),
  );
  await updateCatalog(phone.sync);
  assert.equal(
    (await nameOffers(phone.sync, id)).items[SKIN.id].tier.name,
    SKIN.theme.tier.name,
  );
});

test("the catalog gets no token and no player id", async () => {
  const phone = await TestPhone.create({ skinCount: 200 });
  const id = await phone.signIn();
  await refreshStore(phone.sync, id);
  await Promise.all([nameOffers(phone.sync, id), updateCatalog(phone.sync)]);
  const calls = phone.standIn.requests.filter(({ url }) =>
    url.host.startsWith("catalog"),
  );
  assert.ok(calls.length > 16);
  for (const { url, headers, body } of calls)
    assert.deepEqual(
      [Object.keys(headers), body, url.href.includes(id)],
      [["user-agent"], "", false],
    );
});

test("a current catalog costs no request, and an unknown id costs one version check", async () => {
  const phone = await withCatalog();
  await updateCatalog(phone.sync);
  assert.equal(phone.standIn.requests.length, 0);
  for (let times = 0; times < 3; times++) {
    assert.equal(await nameOf(phone, "brand-new"), undefined);
    await updateCatalog(phone.sync);
  }
  assert.deepEqual(
    phone.standIn.requests.map(({ url }) => url.pathname),
    ["/v1/version"],
  );
});

test("a new version replaces the old one only when it is whole", async () => {
  const phone = await withCatalog();
  const fileCount = phone.files.values.size;
  phone.standIn.advance(DAY);
  phone.standIn.intercept(/version/, NEW_VERSION);
  phone.standIn.intercept(/\/weapons\?/, async (_, usual) => {
    const answer = await usual();
    return { ...answer, body: answer.body.replaceAll(SKIN.name, "Renamed") };
  });
  phone.standIn.intercept(/sprays/, { status: 500, body: "" }, 1);
  await assert.rejects(
    updateCatalog(phone.sync),
    /catalog could not be downloaded/,
  );
  let writes = 0;
  phone.files.beforeWrite = () => assert.ok(writes++ !== 5);
  await assert.rejects(updateCatalog(phone.sync), { kind: "storage" });
  await phone.restart();
  assert.equal(await nameOf(phone), SKIN.name);

  await updateCatalog(phone.sync);
  assert.deepEqual(
    [await nameOf(phone), phone.files.values.size],
    ["Renamed", fileCount],
  );
});

test("names follow the phone's language, unless the player picks another", async () => {
  const phone = await TestPhone.create({ skinCount: 200 });
  phone.ports.locale = "de-AT";
  await updateCatalog(phone.sync);
  assert.equal(
    await nameOf(phone, chromaIdsOf(SKIN)[2]),
    `${SKIN.name} (de-DE)`,
  );
  await phone.sync.records.update(settingsRecord, (settings) => ({
    ...settings,
    language: "ja-JP",
  }));
  await updateCatalog(phone.sync);
  assert.equal(await nameOf(phone), `${SKIN.name} (ja-JP)`);
});

test("a damaged catalog file is downloaded again", async () => {
  const phone = await withCatalog();
  for (const name of phone.files.values.keys())
    phone.files.values.set(name, '{"cut');
  await phone.restart();
  assert.equal(await nameOf(phone), undefined);
  await updateCatalog(phone.sync);
  assert.equal(await nameOf(phone), SKIN.name);
});

test("files that can never be read back are not downloaded for ever", async () => {
  const phone = await withCatalog();
  phone.files.getItem = () => Promise.reject(new Error("unreadable"));
  await nameOf(phone);
  await updateCatalog(phone.sync);
  await nameOf(phone);
  await assert.rejects(updateCatalog(phone.sync), { kind: "storage" });
});
