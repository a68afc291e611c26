import assert from "node:assert/strict";
import { spawnSync } from "node:child_process";
import { mkdtempSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { test } from "node:test";
import { fileURLToPath } from "node:url";

import { recordingsFromEnv } from "@companion/stand-in/replay/folder";

import { inspectStore } from "./store";

const MAIN = fileURLToPath(new URL("main.ts", import.meta.url));
const run = (...args) =>
  spawnSync(process.execPath, ["--import", "tsx", MAIN, ...args], {
    encoding: "utf8",
  });

function fileWith(text) {
  const file = path.join(
    mkdtempSync(path.join(tmpdir(), "inspect-")),
    "reply.json",
  );
  writeFileSync(file, text);
  return file;
}

/** Drops the keys that `shape` does not have. */
function inShapeOf(shape, value) {
  if (Array.isArray(shape))
    return value.map((entry) => inShapeOf(shape[0], entry));
  if (typeof shape !== "object" || shape === null) return value;
  return Object.fromEntries(
    Object.keys(shape).map((key) => [key, inShapeOf(shape[key], value[key])]),
  );
}

const recordings = recordingsFromEnv();

test(
  "each recorded storefront gives its expected output",
  { skip: !recordings },
  async () => {
    const files = recordings.files.filter((file) =>
      file.startsWith("storefronts/"),
    );
    assert.ok(files.length > 0);
    for (const file of files) {
      const expected = JSON.parse(await recordings.read(`expected/${file}`));
      assert.deepEqual(
        inShapeOf(expected, inspectStore(await recordings.read(file))),
        expected,
      );
    }
  },
);

test("a reply saved with a byte-order mark is printed as JSON", () => {
  const layout = {
    SingleItemStoreOffers: [],
    SingleItemOffersRemainingDurationInSeconds: 60,
  };
  const { status, stdout } = run(
    "store",
    fileWith(`\uFEFF${JSON.stringify({ SkinsPanelLayout: layout })}\r\n`),
  );
  assert.deepEqual([status, JSON.parse(stdout).offers], [0, []]);
});

test("bad input exits 1 with one line that names the cause", () => {
  const cases = [
    [["store", fileWith("<html>")], /not JSON/],
    [["store", "no-such-file.json"], /Cannot open no-such-file.json/],
    [["wallet", "x"], /Usage/],
  ];
  for (const [args, cause] of cases) {
    const { status, stdout, stderr } = run(...args);
    assert.deepEqual(
      [status, stdout, stderr.trim().split("\n").length],
      [1, "", 1],
    );
    assert.match(stderr, cause);
  }
});
