import assert from "node:assert/strict";
import { test } from "node:test";

import { MAX_FRIENDS } from "@companion/core/relay/limits";
import { DAY, MINUTE } from "@companion/core/time";

import { OFFERS } from "../testing/client";
import { onEachDatabase } from "../testing/on-each-database";

const join = (client, code) => client.call("POST /pairs/join", { code });
const statuses = (replies) => replies.map(({ status }) => status).sort();

onEachDatabase((world) => {
  const players = (...names) => Promise.all(names.map((n) => world.player(n)));

  async function assertRefused(client, code, status, message) {
    const before = await world.dump("rate_limits", "sessions");
    const reply = await join(client, code);
    assert.equal(reply.status, status);
    assert.match(reply.body.message, message);
    assert.equal(await world.dump("rate_limits", "sessions"), before);
  }

  test("acceptance check 12: a valid code brings the friend and their store", async () => {
    const [ana, ben] = await players("Ana", "Ben");
    await ana.share();
    const { body: friend } = await join(ben, await ana.newCode());
    assert.equal(friend.displayName, "Ana");
    assert.deepEqual(friend.store, {
      date: "2024-05-02",
      offers: OFFERS,
      streakCount: 7,
    });
    assert.deepEqual(await ben.friends(), [friend]);
    assert.deepEqual(await ana.friends(), [
      { ...friend, friendId: ben.id, displayName: "Ben", store: null },
    ]);
  });

  test("a code is accepted in lower case, with spaces and dashes", async () => {
    const [ana, ben] = await players("Ana", "Ben");
    const code = (await ana.newCode()).toLowerCase();
    const typed = ` ${code.slice(0, 4)} – ${code.slice(4)}\n`;
    assert.equal((await join(ben, typed)).status, 200);
  });

  test("unknown, malformed, own and used codes name the cause and change nothing", async () => {
    const [ana, ben, cy] = await players("Ana", "Ben", "Cy");
    const code = await ana.newCode();
    await assertRefused(ben, "AAAAAAAA", 404, /^Code not found\./);
    await assertRefused(ben, "nope", 404, /^Code not found.*8 letters/);
    await assertRefused(ana, code, 409, /your own code/);
    assert.equal((await join(ben, code)).status, 200);
    await assertRefused(cy, code, 404, /has been used/);
  });

  test("a code lasts 24 hours", async () => {
    const [ana, ben, cy] = await players("Ana", "Ben", "Cy");
    const codes = [await ana.newCode(), await ana.newCode()];
    world.offset = DAY - MINUTE;
    assert.equal((await join(ben, codes[0])).status, 200);
    world.offset = DAY;
    await world.relay.sweep();
    await assertRefused(cy, codes[1], 404, /has expired/);
  });

  test("a friend who enters a second code leaves it good for someone else", async () => {
    const [ana, ben, cy] = await players("Ana", "Ben", "Cy");
    await ben.pairWith(ana);
    const code = await ana.newCode();
    await assertRefused(ben, code, 409, /already paired/);
    assert.equal((await join(cy, code)).status, 200);
  });

  test("of people racing for one code, one wins", async () => {
    const [ana, ...racers] = await players(..."ABCDEF");
    const code = await ana.newCode();
    const replies = await Promise.all(racers.map((one) => join(one, code)));
    assert.deepEqual(statuses(replies), [200, 404, 404, 404, 404]);
    assert.equal((await ana.friends()).length, 1);
  });

  test("two people who enter each other's codes at once make one pair", async () => {
    const [ana, ben] = await players("Ana", "Ben");
    const [hers, his] = [await ana.newCode(), await ben.newCode()];
    const replies = await Promise.all([join(ana, his), join(ben, hers)]);
    assert.deepEqual(statuses(replies), [200, 409]);
    assert.equal((await ben.friends()).length, 1);
  });

  test("only a paired friend sees a store, and removing the pair ends that both ways", async () => {
    const [ana, ben, cy] = await players("Ana", "Ben", "Cy");
    await Promise.all([ana.share(), ben.share()]);
    await ben.pairWith(ana);
    await cy.pairWith(ben);
    await cy.ok(`DELETE /pairs/${ana.id}`);
    const names = async (one) =>
      (await one.friends()).map(({ displayName }) => displayName).sort();
    assert.deepEqual(await names(cy), ["Ben"]);
    assert.deepEqual(await names(ana), ["Ben"]);

    await ana.ok(`DELETE /pairs/${ben.id}`);
    assert.deepEqual(await names(ana), []);
    assert.deepEqual(await names(ben), ["Cy"]);
  });

  test("the demo and real players cannot pair", async () => {
    const [real, demo] = [await world.player(), await world.player("D", true)];
    await assertRefused(real, await demo.newCode(), 404, /demo/);
    await assertRefused(demo, await real.newCode(), 404, /demo/);
    await demo.pairWith(await world.player("E", true));
    assert.equal((await demo.friends()).length, 1);
  });

  test("a full friend list takes no more, from either side", async () => {
    const [ana, late] = await players("Ana", "Late");
    for (let count = 0; count < MAX_FRIENDS; count++) {
      world.offset += 5 * MINUTE;
      await ana.pairWith(await world.player());
    }
    await assertRefused(ana, await late.newCode(), 409, /Remove one/);
    await assertRefused(late, await ana.newCode(), 409, /already has 100/);
  });

  test("only the latest store is kept, and a late older one does not replace it", async () => {
    const [ana, ben] = await players("Ana", "Ben");
    await ben.pairWith(ana);
    await ana.share({ date: "2024-05-03", streakCount: 8 });
    await ana.share({ date: "2024-05-03", streakCount: 9 });
    await ana.share({ date: "2024-05-02", streakCount: 7 });
    assert.equal((await ben.friends())[0].store.streakCount, 9);

    await ana.ok("DELETE /shared-store");
    assert.equal((await ben.friends())[0].store, null);
  });
});
