import assert from "node:assert/strict";
import { after, before, describe, test } from "node:test";

import axe from "axe-core";

import { openStandInRelay } from "@companion/api/stand-in";
import { listenerOf } from "@companion/api/testing/listener";

import { controlFaults } from "./access/controls";
import { setFontScale } from "./access/large-text";
import { layoutFaults } from "./access/layout";
import { routesMissing } from "./access/routes";
import { tour, tourPage } from "./access/tour";
import { testNow } from "./harness/clock";
import { openSite, withoutChromium } from "./harness/site";

/** A browser cannot open these. The app's access.test.tsx checks their controls. */
const PHONE_ONLY = ["/sign-in/browser", "/sign-in/web-view"];
/** "1,775", "1.33", "40%", "8:14 PM", "Jan 6" and "January". A version is not a number. */
const AMERICAN =
  /\d,\d{3}\b|(?<![\d.])\d+\.\d\d?(?![\d.])|\d%|\b[AP]M\b|\b(Jan|Nov|Dec) \d|January/g;

async function axeFaults(page) {
  if (!(await page.evaluate("'axe' in window")))
    await page.evaluate(axe.source);
  const { violations } = await page.evaluate(() =>
    window.axe.run(document.querySelector("[aria-modal=true]") ?? document, {
      resultTypes: ["violations"],
      iframes: false,
      preload: false,
    }),
  );
  return violations
    .filter(({ impact }) => ["serious", "critical"].includes(impact))
    .map(({ id, nodes }) => `${id} ${nodes[0].html.slice(0, 200)}`);
}

describe(
  "every screen, tab and sheet",
  { skip: withoutChromium, concurrency: true },
  () => {
    let relay, site;

    before(async () => {
      relay = await openStandInRelay({ clock: testNow });
      site = await openSite({ relay: listenerOf(relay) });
    });
    after(async () => {
      await site.close();
      await relay.close();
      assert.deepEqual(site.problems, []);
    });

    test("at 320 px, it passes axe, nothing is clipped, and each control has a role, a name and 44 px", async () => {
      const page = await tourPage(site, {
        viewport: { width: 320, height: 640 },
      });
      const paths = [];
      const faults = await tour(page, async () => {
        paths.push(new URL(page.url()).pathname);
        return [
          ...(await page.evaluate(layoutFaults)),
          ...(await page.evaluate(controlFaults)),
          ...(await axeFaults(page)),
        ];
      });
      assert.deepEqual(faults, []);
      assert.deepEqual(
        routesMissing(paths),
        PHONE_ONLY,
        "Give each new route a stop in access/stops.ts",
      );
    });

    test("with 200% text on a German phone, nothing is clipped or overlaps, and dates and numbers are German", async () => {
      const page = await tourPage(site, {
        viewport: { width: 320, height: 640 },
        locale: "de-DE",
      });
      await setFontScale(page, 2);
      let seen = "";
      const faults = await tour(page, async () => {
        const text = await page.locator("body").innerText();
        seen += text;
        return [
          ...(await page.evaluate(layoutFaults)),
          ...(text.match(AMERICAN) ?? []).map(
            (found) => `not German: "${found}"`,
          ),
        ];
      });
      assert.deepEqual(faults, []);
      for (const german of [
        /1\.775/,
        /\d,\d\d\b/,
        /40\s%/,
        /Januar 2027/,
        /23:00/,
      ])
        assert.match(seen, german);
      const label = page.getByText("New offers in");
      assert.equal(
        await label.evaluate((text) => getComputedStyle(text).fontSize),
        "24px",
      );
    });

    test("the checks find each kind of fault that they look for", async () => {
      const page = await tourPage(site, {});
      await page.goto("data:text/html,");
      await page.setContent(`
      <p style="width: 20px; overflow: hidden">clipped</p>
      <p style="width: 20px; overflow-wrap: anywhere">splitting</p>
      <p style="height: 2px">spills</p>
      <p>under<span style="position: absolute; left: 9px">over</span></p>
      <button>small</button>
      <button style="width: 44px; height: 44px"></button>
      <div tabindex="0" style="cursor: pointer; height: 44px; width: 900px">bare</div>`);
      const found = [
        ...(await page.evaluate(layoutFaults)),
        ...(await page.evaluate(controlFaults)),
        ...(await axeFaults(page)),
      ].join("\n");
      for (const fault of [
        'cut off: "clipped"',
        'split word: "splitting"',
        'out of its box: "spills"',
        'overlap: "under / over"',
        "page scrolls sideways",
        'px: "small"',
        "no name: <button",
        'no role: "bare"',
        "button-name",
      ])
        assert.ok(found.includes(fault), fault);
    });
  },
);
