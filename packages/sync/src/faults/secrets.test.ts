import assert from "node:assert/strict";
import { after, mock, test } from "node:test";
import { inspect } from "node:util";

import { openStandInRelay } from "@companion/api/stand-in";
import { isAllowed } from "@companion/riot/http/allow-list";
import { SECRET_MARK } from "@companion/stand-in/auth/tokens";
import { CATALOG_HOST } from "@companion/stand-in/catalog/routes";
import { json } from "@companion/stand-in/http";
import { addMatch, setMatchCount } from "@companion/stand-in/matches/script";
import { FAULTS } from "@companion/stand-in/stand-in";

import { removeAccount } from "../accounts/remove-account";
import { importBackup } from "../backup/import-backup";
import { backupText, fileOf } from "../backup/samples";
import { JOBS } from "../demo/every-job";
import { TestPhone } from "../demo/test-phone";
import { readGlance } from "../glance/read-glance";
import { refreshFeatures, sendFeedback, vote } from "../relay/feedback";
import { createCode, refreshFriends } from "../relay/friends";
import { deleteRelayData } from "../relay/identity";
import { saveProfile } from "../relay/profile";
import { publishStore } from "../relay/publish";
import { Relay } from "../relay/relay";
import { setWished } from "../wishlist/wishlist";

const server = await openStandInRelay();
after(() => server.close());

const quote = (request) => inspect([request.url.href, request], { depth: 3 });

/** Each quotes the request, tokens and all, as a careless server or library might. */
const ECHOES = [
  (request) => ({ status: 200, body: `<html>${quote(request)}</html>` }),
  (request) => json({ data: quote(request), Balances: quote(request) }),
  (request) => json({ errorCode: quote(request), error: quote(request) }, 400),
  (request) => ({
    status: 303,
    headers: { location: quote(request) },
    body: "",
  }),
  (request) => Promise.reject(new TypeError(quote(request))),
];

/** Keeps a copy of all that ever leaves the jobs, by where it went. */
function watch(phone) {
  const seen = {
    records: [],
    files: [],
    logs: [],
    errors: [],
    notifications: [],
    widgets: [],
    backups: [],
    relay: [],
  };
  const copyCalls = (object, method, list) => {
    const usual = object[method].bind(object);
    object[method] = (...call) => (list.push(call), usual(...call));
  };
  copyCalls(phone.storage, "setItem", seen.records);
  copyCalls(phone.files, "setItem", seen.files);
  copyCalls(phone.notifier, "schedule", seen.notifications);
  for (const method of ["debug", "error", "info", "log", "trace", "warn"])
    mock.method(console, method, (...call) => seen.logs.push(call));
  // The PKCE verifier is a secret of the phone's own.
  const { randomToken } = phone.ports.crypto;
  phone.ports.crypto.randomToken = () => SECRET_MARK + randomToken();
  return seen;
}

