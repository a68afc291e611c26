import assert from "node:assert/strict";
import { after, test } from "node:test";

import { sql } from "drizzle-orm";

import { openSample } from "@companion/db/sample";
import { readSettings } from "@companion/env/settings";

import { operatorKey } from "./operator-key";
import { openStandInRelay } from "./stand-in";
import { Client } from "./testing/client";

const relay = await openStandInRelay({
  connection: await openSample(1),
  clock: () => Date.UTC(2027, 0, 6, 12),
});
after(() => relay.close());

const clientOf = (token = "") =>
  Object.assign(
    new Client((path, options) =>
      relay.fetch(`http://relay.test${path}`, options),
    ),
    { token },
  );

test("the first release's database keeps its identities, friends, codes, votes and feedback", async () => {
  const main = clientOf("M5B41Xigwd5wMQwv5m5vwaEVCiAZVi07");
  const [{ displayName, store }] = await main.friends();
  assert.deepEqual(
    [displayName, store.date, store.offers[0].costVP, store.streakCount],
    ["Demo Friend", "2027-01-06", 1775, 7],
  );

  const newcomer = await clientOf().signUp();
  const joined = await newcomer.ok("POST /pairs/join", { code: "ZWJNAU3B" });
  assert.equal(joined.displayName, "Demo Main");

  const operator = clientOf(operatorKey(readSettings({}).secret));
  const { votes, feedback } = await operator.ok("GET /report");
  assert.deepEqual(votes[0], { title: "Tablet layout", votes: 1 });
  assert.equal(feedback[0].text, "A tablet layout, please.");
});

test("PGlite has the first release's major version, without which it cannot open that release's folder", async () => {
  const { rows } = await relay.db.execute(sql`show server_version`);
  assert.equal(parseInt(rows[0].server_version), 19);
});
