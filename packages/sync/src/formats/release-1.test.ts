import assert from "node:assert/strict";
import { readdirSync, readFileSync } from "node:fs";
import { test } from "node:test";

import * as v from "valibot";

import { GlanceSchema } from "@companion/core/glance/glance";
import { stillFace } from "@companion/core/glance/still-face";
import { ROUND_ENDINGS } from "@companion/core/match/match";
import { summarize } from "@companion/core/match/summary";
import { DAY } from "@companion/core/time";

import { readAccounts } from "../accounts/accounts";
import { JOBS, readEveryView } from "../demo/every-job";
import { TEST_START, TestPhone } from "../demo/test-phone";
import { readFaceDown } from "../market/face-down";
import { readMatch } from "../match/saved-match";
import { matchRows } from "../matches/records";
import { decodeRecord } from "../records/records";
import { ensureIdentity } from "../relay/identity";
import { Relay } from "../relay/relay";
import { kindOf, KINDS, unreadableKeys } from "./kinds";

const ID = "65578e5d-b62f-8d4b-30af-66e5cb9e7de1";
const SKIN = "c7d17605-e187-9b12-7171-0c2dfe30c79a";

const at = (path) => new URL(path, import.meta.url);

/** Each line is a key, a space, and the text that is stored under it. */
const entriesOf = (file) =>
  [...readFileSync(at(file), "utf8").matchAll(/^(\S+) (.*)$/gm)].map(
    ([, key, text]) => [key, text],
  );

/** The samples of this and every later release. */
const allRecords = readdirSync(at("."))
  .filter((name) => /^release-\d+$/.test(name))
  .flatMap((name) => entriesOf(`${name}/records.txt`));

async function samplePhone() {
  const phone = await TestPhone.create({ skinCount: 40 });
  const places = {
    records: phone.storage,
    keychain: phone.secrets,
    catalog: phone.files,
  };
  for (const [name, { values }] of Object.entries(places))
    for (const [key, text] of entriesOf(`release-1/${name}.txt`))
      values.set(key, text);
  await phone.restart();
  return phone;
}

/** By kind: a few values of its sample, and where they are. */
const VALUES = {
  "account/*/alert-check": { checkedAt: TEST_START, failure: null },
  "account/*/alerts": {
    "1.title": "Last call for Frostwake Operator",
    "1.stage": "scheduled",
  },
  "account/*/market-revealed": {
    firstSeenAt: TEST_START - DAY,
    "ids.length": 1,
  },
  "account/*/markets": {
    "0.items.0.discountCost": 1065,
    "0.items.0.discountPct": 40,
  },
  "account/*/match-sync": { "listedUntil.history": 1799180464543 },
  "account/*/match/*": { "teams.0.score": 13, "rounds.length": 24 },
  "account/*/matches/chunk/*": {
    "0.summary.totals.kills": 20,
    "0.summary.result": "win",
  },
  "account/*/matches/index": { 0: "2027-01-05" },
  "account/*/owned": { "levelIds.0": "9330ba15-c635-856f-e33b-da2a7baf51ab" },
  "account/*/progress": { "contracts.1.xp": 12890, "missions.1.done": 3 },
  "account/*/rank": { tier: 16, rr: 64, "act.name": "DEMO ACT 21" },
  "account/*/rr/chunk/*": { "0.rrBefore": 46, "0.earned": 18 },
  "account/*/rr/index": { 0: "2027-01-05" },
  "account/*/store": {
    "offers.0.costVP": 1275,
    [`items.${SKIN}.name`]: "Frostwake Operator",
    [`seenBefore.${SKIN}.count`]: 1,
    "accessories.0.costKC": 5500,
    "bundles.0.basePrice": 1500,
  },
  "account/*/stores/chunk/*": {
    "1.resetsAt": Date.UTC(2027, 0, 6),
    "1.offers.3.skinLevelId": SKIN,
  },
  "account/*/stores/index": { 0: "2027-01" },
  "account/*/wallet": { vp: 1425, kingdomCredits: 8200 },
  "account/*/wishlist": { "0.skinLevelId": SKIN },
  "app/accounts": { activeId: ID, "list.1.region": "br" },
  "app/alert-background": { ranAt: TEST_START },
  "app/alert-prompt": { isCardDismissed: true },
  "app/alert-reminders": { "0.at": Date.UTC(2027, 0, 7, 9) },
  "app/alert-settings": { market: false, dailyMinute: 540 },
  "app/catalog-edition": { "": "1-57A2D1200000001-en-US" },
  "app/catalog-version": { manifestId: "57A2D1200000001" },
  "app/clock-offset": { "": 60_000 },
  "app/demo-friend": { "": TEST_START },
  "app/demo-is-open": { "": true },
  "app/features": { "0.title": "More languages" },
  "app/feedback-draft": { "": "Half a thought 💭" },
  "app/friends": { "0.displayName": "Demo Friend", "0.store.streakCount": 7 },
  "app/live-activity": { "": false },
  "app/relay": { sharedAccountId: ID, "code.code": "ZWJNAU3B" },
  "app/settings": { language: "en-US", hideMarketCards: true },
  "app/streak": { count: 9, "opened.1.0": 20824 },
};

test("each record of the first release opens with its values", async () => {
  const { sync } = await samplePhone();
  for (const [key] of entriesOf("release-1/records.txt")) {
    const kind = kindOf(key);
    const data = await sync.records.read({ ...kind, key });
    for (const [path, value] of Object.entries(VALUES[kind.key])) {
      const steps = path ? path.split(".") : [];
      assert.equal(
        steps.reduce((part, step) => part?.[step], data),
        value,
        `${key} ${path}`,
      );
    }
  }
});

