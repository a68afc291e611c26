import assert from "node:assert/strict";
import { test } from "node:test";

import { RELAY_ROUTES } from "@companion/core/relay/routes";
import { DAY, HOUR } from "@companion/core/time";
import { readSettings } from "@companion/env/settings";

import { operatorKey } from "../operator-key";
import { onEachDatabase } from "../testing/on-each-database";
import { RATE_LIMITS } from "./rate-limit";

onEachDatabase((world) => {
  async function report() {
    const operator = world.stranger();
    operator.token = operatorKey(readSettings({}).secret);
    return operator.ok("GET /report");
  }

  async function repeat(times, call) {
    const replies = await Promise.all(Array.from({ length: times }, call));
    return replies.filter(({ status }) => status === 429);
  }

  test("every route but sign-up refuses a missing or unknown token", async () => {
    const { createIdentity, ...guarded } = RELAY_ROUTES;
    const stranger = world.stranger();
    const ana = await world.player();
    for (const token of ["", "x".repeat(32), ana.id, "' or 1=1 --"])
      for (const { method, path } of Object.values(guarded)) {
        stranger.token = token;
        const { status } = await stranger.call(`${method} ${path}`);
        assert.equal(status, 401, `${method} ${path}`);
      }
    assert.equal((await ana.call("GET /report")).status, 401);
  });

  test("an identity survives year after year without an open, and is erased after 400 days", async () => {
    const ana = await world.player("Ana");
    for (const year of [1, 2]) {
      world.offset = year * 366 * DAY;
      await world.relay.sweep();
      assert.deepEqual(await ana.friends(), []);
    }
    world.offset += 401 * DAY;
    assert.equal((await ana.call("GET /friends/stores")).status, 401);
    await world.relay.sweep();
    assert.equal(await world.dump(), "");
  });

  test("a new identity's life is counted by the relay's clock", async () => {
    world.offset = 1000 * DAY;
    const ana = await world.player("Ana");
    assert.deepEqual(await ana.friends(), []);
  });

  test("a new name reaches friends, tidied and as plain text", async () => {
    const [ana, ben] = [await world.player("Ana"), await world.player()];
    await ben.pairWith(ana);
    await ana.ok("PUT /me/name", { displayName: "  <b>Zoe\u0308'; \t--  " });
    assert.equal((await ben.friends())[0].displayName, "<b>Zoë'; --");
  });

  test("deleting my data leaves no trace of me, and others keep theirs", async () => {
    const [ana, ben] = [await world.player("Ana"), await world.player("Ben")];
    await ana.share();
    await ben.pairWith(ana);
    await ana.ok("PUT /votes", { featureId: "tablet", voted: true });
    await ana.ok("POST /feedback", { text: "Forget this" });
    await ana.ok("DELETE /me");
    assert.doesNotMatch(await world.dump(), RegExp(`${ana.id}|Forget|tablet`));
    assert.equal((await ana.call("GET /features")).status, 401);
    assert.deepEqual(await ben.friends(), []);
  });

  test("no address or user agent is stored, and the hash goes with its window", async () => {
    const ana = world.stranger();
    ana.address = "203.0.113.77";
    const agent = { "user-agent": "Telltale/1" };
    assert.equal((await ana.call("POST /identity", {}, agent)).status, 200);
    assert.doesNotMatch(await world.dump(), /203\.0\.113|Telltale/);
    assert.notEqual(await world.dump("users", "sessions"), "");
    world.offset = HOUR;
    await world.relay.sweep();
    assert.equal(await world.dump("users", "sessions"), "");
  });

  test("a vote counts once, can be taken back, and the demo's count apart", async () => {
    const [ana, ben] = [await world.player(), await world.player()];
    const demo = await world.player("Demo", true);
    const vote = async (who, voted) => {
      const list = await who.ok("PUT /votes", { featureId: "tablet", voted });
      const feature = list.features.find(({ id }) => id === "tablet");
      return [feature.votes, feature.voted];
    };
    await vote(ana, true);
    assert.deepEqual(await vote(ana, true), [1, true]);
    assert.deepEqual(await vote(demo, true), [1, true]);
    assert.deepEqual(await vote(ben, true), [2, true]);
    assert.deepEqual(await vote(ana, false), [1, false]);
    assert.deepEqual((await report()).votes[0], {
      title: "Tablet layout",
      votes: 1,
    });
  });

  test("the operator reads feedback as it was written, and a resent message once", async () => {
    const ana = await world.player();
    const text = `Line one\n'); drop table feedback; ${"🔥".repeat(966)}`;
    assert.equal([...text].length, 1000);
    await ana.ok("POST /feedback", { text, appVersion: "1.0.0" });
    await ana.ok("POST /feedback", { text: text.replace("\n", "\r\n") });
    const { feedback } = await report();
    assert.deepEqual(
      feedback.map(({ sentAt, ...rest }) => rest),
      [{ text, appVersion: "1.0.0", isDemo: false }],
    );
  });

  test("guessing codes is limited, and a neighbour on the same address still pairs", async () => {
    const [guesser, ana] = [await world.player(), await world.player()];
    const neighbour = await world.player();
    neighbour.address = guesser.address;
    const { perIdentity, perAddress } = RATE_LIMITS["pairing attempts"];
    const refused = await repeat(perAddress + 1, () =>
      guesser.call("POST /pairs/join", { code: "AAAAAAAA" }),
    );
    assert.equal(refused.length, perAddress + 1 - perIdentity);
    assert.match(refused[0].body.message, /Too many pairing attempts/);
    assert.ok(Number(refused[0].headers.get("retry-after")) > 3000);

    await neighbour.pairWith(ana);
    world.offset = HOUR;
    await guesser.pairWith(ana);
    assert.equal((await ana.friends()).length, 2);
  });

  test("sign-ups are limited by the address that the proxy saw, whatever the client claims", async () => {
    const { perAddress } = RATE_LIMITS["sign-ups"];
    const refused = await repeat(perAddress + 2, (_, index) => {
      const client = world.stranger();
      client.address = `198.51.100.${index}, 2001:db8:f:f::${index + 1}, 10.0.0.2`;
      return client.call("POST /identity");
    });
    assert.equal(refused.length, 2);
    assert.ok((await world.player()).token);
  });

  test("feedback is limited for one player and not for the next", async () => {
    const [ana, ben] = [await world.player(), await world.player()];
    const refused = await repeat(RATE_LIMITS.messages.perIdentity + 1, (_, n) =>
      ana.call("POST /feedback", { text: `Idea ${n}` }),
    );
    assert.equal(refused.length, 1);
    await ben.ok("POST /feedback", { text: "Mine" });
    assert.equal((await report()).feedback.length, 6);
  });
});
