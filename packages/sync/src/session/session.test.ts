import assert from "node:assert/strict";
import { test } from "node:test";
import { setImmediate } from "node:timers/promises";

import { DAY, SECOND } from "@companion/core/time";
import { redirect, riotError } from "@companion/stand-in/http";

import { readAccount } from "../accounts/accounts";
import { TestPhone } from "../demo/test-phone";
import { refreshOwned, refreshWallet } from "../store/belongings";
import { storeRecord } from "../store/records";
import { refreshStore } from "../store/refresh-store";

const LOGIN = redirect(
  "https://authenticate.riotgames.com/login?method=riot_identity",
);

/** Signed in yesterday, so the token has expired and the saved store is stale. */
async function nextDay() {
  const phone = await TestPhone.create();
  const id = await phone.signIn();
  const saved = await refreshStore(phone.sync, id);
  phone.standIn.passReset();
  phone.standIn.requests.length = 0;
  const sync = await phone.restart();
  return {
    phone,
    sync,
    id,
    saved,
    standIn: phone.standIn,
    refresh: () => refreshStore(phone.sync, id, { force: true }),
    isSignedIn: async () =>
      (await readAccount(phone.sync, id)).signedOutAt === null,
    paths: () =>
      phone.standIn.requests.map(({ url }) =>
        url.pathname.replace(`/${id}`, ""),
      ),
  };
}

test("a new rotation with an expired token takes three requests", async () => {
  const { refresh, paths } = await nextDay();
  await refresh();
  assert.deepEqual(paths(), [
    "/authorize",
    "/api/token/v1",
    "/store/v3/storefront",
  ]);
});

test("a renewal that times out leaves the account signed in, with its cached store", async () => {
  const { phone, sync, id, saved, standIn, refresh, isSignedIn } =
    await nextDay();
  standIn.intercept(/authorize/, () => new Promise(() => {}));
  const outcome = assert.rejects(refresh(), { kind: "timeout" });
  await setImmediate();
  phone.fireTimers();
  await outcome;
  assert.equal(await isSignedIn(), true);
  assert.deepEqual(
    (await sync.records.read(storeRecord(id))).offers,
    saved.offers,
  );
});

test("a Wi-Fi portal, a block page, a 5xx or a 429 never signs an account out", async () => {
  const answers = [
    { status: 200, body: "<html>Welcome to the hotel</html>" },
    redirect("https://portal.example/login?next=riot"),
    { status: 403, body: "<html>Attention required</html>" },
    { status: 502, body: "" },
    { status: 429, body: "" },
    redirect("https://auth.riotgames.com/auth-error?error=rate_limited"),
  ];
  for (const answer of answers) {
    const { standIn, refresh, isSignedIn } = await nextDay();
    const undo = standIn.intercept(/authorize/, answer);
    for (let tries = 0; tries < 4; tries++) {
      await assert.rejects(refresh(), ({ kind }) => kind !== "signed-out");
      standIn.advance(60 * SECOND);
    }
    undo();
    assert.equal(await isSignedIn(), true);
    assert.equal((await refresh()).offers.length, 4);
  }
});

test("a renewal that is refused twice and then succeeds stays signed in", async () => {
  const { standIn, refresh, isSignedIn } = await nextDay();
  standIn.intercept(/authorize/, LOGIN, 2);
  assert.equal((await refresh()).offers.length, 4);
  assert.equal(await isSignedIn(), true);
});

test("three refusals, with pauses between, ask for a sign-in and keep all data", async () => {
  const { phone, standIn, refresh, isSignedIn, paths } = await nextDay();
  const accountData = () =>
    [...phone.storage.values].filter(([key]) => key.startsWith("account/"));
  const [before, start] = [accountData(), standIn.now()];
  const undo = standIn.intercept(/authorize/, LOGIN);
  await assert.rejects(refresh(), { kind: "signed-out" });
  await assert.rejects(refresh(), { kind: "signed-out" });
  assert.deepEqual(paths(), ["/authorize", "/authorize", "/authorize"]);
  assert.equal(standIn.now() - start, 4 * SECOND);
  assert.equal(await isSignedIn(), false);

  undo();
  await phone.signIn();
  assert.deepEqual(accountData(), before);
  assert.equal((await refresh()).offers.length, 4);
});

