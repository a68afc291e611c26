import assert from "node:assert/strict";
import { test } from "node:test";

import { historyOf } from "@companion/stand-in/matches/schedule";
import { addMatch } from "@companion/stand-in/matches/script";
import { recordingsFromEnv } from "@companion/stand-in/replay/folder";
import { updateCatalog } from "@companion/sync/catalog/update-catalog";
import { archivePhone } from "@companion/sync/demo/archive-phone";
import { seedMatches } from "@companion/sync/demo/seed-matches";

import { testNow } from "./harness/clock";
import { asDemo, install } from "./harness/install";
import { openSite, withoutChromium } from "./harness/site";

const recordings = recordingsFromEnv();
const skip = withoutChromium;

async function siteFor(t, options) {
  const site = await openSite(options);
  t.after(async () => {
    await site.close();
    assert.deepEqual(site.problems, []);
  });
  return site;
}

/** A page whose demo has `count` matches at Riot, and whatever `prepare` adds. */
async function pageWith(t, count, prepare, options) {
  const archive = await archivePhone(count, {
    clock: testNow,
    skinCount: undefined,
  });
  await updateCatalog(archive.phone.sync);
  await prepare(archive);
  const page = await (await siteFor(t)).newPage(options);
  await install(page, asDemo(archive.phone));
  return page;
}

const rows = (page) => page.getByTestId("match-row").filter({ visible: true });
const filled = (page) =>
  page.getByRole("button", { name: /\d\/\d+\/\d| assists/ });
const saving = (page) => page.getByText(/^Saving matches to this phone/);

test("acceptance check 4: Stats shows a K/D of 1.40", { skip }, async (t) => {
  const page = await pageWith(t, 0, ({ standIn, player }) => {
    for (const [kills, deaths] of [
      [20, 10],
      [10, 0],
      [5, 15],
    ])
      addMatch(standIn, player, { stats: { kills, deaths } });
  });
  await page.goto("/stats");
  await page.getByText("3 matches").waitFor();
  assert.match(await page.getByLabel("K/D:").innerText(), /1\.40$/);
});

test(
  "a sync cut short by a reload goes on from there, and its rows open offline",
  { skip },
  async (t) => {
    const page = await pageWith(t, 0, ({ standIn, player }) => {
      for (let count = 0; count < 30; count++) addMatch(standIn, player);
    });
    await page.goto("/matches");
    await page.getByText(/phone: ([4-9]|1\d) of 20/).waitFor();
    await page.reload();
    await filled(page).first().waitFor();
    await saving(page).waitFor();
    await saving(page).waitFor({ state: "detached" });
    await page.getByRole("button", { name: /^Mode/ }).click();
    await page.getByRole("radio", { name: "Competitive 30 matches" }).waitFor();

    await page.goto("/demo");
    await page.getByRole("switch", { name: /offline/i }).click();
    await page.goto("/matches");
    await rows(page).first().click();
    await page.getByText("Scoreboard").waitFor();
  },
);

test(
  "scrolling pages down to the oldest of 300 matches, drawing only those in view",
  { skip },
  async (t) => {
    const page = await pageWith(t, 300, async ({ phone, standIn, player }) => {
      addMatch(standIn, player, {
        startedAt: standIn.now() - 90 * 86_400_000,
        stats: { kills: 99 },
      });
      await seedMatches(
        phone.sync,
        standIn,
        player,
        historyOf(standIn, player).length,
      );
    });
    await page.goto("/matches");
    await filled(page).first().waitFor();
    const oldest = page.getByRole("button", { name: /\b99(\/| kills)/ });
    await page.mouse.move(195, 500);
    for (let turns = 0; turns < 200 && !(await oldest.isVisible()); turns++) {
      await page.mouse.wheel(0, 1500);
      await page.waitForTimeout(60);
    }
    await oldest.waitFor();
    assert.equal(await page.getByText("Show older matches").count(), 0);
    assert.ok((await rows(page).count()) < 60);
  },
);

test(
  "nothing on either tab is wider than a 320 px screen",
  { skip },
  async (t) => {
    const page = await pageWith(
      t,
      30,
      ({ phone, standIn, player }) =>
        seedMatches(phone.sync, standIn, player, 30),
      { viewport: { width: 320, height: 2400 } },
    );
    for (const [route, text] of [
      ["/matches", /^Peak /],
      ["/stats", "Top maps"],
    ]) {
      await page.goto(route);
      await page.getByText(text).waitFor();
      const clipped =
        await page.evaluate(`[...document.querySelectorAll("div[dir]")]
      .filter((text) => text.getBoundingClientRect().right > 320 || text.scrollWidth > text.clientWidth + 1)
      .map((text) => text.textContent)`);
      assert.deepEqual(clipped, []);
    }
  },
);

test(
  "a replay lists every recorded match",
  { skip: skip || !recordings },
  async (t) => {
    const site = await siteFor(t, { recordings });
    const page = await site.openDemo({
      viewport: { width: 390, height: 2000 },
    });
    await page.goto("/matches");
    await saving(page).waitFor();
    await saving(page).waitFor({ state: "detached" });
    const files = recordings.files.filter((file) =>
      file.startsWith("matches/"),
    );
    assert.equal(await rows(page).count(), files.length);
    assert.equal(
      await page.getByText(/Waiting for details|Could not be read/).count(),
      0,
    );
  },
);
