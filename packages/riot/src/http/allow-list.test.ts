import assert from "node:assert/strict";
import { test } from "node:test";

import fc from "fast-check";

import { isAllowed } from "./allow-list";
import { sendToRiot } from "./send";

const ID = "00000000-0000-5000-8000-000000000001";
const PD = "https://pd.eu.a.pvp.net";

function fakeNetwork() {
  const sent = [];
  const fetch = async (url, options) => {
    sent.push({ url, ...options });
    return {
      status: 200,
      headers: { get: () => null },
      text: async () => "{}",
    };
  };
  return {
    sent,
    fetch,
    userAgent: "CompanionTracker/1",
    startTimer: () => () => {},
  };
}

test("a call that could change an account is refused before it is sent", async () => {
  const network = fakeNetwork();
  const calls = [
    ["POST", `${PD}/store/v1/order/`],
    ["POST", `${PD}/store/v1/bundles/${ID}/order`],
    ["PUT", `${PD}/personalization/v3/players/${ID}/playerloadout`],
    ["POST", `${PD}/daily-ticket/v1/${ID}/renew`],
    ["POST", `${PD}/contracts/v1/contracts/${ID}`],
    ["POST", `${PD}/store/v3/storefront/${ID}/../../v1/order`],
    ["GET", `https://glz-eu-1.eu.a.pvp.net/core-game/v1/players/${ID}`],
    ["GET", `http://pd.eu.a.pvp.net/store/v1/wallet/${ID}`],
    ["GET", `https://pd.eu.a.pvp.net.example/store/v1/wallet/${ID}`],
    ["GET", `https://pd.eu.a.pvp.net@host.example/store/v1/wallet/${ID}`],
  ];
  for (const [method, url] of calls)
    await assert.rejects(
      sendToRiot(network, { method, url }),
      /read-only/,
      url,
    );
  assert.deepEqual(network.sent, []);
});

test("no text in place of an id leads to another host or path", () => {
  fc.assert(
    fc.property(
      fc.string(),
      fc.constantFrom("", ID, `${ID}?`),
      (text, prefix) => {
        const url = `${PD}/match-details/v1/matches/${prefix}${text}`;
        if (!isAllowed("GET", url)) return;
        const { origin, pathname } = new URL(url);
        assert.equal(origin + pathname, `${PD}/match-details/v1/matches/${ID}`);
      },
    ),
    { seed: 1, numRuns: 500 },
  );
});

test("a call names the app, and uses neither the cookie jar nor redirects", async () => {
  const network = fakeNetwork();
  await sendToRiot(network, {
    method: "POST",
    url: `${PD}/store/v3/storefront/${ID}`,
    json: {},
  });
  const [{ headers, credentials, redirect, body }] = network.sent;
  assert.deepEqual(
    { headers, credentials, redirect, body },
    {
      headers: {
        "User-Agent": "CompanionTracker/1",
        "Content-Type": "application/json",
      },
      credentials: "omit",
      redirect: "manual",
      body: "{}",
    },
  );
});
