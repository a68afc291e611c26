import assert from "node:assert/strict";
import { createHash } from "node:crypto";
import { test } from "node:test";

import { TestPhone } from "../demo/test-phone";
import { refreshStore } from "../store/refresh-store";
import { readAccount, readAccounts } from "./accounts";
import { pickRegion } from "./pick-region";
import { beginBrowserSignIn, beginWebViewSignIn } from "./sign-in";

async function atLastPage() {
  const phone = await TestPhone.create();
  const signIn = await beginBrowserSignIn(phone.sync);
  const { address } = phone.standIn.submitLogin(
    signIn.url,
    phone.standIn.player(0),
  );
  return { phone, signIn, address };
}

test("adding the same account again makes no duplicate", async () => {
  const phone = await TestPhone.create();
  const id = await phone.signIn();
  const first = await readAccounts(phone.sync);
  phone.standIn.passReset();
  assert.equal(await phone.signIn(), id);
  assert.deepEqual(await readAccounts(phone.sync), first);
});

test("the browser flow asks for a blank form, uses PKCE, and renews by refresh token", async () => {
  const { phone, signIn, address } = await atLastPage();
  const id = await signIn.finish(address);
  const query = new URL(signIn.url).searchParams;
  const verifier = new URLSearchParams(phone.standIn.requests[0].body).get(
    "code_verifier",
  );
  assert.equal(query.get("prompt"), "login");
  assert.equal(
    query.get("code_challenge"),
    createHash("sha256").update(verifier).digest("base64url"),
  );

  phone.standIn.passReset();
  phone.standIn.requests.length = 0;
  assert.equal(
    (await refreshStore(await phone.restart(), id)).offers.length,
    4,
  );
  assert.match(phone.standIn.requests[0].body, /grant_type=refresh_token/);
});

test("the pasted address works as people copy it", async () => {
  const forms = [
    (url) => `  ${url}\r\n`,
    (url) => url.replace("http://", ""),
    (url) => url.replace("http://localhost", "HTTP://Localhost"),
    (url) => `This site can't be reached ${url}`,
    (url) => `"${url}"`,
  ];
  for (const form of forms) {
    const { phone, signIn, address } = await atLastPage();
    assert.equal(
      await signIn.finish(form(address)),
      phone.standIn.player(0).puuid,
    );
  }
});

test("a wrong, foreign or expired address names the cause and adds nothing", async () => {
  const { phone, signIn, address } = await atLastPage();
  await assert.rejects(
    signIn.finish(signIn.url),
    /not the last page's address/,
  );
  await assert.rejects(
    signIn.finish(address.replace("localhost", "other.example/localhost")),
    /not the last page/,
  );
  await assert.rejects(
    signIn.finish(address.replace("state=", "state=x")),
    /another sign-in attempt/,
  );
  phone.standIn.advance(600_000);
  await assert.rejects(signIn.finish(address), /expired/);
  assert.deepEqual(
    [await readAccounts(phone.sync), phone.secrets.values.size],
    [[], 0],
  );
});

test("a sign-in that could never be renewed is refused", async () => {
  const { sync, standIn } = await TestPhone.create();
  const signIn = beginWebViewSignIn(sync);
  const { address } = standIn.submitLogin(signIn.url, standIn.player(0));
  await assert.rejects(signIn.finish(address, { tdid: "x" }), /Stay signed in/);
});

test("regions br and latam use shard na", async () => {
  const phone = await TestPhone.create({ playerCount: 6 });
  for (const region of ["br", "latam"]) {
    const id = await phone.signIn(
      phone.standIn.players.find((player) => player.region === region),
    );
    await refreshStore(phone.sync, id);
    assert.equal(phone.standIn.requests.at(-1).url.host, "pd.na.a.pvp.net");
  }
});

test("an unknown region is left to the player, and a wrong pick can be corrected", async () => {
  const phone = await TestPhone.create();
  phone.standIn.intercept(/riot-geo/, {
    status: 200,
    body: '{"affinities":{"live":"moon"}}',
  });
  const id = await phone.signIn();
  assert.equal((await readAccount(phone.sync, id)).region, null);
  await assert.rejects(
    pickRegion(phone.sync, id, "kr"),
    /no store for this account in Korea/,
  );
  assert.equal((await readAccount(phone.sync, id)).region, null);
  await pickRegion(phone.sync, id, "eu");
  assert.equal((await readAccount(phone.sync, id)).region, "eu");
});

test("a region that is picked offline is not kept, since a wrong one could never be corrected", async () => {
  const phone = await TestPhone.create();
  phone.standIn.intercept(/riot-geo/, { status: 500, body: "" });
  const id = await phone.signIn();
  phone.standIn.setFault("offline", true);
  await assert.rejects(pickRegion(phone.sync, id, "kr"), /No connection/);
  assert.equal((await readAccount(phone.sync, id)).region, null);
});
