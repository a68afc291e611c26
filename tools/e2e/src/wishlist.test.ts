import assert from "node:assert/strict";
import { test } from "node:test";

import { openSite, withoutChromium } from "./harness/site";

const skip = withoutChromium;
const SKIN = "Café Noir Ghost";

const button = (page, name) => page.getByRole("button", { name });

/** The demo, on the Wishlist, with one wish made through Skin Search. */
async function wishing(t, options) {
  const site = await openSite();
  t.after(async () => {
    await site.close();
    assert.deepEqual(site.problems, []);
  });
  const page = await site.openDemo(options);
  await page.getByRole("tab", { name: "Wishlist" }).click();
  await button(page, "Add a skin").click();
  await page.getByText("1,400 skins").waitFor();
  assert.ok((await button(page, /^Add .* to wishlist$/).count()) < 60);
  await page.getByLabel("Skin name").pressSequentially(" ghost CAFE noir");
  await page.getByText("1 skin", { exact: true }).waitFor();
  await button(page, `Add ${SKIN} to wishlist`).click();
  await button(page, `Remove ${SKIN} from wishlist`).waitFor();
  await button(page, "Back").click();
  await page.getByRole("heading", { name: "Wishlist" }).waitFor();
  return page;
}

test(
  "wishing for a skin and passing the reset shows its alert, once",
  { skip },
  async (t) => {
    const page = await wishing(t);
    await page.goto("/demo");
    await button(page, "Pass the next reset").click();
    await page
      .getByRole("status")
      .getByText(`${SKIN} is in your store`)
      .waitFor();
    await page.getByRole("tablist").getByText("1", { exact: true }).waitFor();
    await button(page, "View").click();
    await page.waitForURL(/\/skin\//);

    await page.goto("/wishlist");
    await page.getByText("Last seen today").waitFor();
    await button(page, /Alerts are on/).click();
    const alerts = button(page, new RegExp(`${SKIN} is in your store`));
    await alerts.first().waitFor();
    assert.equal(await alerts.count(), 1);
  },
);

test("a swipe removes a wish, and Undo brings it back", { skip }, async (t) => {
  const page = await wishing(t, { viewport: { width: 320, height: 568 } });
  const row = button(page, new RegExp(`^${SKIN}`));
  const { x, y, width, height } = await row.boundingBox();
  await page.mouse.move(x + width - 80, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x - 15, y + height / 2, { steps: 12 });
  await page.mouse.up();
  await page.getByText("No wishes yet").waitFor();
  assert.match(page.url(), /\/wishlist$/);
  await button(page, "Undo").click();
  await row.waitFor();
  assert.ok((await row.boundingBox()).x >= 20);
});
