import assert from "node:assert/strict";
import { execFileSync } from "node:child_process";
import { rmSync } from "node:fs";
import { after, afterEach, before, test } from "node:test";

import { RATE_LIMITS } from "@companion/api/services/rate-limit";
import { Client } from "@companion/api/testing/client";
import { LEGAL_SECTIONS } from "@companion/core/legal";
import { createScratchDatabase, NO_POSTGRES } from "@companion/db/scratch";

import {
  buildRelay,
  runRelay,
  TEST_SECRET,
  WEB_FOLDER,
} from "./testing/built-relay";

const serverUrl = process.env.TEST_DATABASE_URL;
const running = [];
let folder;

before(() => (folder = buildRelay()));
afterEach(() => Promise.all(running.splice(0).map((one) => one.stop())));
after(() => rmSync(folder, { recursive: true }));

async function start(settings) {
  const relay = await runRelay(folder, settings);
  running.push(relay);
  return relay;
}

const sendTo = (relay) => (path, options) => fetch(relay.url + path, options);
const player = (relay, name) => new Client(sendTo(relay)).signUp(name);

/** Writes one of everything, and returns the check that all of it is still there. */
async function fill(one, other) {
  const [ana, ben] = [await player(one, "Ana"), await player(other, "Ben")];
  await ana.share();
  await ben.pairWith(ana);
  await ana.ok("PUT /votes", { featureId: "tablet", voted: true });
  await ben.ok("POST /feedback", { text: "More charts, please" });
  const [friends, code] = [await ben.friends(), await ana.newCode()];
  assert.equal(friends[0].store.streakCount, 7);

  return async (relay) => {
    ben.send = sendTo(relay);
    assert.deepEqual(await ben.friends(), friends);
    await (await player(relay, "Cy")).ok("POST /pairs/join", { code });
    const report = execFileSync(
      process.execPath,
      ["--import", "tsx", "scripts/report.ts", relay.url],
      { cwd: WEB_FOLDER, env: { RELAY_SECRET: TEST_SECRET }, encoding: "utf8" },
    );
    assert.match(report, /1 {2}Tablet layout[^]*More charts, please/);
  };
}

test("production refuses to start without its own secret", async () => {
  await assert.rejects(
    start({ RELAY_SECRET: "" }),
    /exited with 1: The relay did not start: RELAY_SECRET is required/,
  );
});

test("on PGlite a kill loses nothing, and a second process is kept out of the folder", async () => {
  const first = await start();
  const checkKept = await fill(first, first);
  await assert.rejects(start(), /Another relay is using/);
  await first.stop("SIGKILL");
  await checkKept(await start());
});

test(
  "on PostgreSQL two instances share their data, and a restart loses nothing",
  { skip: !serverUrl && NO_POSTGRES },
  async (context) => {
    const { url: DATABASE_URL, drop } = await createScratchDatabase(serverUrl);
    context.after(drop);
    const pair = await Promise.all([1, 2].map(() => start({ DATABASE_URL })));
    const checkKept = await fill(...pair);
    for (const relay of pair) await relay.stop("SIGKILL");
    await checkKept(await start({ DATABASE_URL }));
  },
);

test("the built relay serves its page, refuses a huge body, and ignores a made-up address", async () => {
  const relay = await start({
    RELAY_DATA_DIR: "other",
    RELAY_TRUSTED_PROXIES: "10.9.9.9",
  });
  const page = await (await fetch(`${relay.url}/legal`)).text();
  for (const { title } of LEGAL_SECTIONS)
    assert.ok(page.includes(`<h2>${title}</h2>`), title);
  const stylesheet = /href="([^"]+\.css)"/.exec(page)[1];
  assert.equal((await fetch(relay.url + stylesheet)).status, 200);

  const ana = await player(relay, "Ana");
  const huge = await ana.call("POST /feedback", { text: "x".repeat(200_000) });
  assert.equal(huge.status, 413);

  for (let count = 1; count < RATE_LIMITS["sign-ups"].perAddress; count++)
    await player(relay);
  await assert.rejects(player(relay), /429 Too many sign-ups/);
});