/** From the first sign-in to the last removal. `meddle` runs before the first day. */
async function liveWholeLife(meddle = async () => {}) {
  const phone = await TestPhone.create({ skinCount: 40 });
  const { standIn, secrets } = phone;
  const seen = watch(phone);
  const relayTokens = new Set();
  const relay = () =>
    new Relay(phone.sync, "http://relay.test", (url, options) => {
      const { Authorization = "", ...headers } = options.headers;
      if (Authorization) relayTokens.add(Authorization.replace("Bearer ", ""));
      const foreign = Authorization.includes(SECRET_MARK) ? Authorization : "";
      seen.relay.push([url, headers, options.body, foreign]);
      return server.fetch(url, options);
    });
  const attempt = (work) => work.catch((error) => seen.errors.push(error));

  setMatchCount(standIn, 1);
  const ids = [
    await phone.signIn(),
    await phone.signInWithBrowser(standIn.player(1)),
  ];
  await saveProfile(relay(), { displayName: "Ana", sharedAccountId: ids[0] });
  await meddle(phone, relay());

  /** The tokens have expired by each day, so each begins with a renewal. */
  async function liveDay(afterRenewal = () => {}) {
    standIn.passReset();
    const sync = await phone.restart();
    for (const id of ids) await attempt(JOBS.wallet(sync, id));
    afterRenewal();
    for (const id of ids)
      for (const job of Object.values(JOBS)) await attempt(job(sync, id));
    await attempt(publishStore(relay()));
    seen.widgets.push(await readGlance(sync));
    seen.backups.push(await backupText(sync));
  }

  await liveDay();
  for (const id of Object.keys(await phone.sync.catalog.part("skins")).slice(
    0,
    10,
  ))
    await setWished(phone.sync, ids[0], id, true);
  for (const echo of ECHOES) {
    let stop = standIn.intercept(/./, echo);
    await attempt(phone.signInWithBrowser(standIn.player(1)));
    await liveDay();
    stop();
    await liveDay(() => (stop = standIn.intercept(/./, echo)));
    stop();
  }
  for (const device of [secrets, phone.storage]) {
    device.beforeWrite = () => assert.fail(inspect(secrets.values));
    await attempt(liveDay());
    device.beforeWrite = () => {};
  }
  for (const fault of FAULTS) {
    standIn.setFault(fault, true);
    await liveDay();
    standIn.setFault(fault, false);
  }
  await phone.signIn();
  addMatch(standIn, standIn.player(0), { ending: "remake" });
  await liveDay();

  await createCode(relay());
  await refreshFriends(relay());
  await vote(relay(), "tablet", true);
  await refreshFeatures(relay());
  await sendFeedback(relay(), "More skins, please.", "1.0.0");
  await importBackup(phone.sync, fileOf(seen.backups[0]), { isDemo: false });
  assert.ok(inspect(secrets.values).includes(SECRET_MARK));
  for (const id of ids) await removeAccount(phone.sync, id);
  await deleteRelayData(relay());
  mock.restoreAll();

  seen.logs.push(...server.lines);
  const calls = standIn.requests;
  const catalog = calls.filter(({ url }) => url.hostname === CATALOG_HOST);
  const riot = calls.filter((call) => !catalog.includes(call));
  const holds = (list, words) =>
    list.some((entry) => {
      const text = inspect(entry, {
        depth: null,
        maxStringLength: null,
        maxArrayLength: null,
      });
      return words.some((word) => text.includes(word));
    });
  const faults = Object.keys(seen).filter((place) =>
    holds(seen[place], [SECRET_MARK, ...relayTokens]),
  );
  if (holds(seen.relay, ids)) faults.push("relay: a player's id");
  if (holds(catalog, [SECRET_MARK, ...relayTokens, ...ids]))
    faults.push("catalog");
  if (riot.some(({ method, url }) => !isAllowed(method, url.href)))
    faults.push("allow-list");
  return { phone, seen, riot, faults };
}

test("over a whole life, no secret leaves the keychain but for its own server, and no call leaves the allow-list", async () => {
  const { phone, seen, riot, faults } = await liveWholeLife();
  assert.deepEqual(faults, []);
  assert.deepEqual([...phone.secrets.values], []);

  const { logs, ...used } = seen;
  assert.deepEqual(logs, []);
  for (const [place, list] of Object.entries(used))
    assert.ok(list.length > 10, place);
  const endpoints = riot.map(
    ({ method, url }) =>
      `${method} ${url.pathname.replace(/[\da-f-]{36}/g, "*")}`,
  );
  assert.deepEqual([...new Set(endpoints)].sort(), [
    "GET /authorize",
    "GET /content-service/v3/content",
    "GET /contracts/v1/contracts/*",
    "GET /match-details/v1/matches/*",
    "GET /match-history/v1/history/*",
    "GET /mmr/v1/players/*",
    "GET /mmr/v1/players/*/competitiveupdates",
    "GET /store/v1/entitlements/*/*",
    "GET /store/v1/wallet/*",
    "GET /userinfo",
    "POST /api/token/v1",
    "POST /store/v3/storefront/*",
    "POST /token",
    "PUT /name-service/v2/players",
    "PUT /pas/v1/product/valorant",
  ]);
});

test("the same life finds a leak that is planted in each place", async () => {
  const { faults } = await liveWholeLife(async ({ standIn, sync }, relay) => {
    const { puuid } = standIn.player(0);
    // A renewal saves the player's name, and the catalog's names go everywhere.
    standIn.player(0).gameName = SECRET_MARK;
    standIn.intercept(
      /\/weapons\?/,
      async (_, usual) => ({
        status: 200,
        body: (await usual()).body.replaceAll(
          '"displayName":"',
          `$&${SECRET_MARK}`,
        ),
      }),
      1,
    );
    await JOBS.catalog(sync);
    // eslint-disable-next-line no-console -- The planted leak.
    console.warn(new Error("Failed", { cause: SECRET_MARK }));
    await sendFeedback(relay, `${SECRET_MARK} ${puuid}`, "1.0.0");
    mock.method(JOBS, "owned", () => Promise.reject(new Error(SECRET_MARK)));
    await standIn.fetch(`${sync.ports.catalogUrl}/version?player=${puuid}`);
    await standIn.fetch("https://pd.eu.a.pvp.net/store/v1/order", {
      method: "POST",
    });
  });
  assert.deepEqual(faults, [
    "records",
    "files",
    "logs",
    "errors",
    "notifications",
    "widgets",
    "backups",
    "relay",
    "relay: a player's id",
    "catalog",
    "allow-list",
  ]);
});