test("rotated cookies are saved, so a sign-in outlives its first cookies", async () => {
  const { phone, standIn, refresh } = await nextDay();
  for (let month = 0; month < 4; month++) {
    standIn.advance(25 * DAY);
    await phone.restart();
    assert.equal((await refresh()).fetchedAt, standIn.now());
  }
  assert.match(standIn.requests.at(-3).headers.cookie, /tdid=device/);
});

test("calls that meet an expired token together share one renewal", async () => {
  const { sync, id, refresh, paths } = await nextDay();
  await Promise.all([
    refresh(),
    refreshWallet(sync, id),
    refreshOwned(sync, id),
  ]);
  assert.equal(paths().filter((path) => path === "/authorize").length, 1);
});

test("a token for another account is not used", async () => {
  const { standIn, refresh, paths, isSignedIn } = await nextDay();
  standIn.intercept(/authorize/, ({ url }) =>
    redirect(standIn.submitLogin(url.href, standIn.player(1)).address),
  );
  await assert.rejects(refresh(), /another account/);
  assert.deepEqual([paths(), await isSignedIn()], [["/authorize"], true]);
});

test("a locked keychain is not a sign-out, and a new token waits until it is saved", async () => {
  const { phone, standIn, refresh, isSignedIn, paths } = await nextDay();
  phone.secrets.isLocked = true;
  await assert.rejects(refresh(), { kind: "keychain" });
  phone.secrets.isLocked = false;
  standIn.intercept(
    /authorize/,
    (_, usual) => ((phone.secrets.isLocked = true), usual()),
    1,
  );
  await assert.rejects(refresh(), { kind: "keychain" });
  assert.deepEqual([paths(), await isSignedIn()], [["/authorize"], true]);

  phone.secrets.isLocked = false;
  await refresh();
  assert.deepEqual(paths(), [
    "/authorize",
    "/api/token/v1",
    "/store/v3/storefront",
  ]);
});

test("400 BAD_CLAIMS renews once and retries once", async () => {
  const { standIn, refresh, paths, isSignedIn } = await nextDay();
  await refresh();
  const expected = [
    "/store/v3/storefront",
    "/authorize",
    "/api/token/v1",
    "/store/v3/storefront",
  ];
  standIn.requests.length = 0;
  standIn.intercept(/storefront/, riotError(400, "BAD_CLAIMS"), 1);
  await refresh();
  assert.deepEqual(paths(), expected);

  standIn.requests.length = 0;
  standIn.intercept(/storefront/, riotError(400, "BAD_CLAIMS"));
  await assert.rejects(refresh(), { kind: "refused" });
  assert.deepEqual([paths(), await isSignedIn()], [expected, true]);
});

test("400 INVALID_HEADERS fetches the client version and retries once", async () => {
  const { standIn, refresh, paths } = await nextDay();
  standIn.intercept(/storefront/, riotError(400, "INVALID_HEADERS"), 1);
  await refresh();
  assert.deepEqual(paths().slice(2), [
    "/store/v3/storefront",
    "/v1/version",
    "/store/v3/storefront",
  ]);
  assert.equal(
    standIn.requests.at(-1).headers["x-riot-clientversion"],
    "release-13.09-shipping-1-0000001",
  );
});

test("a 429 waits 30 s, or Retry-After if longer, and sends nothing meanwhile", async () => {
  for (const [header, seconds] of [
    [undefined, 30],
    ["5", 30],
    ["90", 90],
  ]) {
    const { standIn, refresh } = await nextDay();
    standIn.intercept(
      /storefront/,
      { status: 429, body: "", headers: { "retry-after": header } },
      1,
    );
    await assert.rejects(refresh(), {
      kind: "rate-limited",
      retryAt: standIn.now() + seconds * SECOND,
    });
    const sent = standIn.requests.length;
    standIn.advance((seconds - 1) * SECOND);
    await assert.rejects(refresh(), { kind: "rate-limited" });
    assert.equal(standIn.requests.length, sent);
    standIn.advance(SECOND);
    assert.equal((await refresh()).offers.length, 4);
  }
});

test("a phone clock far ahead does not drop the renewed cookies", async () => {
  const { phone, standIn, refresh } = await nextDay();
  phone.clockError = 400 * DAY;
  await refresh();
  standIn.passReset();
  assert.equal((await refresh()).fetchedAt, standIn.now());
});
