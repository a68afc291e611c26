import assert from "node:assert/strict";
import { test } from "node:test";

import { Failure } from "@companion/core/failure";
import { DAY } from "@companion/core/time";
import { LIST_PATHS } from "@companion/riot/catalog/fields";
import { addMatch, setMatchCount } from "@companion/stand-in/matches/script";
import { mutateJson } from "@companion/stand-in/mutate";
import { recordingsFromEnv } from "@companion/stand-in/replay/folder";

import { readAccount } from "../accounts/accounts";
import { editionRecord } from "../catalog/edition";
import { JOBS, readEveryView } from "../demo/every-job";
import { TestPhone } from "../demo/test-phone";
import { unreadableKeys } from "../formats/kinds";
import { matchRows, rrUpdates } from "../matches/records";
import { settingsRecord } from "../settings";
import { storeHistory, storeRecord } from "../store/records";
import { setWished } from "../wishlist/wishlist";

const SEEDS = Number(process.env.MUTATION_SEEDS ?? 12);
const recordings = await recordingsFromEnv();

const WHOLE_JUNK = ["", "null", "[]", "{}", '{"data":[]}', "<html></html>"];

async function nameWithNoCatalog(sync, id) {
  await sync.records.write(editionRecord, null);
  await sync.records.update(storeRecord(id), (store) => ({
    ...store,
    items: {},
    edition: null,
  }));
  await JOBS.names(sync, id);
}

async function changeLanguage(sync, id) {
  await sync.records.update(settingsRecord, (saved) => ({
    ...saved,
    language: "de-DE",
  }));
  await JOBS.catalog(sync);
  await JOBS.names(sync, id);
}

const signInAgain = (_, __, phone) => phone.signInWithBrowser();

/** Each reply, by a piece of its address, and the job that reads it. */
const GAME = {
  "/storefront/": JOBS.store,
  "/wallet/": JOBS.wallet,
  "/v1/entitlements/": JOBS.owned,
  "/match-history/": JOBS.matches,
  "/competitiveupdates": JOBS.matches,
  "/mmr/v1/players/[^/]+$": JOBS.rank,
  "/content-service/": JOBS.rank,
  "/contracts/v1/": JOBS.progress,
};
const REPLIES = {
  ...GAME,
  "/match-details/": JOBS.matches,
  "/name-service/": JOBS.matches,
  "riotgames.com/token": JOBS.store,
  "/api/token/": JOBS.store,
  "/pas/v1/": signInAgain,
  "/userinfo": signInAgain,
  "/v1/version": JOBS.catalog,
  "/skinlevels/": nameWithNoCatalog,
  ...Object.fromEntries(
    Object.values(LIST_PATHS).map((path) => [
      `invalid/v1${path.split("?")[0]}\\?`,
      changeLanguage,
    ]),
  ),
};

/** All is saved, and a day later Riot has a new store and a new match. */
async function usedPhone(options) {
  const phone = await TestPhone.create(options);
  const { standIn, sync } = phone;
  setMatchCount(standIn, 2);
  const id = await phone.signInWithBrowser();
  for (const job of Object.values(JOBS)) await job(sync, id);
  const { offers } = await sync.records.read(storeRecord(id));
  await setWished(sync, id, offers[0].skinLevelId, true);
  standIn.advance(DAY);
  addMatch(standIn, standIn.player(0), { ending: "remake" });
  await phone.restart();
  const archive = () =>
    Promise.all(
      [storeHistory, matchRows, rrUpdates].map((series) =>
        series.readAll(phone.sync.records, id),
      ),
    ).then((lists) => lists.flat().map((entry) => JSON.stringify(entry)));
  return {
    phone,
    id,
    archive,
    saved: await archive(),
    restore: phone.checkpoint(),
  };
}

function assertSane(views) {
  JSON.stringify(views, (key, value) => {
    if (typeof value === "number")
      assert.ok(Number.isFinite(value), `${key} is ${value}`);
    if (typeof value === "string")
      assert.doesNotMatch(value, /NaN|∞|undefined|\[object/);
    assert.notEqual(typeof value, "function", key);
    return value;
  });
}

async function survive(
  { phone, id, archive, saved, restore },
  address,
  job,
  change,
) {
  const { standIn, storage, files } = phone;
  standIn.requests.length = 0;
  let isAsked = false;
  const stop = standIn.intercept(
    RegExp(address),
    async (_, usual) => {
      isAsked = true;
      return { status: 200, body: change((await usual()).body) };
    },
    1,
  );
  await job(await restore(), id, phone).catch((error) => {
    if (!(error instanceof Failure) || error.kind === "unexpected") throw error;
  });
  stop();
  assert.ok(isAsked, "the job did not ask for this reply");

  const sync = await phone.restart();
  assertSane(await readEveryView(sync, id));
  // JSON has no NaN or Infinity, so one that was saved shows as a null.
  for (const text of files.values.values())
    assert.doesNotMatch(text, /"(rank|xp|\w+(At|Multiplier|ToAdd))":null/);
  assert.deepEqual(unreadableKeys(storage.values), []);
  for (const name of files.values.keys()) assert.match(name, /^[\w.-]+$/);
  const now = await archive();
  assert.deepEqual(
    saved.filter((entry) => !now.includes(entry)),
    [],
  );
  assert.equal((await readAccount(sync, id)).signedOutAt, null);
}

function testEach(replies, options, kind) {
  let made;
  for (const [address, job] of Object.entries(replies)) {
    test(
      `a mutated ${kind} from ${address} gives a clear error or a partial result, and loses nothing`,
      { skip: "recordings" in options && !recordings },
      async () => {
        const used = await (made ??= usedPhone(options));
        const changes = [
          ...WHOLE_JUNK.map((junk) => [`"${junk}"`, () => junk]),
          ...Array.from({ length: SEEDS }, (_, seed) => [
            `seed ${seed}`,
            (body) => mutateJson(body, seed),
          ]),
        ];
        for (const [name, change] of changes)
          await survive(used, address, job, change).catch((cause) => {
            throw new Error(`${name}: ${cause.message}`, { cause });
          });
      },
    );
  }
}

testEach(REPLIES, { skinCount: 20 }, "reply");
testEach(GAME, { recordings }, "recording");

test("a store whose countdown is stuck at zero does not replace yesterday's", async () => {
  const stuck = (body) =>
    body.replace(
      /(OffersRemainingDurationInSeconds":)\d+/,
      (_, name) => `${name}0`,
    );
  await survive(
    await usedPhone({ skinCount: 20 }),
    "/storefront/",
    JOBS.store,
    stuck,
  );
});
