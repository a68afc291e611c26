import assert from "node:assert/strict";
import { test } from "node:test";

import { sql } from "drizzle-orm";
import fc from "fast-check";

import { OFFERS } from "./testing/client";
import { onEachDatabase } from "./testing/on-each-database";

const storeOf = ({ id }, changes) => ({
  ownerId: id,
  date: "2024-05-02",
  offers: OFFERS,
  streakCount: 1,
  ...changes,
});

onEachDatabase((world) => {
  test("bad input gets a 4xx that names the cause, and changes nothing", async () => {
    const [ana, ben] = [await world.player(), await world.player()];
    const store = (changes) => ["PUT /shared-store", storeOf(ana, changes)];
    const vote = (voted) => ["PUT /votes", { featureId: "tablet", voted }];
    const feedback = (text) => ["POST /feedback", { text }];
    const name = (displayName) => ["PUT /me/name", { displayName }];
    const cases = [
      [vote("false"), 400, /^voted: Expected true or false/],
      [vote(0), 400, /^voted/],
      [vote(undefined), 400, /^voted/],
      [["PUT /votes", { featureId: "a\0", voted: true }], 404, /feature/],
      [feedback("x".repeat(1001)), 400, /^text: .*at most 1,000/],
      [feedback("a\0b"), 400, /^text: .*NUL/],
      [feedback("\u001b[2J"), 400, /control/],
      [feedback("half \ud83d"), 400, /broken/],
      [feedback(" \n\u200b"), 400, /Write something/],
      [feedback(7), 400, /^text: .*string/],
      [feedback("x".repeat(2_000_000)), 413, /over 16384 bytes/],
      [["POST /feedback", '{"text":'], 400, /not valid JSON/],
      [["POST /feedback", "null"], 400, /^text/],
      [
        ["POST /feedback", "text=x", { "content-type": "text/plain" }],
        415,
        /application\/json/,
      ],
      [name("x".repeat(25)), 400, /^displayName: .*24/],
      [name("\0"), 400, /NUL/],
      [["POST /identity", { isDemo: "no" }], 400, /^isDemo/],
      [["POST /pairs/join", { code: 12345678 }], 400, /^code/],
      [["POST /pairs/join", { code: "AAAA\0AAAA" }], 400, /NUL/],
      [["DELETE /pairs/%00"], 400, /^friendId/],
      [store({ ownerId: ben.id }), 403, /only your own/],
      [store({ streakCount: "3" }), 400, /^streakCount/],
      [store({ streakCount: null }), 400, /^streakCount/],
      [store({ streakCount: -1 }), 400, /^streakCount/],
      [store({ streakCount: 2 ** 31 }), 400, /^streakCount/],
      [store({ date: "2025-02-30" }), 400, /^date/],
      [store({ date: "0000-01-01" }), 400, /^date/],
      [store({ date: "2999-01-01" }), 400, /^date: .*not opened/],
      [
        store({ offers: [{ ...OFFERS[0], costVP: "875" }] }),
        400,
        /^offers.0.costVP/,
      ],
      [
        store({ offers: [{ skinLevelId: "eyJ.token", costVP: 1 }] }),
        400,
        /skinLevelId/,
      ],
      [store({ offers: Array(17).fill(OFFERS[0]) }), 400, /^offers: .*16/],
      [["GET /api/auth/get-session"], 404, /Not found/],
    ];
    const before = await world.dump();
    for (const [call, status, message] of cases) {
      const reply = await ana.call(...call);
      assert.equal(reply.status, status, `${call[0]}: ${reply.body.message}`);
      assert.match(reply.body.message, message);
      assert.deepEqual(Object.keys(reply.body), ["code", "message"]);
    }
    assert.equal(await world.dump(), before);
  });

  test("no value in any field makes the relay fail", async () => {
    const ana = await world.player();
    const calls = [
      ["PUT /shared-store", storeOf(ana)],
      ["PUT /votes", { featureId: "tablet", voted: true }],
      ["PUT /me/name", { displayName: "Ana" }],
      ["POST /pairs/join", { code: "AAAAAAAA" }],
      ["POST /feedback", { text: "Hello", appVersion: "1.0.0" }],
    ].flatMap(([route, body]) =>
      Object.keys(body).map((field) => ({ route, body, field })),
    );
    const values = fc.oneof(fc.jsonValue(), fc.string({ unit: "binary" }));
    await fc.assert(
      fc.asyncProperty(
        fc.constantFrom(...calls),
        values,
        async (call, value) => {
          const body = { ...call.body, [call.field]: value };
          assert.ok((await ana.call(call.route, body)).status < 500);
        },
      ),
      { seed: 7, numRuns: 200 },
    );
  });

  test("fields that the relay does not know are never stored", async () => {
    const ana = await world.player();
    const offers = [{ ...OFFERS[0], puuid: "riot-id" }];
    const reply = await ana.share({ offers, accessToken: "riot-token" });
    assert.equal(reply.status, 200);
    assert.doesNotMatch(await world.dump(), /riot-/);
  });

  test("a page on another origin may call, and can read a refusal", async () => {
    for (const [route, status] of [
      ["OPTIONS /votes", 204],
      ["GET /features", 401],
      ["GET /health", 200],
    ]) {
      const reply = await world.stranger().call(route);
      assert.equal(reply.status, status);
      assert.equal(reply.headers.get("access-control-allow-origin"), "*");
    }
  });

  test("a database failure midway pairs nobody, and tells the client and the log nothing private", async () => {
    const [ana, ben] = [await world.player(), await world.player()];
    const code = await ana.newCode();
    const { db } = world.relay;
    await db.execute(
      sql`alter table pairs add constraint broken check (false)`,
    );
    const reply = await ben.call("POST /pairs/join", { code });
    await db.execute(sql`alter table pairs drop constraint broken`);

    assert.equal(reply.status, 500);
    assert.equal(reply.body.message, "The relay failed. Try again soon.");
    const log = world.instances.flatMap(({ lines }) => lines).join();
    assert.match(log, /broken/);
    assert.ok(!log.includes(ben.id));
    await ben.ok("POST /pairs/join", { code });
  });
});
