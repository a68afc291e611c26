import assert from "node:assert/strict";
import { readFile } from "node:fs/promises";
import { after, before, describe, test } from "node:test";

import axe from "axe-core";

import { openSite, withoutChromium } from "./harness/site";

const SWIPE_STEPS = 20;

const button = (page, name) => page.getByRole("button", { name, exact: true });

/** The size in a downloaded PNG's header, and how much of it is bright colour. */
async function download(page, start) {
  const [file] = await Promise.all([page.waitForEvent("download"), start()]);
  const png = await readFile(await file.path());
  assert.equal(png.toString("latin1", 1, 4), "PNG");
  // The middle of a story is dark but for its pictures and a little text.
  const lit = await page.evaluate(`(async () => {
    const image = new Image();
    image.src = "data:image/png;base64,${png.toString("base64")}";
    await image.decode();
    const context = new OffscreenCanvas(1080, 1920).getContext("2d");
    context.drawImage(image, 0, 0);
    const { data } = context.getImageData(0, 500, 1080, 1000);
    let lit = 0;
    for (let at = 0; at < data.length; at += 4)
      if (Math.max(data[at], data[at + 1], data[at + 2]) > 160) lit++;
    return lit / (data.length / 4);
  })()`);
  const size = [png.readUInt32BE(16), png.readUInt32BE(20)];
  return { name: file.suggestedFilename(), size, lit };
}

/**
 * Its events carry their own times. Otherwise, on a busy machine, the gesture
 * has no speed and the carousel springs back.
 */
async function swipeLeft(page, target, distance) {
  await target.hover();
  const { x, y, width, height } = await target.boundingBox();
  const devTools = await page.context().newCDPSession(page);
  const start = Date.now();
  const send = (type, step) =>
    devTools.send("Input.dispatchMouseEvent", {
      type,
      x: x + width - 20 - (distance * step) / SWIPE_STEPS,
      y: y + height / 2,
      button: "left",
      clickCount: 1,
      timestamp: (start + step * 8) / 1000,
    });
  await send("mousePressed", 0);
  for (let step = 1; step <= SWIPE_STEPS; step++)
    await send("mouseMoved", step);
  await send("mouseReleased", SWIPE_STEPS);
}

describe("stories and carousels", { skip: withoutChromium }, () => {
  let site;
  before(async () => (site = await openSite()));
  after(async () => {
    await site.close();
    assert.deepEqual(site.problems, []);
  });

  for (const deviceScaleFactor of [1, 2.625, 3]) {
    test(`acceptance check 9: Share gives a 1080×1920 image with its pictures, at density ${deviceScaleFactor}`, async () => {
      const page = await site.openDemo({ deviceScaleFactor });
      const story = await download(page, () => button(page, "Share").click());
      assert.deepEqual(story.size, [1080, 1920]);
      assert.match(story.name, /^store-\d{4}-\d\d-\d\d\.png$/);
      assert.ok(story.lit > 0.03, `only ${story.lit} of it is lit`);
      await page.close();
    });
  }

  test("the Night Market and a match are shared from their own screens", async () => {
    const page = await site.openDemo({ viewport: { width: 320, height: 568 } });
    const share = () => download(page, () => button(page, "Share").click());
    await page.goto("/night-market");
    const market = await share();
    await page.goto("/matches");
    await page
      .getByRole("button", { name: /^(Win|Loss)/ })
      .first()
      .click();
    const match = await share();
    assert.match(`${market.name} ${match.name}`, /^night-market-.* match-/);
    assert.deepEqual([market.size, match.size], Array(2).fill([1080, 1920]));
    await page.close();
  });

  test("a swipe changes which of the year's cards is shared", async () => {
    const page = await site.openDemo();
    await page.goto("/year");
    await page.getByText("1 of 4").waitFor();
    await swipeLeft(page, page.getByTestId("story-room"), 260);
    await page.getByText("2 of 4").waitFor();
    await button(page, "Next card").click();
    await page.getByText("3 of 4").waitFor();
    const card = await download(page, () =>
      button(page, "Download image").click(),
    );
    assert.deepEqual([card.name, card.size], ["2026-rarest.png", [1080, 1920]]);
    await page.close();
  });

  test("a swipe over the rewards opens none, and a tap after it does", async () => {
    const page = await site.openDemo();
    await page.goto("/missions");
    const reward = page.getByRole("button", { name: /, Level \d+/ });
    const position = page.getByText(/^\d+ of 65$/);
    const first = await position.innerText();
    await swipeLeft(page, reward, 120);
    await position.filter({ hasNotText: first }).waitFor();
    const opened = page
      .getByRole("dialog")
      .or(page.getByRole("heading", { name: "Skin", exact: true }));
    assert.equal(await opened.count(), 0);
    await reward.click();
    await opened.waitFor();
    await page.close();
  });

  test("each screen passes axe at 320 pixels", async () => {
    const page = await site.openDemo({ viewport: { width: 320, height: 568 } });
    for (const [route, text] of [
      ["/streak", "Badges"],
      ["/missions", /^\d+ of 65$/],
      ["/story?kind=store", "My daily store"],
      ["/year", "1 of 4"],
    ]) {
      await page.goto(route);
      await page.getByText(text).first().waitFor();
      await page.evaluate(axe.source);
      const { violations } = await page.evaluate(
        `axe.run({ runOnly: ["wcag2a", "wcag2aa"] })`,
      );
      assert.deepEqual(
        violations.map(({ id, nodes }) => `${route}: ${id} ${nodes[0].html}`),
        [],
      );
    }
    await page.close();
  });
});