test("every kind of record in the source is listed", () => {
  const declared = ["../", "../../../../apps/mobile/src/"].flatMap((folder) =>
    readdirSync(at(folder), { recursive: true })
      .filter((file) => /(?<!\.test)\.tsx?$/.test(file))
      .map((file) => readFileSync(at(folder + file), "utf8"))
      .flatMap((source) => [
        ...source.matchAll(
          /(appRecord|accountRecords?|new Series)(?:<.*?>)?\(\s*"(.+?)"/g,
        ),
      ])
      .map(([, maker, name]) =>
        maker === "appRecord" ? `app/${name}` : `account/*/${name}`,
      ),
  );
  const listed = KINDS.map(({ key }) =>
    key.replace(/\/(index|chunk\/\*|\*)$/, ""),
  );
  assert.deepEqual(declared.sort(), [...new Set(listed)].sort());
});

test("every kind has a sample of its current version, which reads back unchanged", () => {
  for (const kind of KINDS) {
    const [, text] =
      allRecords.find(
        ([key, text]) =>
          kindOf(key) === kind && JSON.parse(text).v === kind.format.version,
      ) ??
      assert.fail(`Add a sample of ${kind.key}: see docs/stored-formats.md.`);
    assert.deepEqual(
      decodeRecord(kind.format, text),
      JSON.parse(text).data,
      kind.key,
    );
  }
});

test("its packed match unpacks to the figures in its row", async () => {
  const { sync } = await samplePhone();
  const [{ id, summary }] = await matchRows.readAll(sync.records, ID);
  const match = await readMatch(sync, ID, id);
  assert.deepEqual(summarize(match, ID), summary);
  assert.equal(match.players[7].name, "夜のBadger");
  assert.deepEqual(match.rounds[0].buys[0], { spent: 550, loadout: 550 });
  assert.deepEqual(match.rounds[0].kills[0], {
    at: 10226,
    killer: 0,
    victim: 7,
    assistants: [],
    weapon: "55e0593b-6cb2-cb16-d06c-b952ed907b5e",
    killerPosition: { x: -817, y: 418 },
    victimPosition: { x: -1864, y: 747 },
  });
  // A round keeps its ending by its place in this list.
  assert.deepEqual(ROUND_ENDINGS.slice(0, 5), [
    "other",
    "elimination",
    "defuse",
    "detonation",
    "time",
  ]);
});

test("its keychain renews both kinds of sign-in, and has the relay identity", async () => {
  const { sync, standIn } = await samplePhone();
  standIn.advance(DAY);
  for (const { id } of await readAccounts(sync))
    assert.equal((await JOBS.store(sync, id)).offers.length, 4);
  const paths = standIn.requests.map(({ url }) => url.pathname);
  assert.ok(paths.includes("/authorize") && paths.includes("/token"));

  assert.deepEqual(await ensureIdentity(new Relay(sync, "", assert.fail)), {
    id: "nGK6v7LkiKKNrr07vavm5iF3eF5s5BTA",
    token: "M5B41Xigwd5wMQwv5m5vwaEVCiAZVi07",
  });
});

test("its catalog files give names, looks, maps and passes", async () => {
  const { catalog } = (await samplePhone()).sync;
  const chroma = "295ac9a2-08a9-926b-e3ea-9975b0c6ed5c";
  const bundle = "33c0eb6e-1673-e892-2931-0fd7dc10237d";
  const items = await catalog.lookUp([chroma, bundle]);
  const skin = items[chroma];
  assert.deepEqual(
    [skin.id, skin.tier.name, items[bundle].name],
    [SKIN, "Deluxe", "Emberfall"],
  );
  const looks = await catalog.part(`looks-${skin.weaponId}`);
  assert.equal(looks[SKIN].chromas[0].id, chroma);
  const { maps, ranks } = await catalog.part("game");
  assert.equal(maps["/Game/Maps/Haven/Haven"].xMultiplier, 0.0001);
  assert.equal(ranks[16].name, "Platinum 2");
  assert.equal((await catalog.part("progress")).passes[0].levels[1].xp, 4250);
});

test("catalog files of another format are not used", async () => {
  const phone = await samplePhone();
  phone.storage.values.set("app/catalog-edition", '{"v":1,"data":"0-old"}');
  phone.files.values.set("0-old_skins.json", "[]");
  assert.equal(await (await phone.restart()).catalog.part("skins"), null);
});

test("its widget payload is drawn", () => {
  const glance = v.parse(
    GlanceSchema,
    JSON.parse(readFileSync(at("release-1/widget.json"), "utf8")),
  );
  const { title, offers, footer } = stillFace(glance, TEST_START);
  assert.deepEqual(
    [title, offers[0], footer],
    [
      "New store in under 14 h",
      { name: "Frostwake Operator", price: "1,275 VP" },
      "Night Market is live · Platinum 2 · Streak: 9 days",
    ],
  );
});

test("the app shows that phone's data offline, and carries on from it a day later", async () => {
  const { sync, standIn, storage } = await samplePhone();
  const { wishlist, stats } = await readEveryView(sync, ID);
  assert.equal(wishlist[0].skin.name, "Frostwake Operator");
  assert.equal(stats.matches, 1);
  assert.equal((await readFaceDown(sync, ID)).length, 3);
  assert.deepEqual(standIn.requests, []);

  standIn.advance(DAY);
  await JOBS.alerts(sync);
  assert.equal((await JOBS.streak(sync)).count, 10);
  assert.equal((await readEveryView(sync, ID)).history[1].storeCount, 3);
  assert.deepEqual(unreadableKeys(storage.values), []);
});
