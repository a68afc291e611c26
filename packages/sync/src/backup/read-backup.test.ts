import assert from "node:assert/strict";
import { test } from "node:test";

import fc from "fast-check";

import { TestPhone } from "../demo/test-phone";
import { MOST_BACKUP_BYTES } from "./format";
import { importBackup } from "./import-backup";
import { backupText, fileOf, phoneWithHistory } from "./samples";

const source = await phoneWithHistory();
const text = await backupText(await source.restart());
const lines = text.trimEnd().split("\n");

async function causeOf(file, isDemo = false) {
  const phone = await TestPhone.create();
  const error = await importBackup(phone.sync, file, { isDemo }).then(
    () => assert.fail("The file was imported."),
    (failure) => failure,
  );
  assert.equal(phone.storage.values.size, 0);
  assert.match(error.message, /Nothing was changed\.$/);
  return error.code;
}

const REFUSED = {
  "an empty file": ["", "empty"],
  "only blank lines": ["\r\n \n", "empty"],
  "another app's JSON": ['{"file":"notes","format":1}', "foreign"],
  "a picture": [Buffer.from("89504e470d0a1a0a0000", "hex"), "foreign"],
  "UTF-16 text": [Buffer.from(`\ufeff${text}`, "utf16le"), "foreign"],
  "a newer format": [text.replace('"format":1', '"format":2'), "newer"],
  "a missing last line": [lines.slice(0, -1).join("\n"), "cut-short"],
  "a cut, then a line end": [`${text.slice(0, -300)}\n`, "cut-short"],
  "a missing line": [lines.toSpliced(-3, 1).join("\n"), "damaged"],
  "a last line that is whole but wrong": [
    text.replace(/}\n$/, ",}"),
    "damaged",
  ],
  "two backups in one file": [text + text, "damaged"],
  "a price that is text": [
    text.replace(/"costVP":\d+/, '"costVP":"1"'),
    "damaged",
  ],
  "a price that overflows": [
    text.replace(/"costVP":\d+/, '"costVP":1e999'),
    "damaged",
  ],
  "a time past any calendar": [
    text.replace(/"resetsAt":\d+/, '"resetsAt":1e30'),
    "damaged",
  ],
  "an account id that is a path": [
    text.replaceAll(source.standIn.player(1).puuid, "../app"),
    "damaged",
  ],
  "data of an unlisted account": [
    text.replace(
      source.standIn.player(1).puuid,
      source.standIn.player(0).puuid,
    ),
    "damaged",
  ],
};

for (const [what, [content, cause]] of Object.entries(REFUSED)) {
  test(`${what} is refused as ${cause}, and nothing is written`, async () => {
    assert.equal(await causeOf(fileOf(content)), cause);
  });
}

test("a damaged backup's message names the line", async () => {
  const { sync } = await TestPhone.create();
  for (const line of [1, 4, lines.length]) {
    const file = fileOf(lines.with(line - 1, `${lines[line - 1]},`).join("\n"));
    await assert.rejects(importBackup(sync, file, { isDemo: false }), {
      message: RegExp(`damaged at line ${line}\\.`),
    });
  }
});

test("a backup cut at any byte after its signature is refused as cut short", async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.integer({ min: 26, max: text.length - 2 }),
      async (length) =>
        (await causeOf(fileOf(text.slice(0, length)))) === "cut-short",
    ),
    { seed: 6, numRuns: 60 },
  );
});

test("demo data and real data never mix", async () => {
  const demo = await backupText(source.sync, true);
  assert.equal(await causeOf(fileOf(demo), false), "from-demo");
  assert.equal(await causeOf(fileOf(text), true), "into-demo");
});

test("a file over the limit is refused unread, and a huge foreign one after its start", async () => {
  let bytesRead = 0;
  const endless = (size) => ({
    size,
    async readBytes(_, length) {
      bytesRead += length;
      return new Uint8Array(length).fill(65);
    },
  });
  assert.equal(await causeOf(endless(MOST_BACKUP_BYTES + 1)), "too-large");
  assert.equal(bytesRead, 0);
  assert.equal(await causeOf(endless(MOST_BACKUP_BYTES)), "foreign");
  assert.ok(bytesRead < 3_000_000);
});

const RESAVED = {
  "a byte-order mark": `\ufeff${text}`,
  "Windows line ends": text.replaceAll("\n", "\r\n"),
  "old Mac line ends": text.replaceAll("\n", "\r"),
  "no last line end": text.trimEnd(),
  "blank lines and padding": `\n${text.replaceAll("\n", " \t\n\n")}`,
  "line ends across the reader's pieces": text.replaceAll(
    "\n",
    `${" ".repeat(100_003)}\r\n`,
  ),
};

for (const [how, content] of Object.entries(RESAVED)) {
  test(`a backup saved again with ${how} imports the same`, async () => {
    const phone = await TestPhone.create();
    await importBackup(phone.sync, fileOf(content), { isDemo: false });
    assert.equal(await backupText(await phone.restart()), text);
  });
}
