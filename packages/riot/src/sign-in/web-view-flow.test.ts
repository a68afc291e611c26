import assert from "node:assert/strict";
import { test } from "node:test";

import fc from "fast-check";

import { StandIn } from "@companion/stand-in/stand-in";

import {
  isCallback,
  mergeCookies,
  tokensFromCallback,
  webViewSignInUrl,
} from "./web-view-flow";

const NOW = Date.UTC(2027, 0, 6);
const attempt = { state: "state-1", nonce: "nonce-1" };
const standIn = new StandIn({ clock: () => NOW });
const { address } = standIn.submitLogin(
  webViewSignInUrl(attempt),
  standIn.player(0),
);

test("a callback that arrives as /vi-vn/opt_in/ is accepted", () => {
  const localized = address.replace("/opt_in", "/vi-vn/opt_in/");
  assert.equal(isCallback(localized), true);
  assert.deepEqual(
    tokensFromCallback(localized, attempt),
    tokensFromCallback(address, attempt),
  );
});

test("a URL on another host that contains access_token= is ignored", () => {
  const hosts = [
    "other.example",
    "playvalorant.com.example",
    "playvalorant.com@other.example",
    "other.example/playvalorant.com",
  ];
  for (const host of hosts)
    assert.equal(
      isCallback(address.replace("playvalorant.com", host)),
      false,
      host,
    );
  assert.equal(isCallback(address.replace("https", "http")), false);
  assert.equal(isCallback(`https://other.example/?next=${address}`), false);
});

test("an answer with another attempt's state or nonce is refused", () => {
  assert.throws(
    () => tokensFromCallback(address, { ...attempt, state: "x" }),
    /another sign-in/,
  );
  assert.throws(
    () => tokensFromCallback(address, { ...attempt, nonce: "x" }),
    /another sign-in/,
  );
});

test("some cookies, joined in one header with commas in Expires, merge into the saved set", () => {
  const header = [
    "ssid=new.a%2Bb==; Expires=Fri, 05 Feb 2027 00:00:00 GMT; Path=/; HttpOnly",
    "asid=gone; Expires=Thu, 01 Jan 1970 00:00:00 GMT",
    "clid=ec2; Max-Age=2592000; Expires=Thu, 01 Jan 1970 00:00:00 GMT",
    "csid=gone; Max-Age=0",
  ].join(", ");
  assert.deepEqual(
    mergeCookies(
      { ssid: "old", tdid: "kept", asid: "a", csid: "c" },
      header,
      NOW,
    ),
    {
      ssid: "new.a%2Bb==",
      tdid: "kept",
      clid: "ec2",
    },
  );
});

test("any set of cookies survives being joined in one header", () => {
  const cookies = fc.dictionary(
    fc.stringMatching(/^[a-z]{1,4}id$/),
    fc.stringMatching(/^[\w.%=-]{1,30}$/),
    { noNullPrototype: true },
  );
  fc.assert(
    fc.property(cookies, (set) => {
      const header = Object.entries(set)
        .map(
          ([name, value]) =>
            `${name}=${value}; Expires=Fri, 05 Feb 2027 00:00:00 GMT`,
        )
        .join(", ");
      assert.deepEqual(mergeCookies({}, header, NOW), set);
    }),
    { seed: 1 },
  );
});
