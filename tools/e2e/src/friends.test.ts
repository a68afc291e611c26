import assert from "node:assert/strict";
import { after, afterEach, before, describe, test } from "node:test";

import { openStandInRelay } from "@companion/api/stand-in";
import { listenerOf } from "@companion/api/testing/listener";

import { testNow } from "./harness/clock";
import { openSite, withoutChromium } from "./harness/site";

const tap = (page, name) =>
  page.getByRole("button", { name, exact: true }).click();
const see = (page, text) =>
  page.getByText(text).filter({ visible: true }).first().waitFor();

async function enterCode(page, code) {
  await page.getByLabel("Friend's code").fill(code);
  await tap(page, "Pair");
}

describe("the relay's screens", { skip: withoutChromium }, () => {
  let relay, site;

  before(async () => {
    relay = await openStandInRelay({ clock: testNow });
    site = await openSite({ relay: listenerOf(relay) });
  });
  afterEach(async () => {
    for (const context of site.browser.contexts()) await context.close();
    assert.deepEqual([...site.problems, ...relay.lines], []);
  });
  after(async () => {
    await site.close();
    await relay.close();
  });

  /** A fresh install that has set Friends up, and the text of its Store. */
  async function player(name) {
    const page = await site.openDemo();
    const store = await page.locator("body").innerText();
    await page.goto("/friends");
    await page.getByLabel("Display name").fill(name);
    const shared = page.waitForResponse("**/shared-store");
    await tap(page, "Continue");
    await shared;
    await see(page, "No friends yet");
    return { page, store };
  }

  test("acceptance check 12: a valid code brings the friend, with their shared store", async () => {
    const { page: ana, store } = await player("Ana");
    const { page: ben } = await player("Ben");
    await tap(ana, "Create a code");
    const code = await ana.getByText(/^\w{4}-\w{4}$/).innerText();

    await tap(ben, "Enter a code");
    await enterCode(ben, "AAAA-AAAA");
    await see(ben, "Code not found");
    await enterCode(ben, code.toLowerCase().replace("-", " "));
    await ben.getByRole("heading", { name: "Ana" }).waitFor();
    await see(ben, "Today's store");
    await see(ben, /^\d+-day streak$/);
    const offers = ben.getByRole("button", { name: /\d\s*VP$/ });
    await offers.filter({ hasNotText: "…" }).nth(3).waitFor();
    for (const offer of await offers.allInnerTexts()) {
      const [name, price] = offer.trim().split("\n").slice(-2);
      assert.ok(store.includes(`${name}\n${price}`), offer);
    }

    // Ana has done nothing since, and sees Ben arrive.
    await ana.getByRole("heading", { name: "Ben" }).waitFor();
    await tap(ana, "Remove Ben");
    await tap(ana, "Remove friend");
    await see(ana, "No friends yet");
    await ben.reload();
    await see(ben, "No friends yet");
  });

  test("the demo's friend pairs, and stays listed with a retry while the relay is down", async () => {
    const { page } = await player("Cy");
    await tap(page, "Enter a code");
    await tap(page, "Use it");
    await tap(page, "Pair");
    await see(page, "21-day streak");

    await page.route("**/relay/**", (route) => route.fulfill({ status: 503 }));
    await page.reload();
    await see(page, "The relay is not answering");
    await see(page, "Demo Friend");
    await page.unroute("**/relay/**");
    await tap(page, "Retry");
    await page.getByText("not answering").waitFor({ state: "detached" });
    await see(page, "Demo Friend");
  });

  test("deleting my data returns to the setup, and makes no new identity", async () => {
    const { page } = await player("Di");
    await tap(page, "Delete my relay data");
    const calls = [];
    page.on(
      "request",
      (call) => call.url().includes("/relay/") && calls.push(call.method()),
    );
    await tap(page, "Delete it all");
    await see(page, "Your relay data is deleted.");
    await page.reload();
    await see(page, "See each other's daily store");
    assert.deepEqual(calls, ["DELETE"]);
  });

  test("nothing reaches the relay before a vote, and typed feedback outlives a failure", async () => {
    const page = await site.openDemo();
    const calls = [];
    page.on(
      "request",
      (call) => call.url().includes("/relay/") && calls.push(call),
    );
    await page.goto("/feedback");
    const box = page.getByLabel("Your feedback");
    await box.fill("x".repeat(1001));
    await tap(page, "Send feedback");
    await see(page, "Use at most 1,000 characters.");
    assert.equal(calls.length, 0);

    await page.getByRole("checkbox", { name: "Light theme" }).click();
    await page
      .getByRole("checkbox", { name: /1 vote$/, checked: true })
      .waitFor();

    await page.route("**/relay/feedback", (route) => route.abort());
    await box.fill("More charts");
    await see(page, "11 / 1,000");
    await tap(page, "Send feedback");
    await see(page, "No connection");
    await page.unroute("**/relay/feedback");
    await page.reload();
    await see(page, "11 / 1,000");
    await tap(page, "Send feedback");
    await see(page, "Feedback sent");
    assert.equal(await box.inputValue(), "");

    await tap(page, "Delete my relay data");
    await tap(page, "Delete it all");
    await see(page, "Vote to see totals");
  });
});
