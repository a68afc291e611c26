import type { BrowserContextOptions, Page } from "playwright-core";

import type { Site } from "../harness/site";
import { STOPS } from "./stops";

/** Runs in the page. True once fonts are in, and nothing is loading or fading. */
function isSettled(): boolean {
  const busy = document.querySelectorAll(
    "[role=progressbar], [aria-busy=true]",
  );
  return (
    document.fonts.status === "loaded" &&
    ![...busy].some((each) => !each.ariaValueNow && each.checkVisibility()) &&
    document.getAnimations().every(({ playState }) => playState !== "running")
  );
}

/** A fresh install, to which this folder's functions can be sent. */
export async function tourPage(
  site: Site,
  options: BrowserContextOptions,
): Promise<Page> {
  const page = await site.newPage(options);
  // tsx wraps each named function in this.
  await page.addInitScript("window.__name = (target) => target");

  return page;
}

/** Walks through every stop. Returns what `inspect` found, each under its stop's name. */
export async function tour(
  page: Page,
  inspect: () => Promise<string[]>,
): Promise<string[]> {
  const found: string[] = [];
  for (const { name, reach, shows } of STOPS) {
    try {
      await reach(page);
      await page.getByText(shows).filter({ visible: true }).first().waitFor();
      await page.waitForFunction(isSettled);
    } catch (cause) {
      throw new Error(`Could not reach "${name}"`, { cause });
    }
    // Lists lay themselves out over several frames. A real fault outlasts that.
    let faults = await inspect();
    for (let tries = 0; faults.length > 0 && tries < 3; tries++) {
      await page.waitForTimeout(300);
      faults = await inspect();
    }
    found.push(...faults.map((fault) => `${name}: ${fault}`));
  }
  return found;
}
