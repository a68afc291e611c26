import assert from "node:assert/strict";
import { test } from "node:test";

import { recordingsFromEnv } from "@companion/stand-in/replay/folder";

import { openSite, withoutChromium } from "./harness/site";

const recordings = recordingsFromEnv();
const skip = withoutChromium;
const COUNTDOWN = /^\d\d:\d\d:\d\d$/;

async function siteFor(t, options) {
  const site = await openSite(options);
  t.after(async () => {
    await site.close();
    assert.deepEqual(site.problems, []);
  });
  return site;
}

const card = (page, name) =>
  page.getByRole("button", { name: new RegExp(`${name} [\\d,]+ VP`) });
const offers = (page) =>
  page.getByRole("button", { name: /first time|seen yesterday|days ago/ });

async function assertOffersFit(page) {
  await page
    .getByText(/ short$/)
    .first()
    .waitFor();
  const tabBar = await page.getByRole("tablist").boundingBox();
  assert.equal(await offers(page).count(), 4);
  for (const part of [
    ...(await offers(page).all()),
    page.getByText(COUNTDOWN),
  ]) {
    const { y, height } = await part.boundingBox();
    assert.ok(
      y >= 0 && y + height <= tabBar.y,
      `it ends at ${y + height}, the tabs start at ${tabBar.y}`,
    );
  }
}

const SMALL = { viewport: { width: 360, height: 640 } };

test("four cards and the countdown fit at 360 by 640", { skip }, async (t) => {
  await assertOffersFit(await (await siteFor(t)).openDemo(SMALL));
});

test(
  "the demo's panel passes the reset and switches faults on",
  { skip },
  async (t) => {
    const page = await (await siteFor(t)).openDemo();
    const before = await offers(page).allInnerTexts();
    const panel = () =>
      page.getByRole("button", { name: "Demo controls" }).click();
    await panel();
    await page.getByRole("button", { name: "Pass the next reset" }).click();
    await page.getByText(/^23:5\d:\d\d$/).waitFor();
    await page.getByText(before[0].split("\n")[1]).waitFor({ state: "hidden" });

    const faults = {
      Offline: /Offline · as of/,
      Maintenance: /down for maintenance/,
      "Signed out": /This sign-in has ended/,
    };
    for (const [fault, notice] of Object.entries(faults)) {
      await panel();
      const on = page.getByRole("switch", { checked: true });
      if (await on.count()) await on.click();
      await page.getByRole("switch", { name: fault }).click();
      await page.getByRole("button", { name: "Back" }).click();
      await page.getByText(notice).waitFor();
      assert.equal(await offers(page).count(), 4);
    }
    await page.getByRole("button", { name: "Sign in again" }).click();
    await page
      .getByRole("button", { name: "Sign in to a demo account" })
      .click();
    await page.getByText(COUNTDOWN).waitFor();
    await page.getByText(/This sign-in has ended/).waitFor({ state: "hidden" });
  },
);

test(
  "the recorded store and market show their real prices",
  { skip: skip || !recordings },
  async (t) => {
    const page = await (await siteFor(t, { recordings })).openDemo(SMALL);
    const daily = {
      "Sentinels of Light Ares": "2,175",
      "Prism Ares": "1,275",
      "Magepunk Ghost": "1,775",
      "Silvanus Operator": "1,275",
    };
    for (const [name, price] of Object.entries(daily))
      assert.match(
        await card(page, name).innerText(),
        new RegExp(`${price} VP`),
      );
    await assertOffersFit(page);
    const first = await page.getByText(COUNTDOWN).innerText();
    await page.getByText(first).waitFor({ state: "hidden" });

    await page.getByText("Night Market is live").click();
    assert.match(
      await card(page, "Reaver Vandal").innerText(),
      /−22%[^]*1,385 VP 1,775/,
    );
    assert.match(
      await card(page, "Luxe Spectre").innerText(),
      /−41%[^]*517 VP 875/,
    );
    const { nightMarket } = JSON.parse(
      await recordings.read("expected/storefronts/2023-06-night-market.json"),
    );
    const cards = await page
      .getByRole("button", { name: /You save/ })
      .allInnerTexts();
    assert.deepEqual(
      cards.map((text) =>
        /−(\d+)%[^]*\n(\d+) VP (\d+)/
          .exec(text.replaceAll(",", ""))
          .slice(1)
          .map(Number),
      ),
      nightMarket.items.map((item) => [
        item.discountPct,
        item.discountCost,
        item.baseCost,
      ]),
    );
  },
);
