import assert from "node:assert/strict";
import { test } from "node:test";

import { readSettings } from "./settings";

test("development needs no settings", () => {
  const settings = readSettings({ DATABASE_URL: "" });
  assert.equal(settings.databaseUrl, undefined);
  assert.equal(settings.dataDir, ".data/relay");
});

test("production refuses a missing, short or development secret", () => {
  for (const RELAY_SECRET of [undefined, "", "short", readSettings({}).secret])
    assert.throws(
      () => readSettings({ NODE_ENV: "production", RELAY_SECRET }),
      /^Error: RELAY_SECRET /,
    );
  const RELAY_SECRET = "x".repeat(32);
  assert.equal(
    readSettings({ NODE_ENV: "production", RELAY_SECRET }).secret,
    RELAY_SECRET,
  );
});

test("a wrong setting is named, and its value is not repeated", () => {
  assert.throws(() => readSettings({ DATABASE_URL: "mysql://u:pw@db/x" }), {
    message: "DATABASE_URL must start with postgres://.",
  });
  assert.throws(
    () => readSettings({ RELAY_TRUSTED_PROXIES: "10.0.0.1, proxy" }),
    /RELAY_TRUSTED_PROXIES must list/,
  );
});

test("proxies may be listed with spaces", () => {
  const settings = readSettings({
    RELAY_TRUSTED_PROXIES: " 10.0.0.1, 10.1.0.0/16 ",
  });
  assert.deepEqual(settings.trustedProxies, ["10.0.0.1", "10.1.0.0/16"]);
});
