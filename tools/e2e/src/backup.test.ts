import assert from "node:assert/strict";
import { readFile } from "node:fs/promises";
import { test } from "node:test";

import { openSite, withoutChromium } from "./harness/site";

test(
  "a removed account comes back from a downloaded backup, and bad files are refused",
  { skip: withoutChromium },
  async (t) => {
    const site = await openSite();
    t.after(() => site.close());
    const page = await site.openDemo();
    const press = (name) => page.getByRole("button", { name }).click();
    const importText = async (text, outcome) => {
      const chooser = page.waitForEvent("filechooser");
      await press("Import a backup");
      await (
        await chooser
      ).setFiles({
        name: "backup.txt",
        mimeType: "text/plain",
        buffer: Buffer.from(text),
      });
      await page.getByText(outcome).waitFor();
    };

    await page.goto("/settings");
    const downloading = page.waitForEvent("download");
    await press("Export a backup");
    const download = await downloading;
    assert.match(
      download.suggestedFilename(),
      /^companion-backup-demo-.+\.jsonl$/,
    );
    const text = await readFile(await download.path(), "utf8");

    await page.goto("/accounts");
    await press("Remove Demo Alt#DEMO");
    await press("Remove account");
    await page.getByText("Demo Alt#DEMO was removed.").waitFor();

    await page.goto("/settings");
    await importText(text.slice(0, text.length / 2), /is cut short/);
    await importText("Shopping list", /not a backup from this app/);
    await importText(
      text.replace('"isDemo":true', '"isDemo":false'),
      /holds real data/,
    );
    await importText(
      `\ufeff${text.replaceAll("\n", "\r\n")}`,
      /^Backup imported: 1 account, 6\d stores/,
    );
    await importText(text, /already has everything/);

    await page.goto("/accounts");
    await page.getByText("Signed out. Its data is kept.").waitFor();
    await press(/^Demo Alt#DEMO/);
    await page.getByRole("heading", { name: "Store" }).waitFor();
    await page.goto("/history");
    await page.getByText(/^in 6\d stores$/).waitFor();
    assert.deepEqual(site.problems, []);
  },
);
