import assert from "node:assert/strict";

import type { Page } from "playwright-core";

interface Fiber {
  return: Fiber | null;
  type: unknown;
  memoizedProps: { maxFontSizeMultiplier?: number } | null;
}

/** Runs in the page. A browser ignores `maxFontSizeMultiplier`, so this reads it from React. */
function scaleText(scale: number): void {
  const limit = (element: HTMLElement): void => {
    const own = Object.entries(element).find(([key]) =>
      key.startsWith("__reactFiber$"),
    )?.[1] as Fiber | undefined;
    let fiber = own?.return;
    for (; fiber && typeof fiber.type !== "string"; fiber = fiber.return) {
      const most = fiber.memoizedProps?.maxFontSizeMultiplier;
      if (!most || most >= scale) continue;
      element.style.zoom = String(most / scale);
      return;
    }
  };
  new MutationObserver((changes) => {
    // The app's text is sized in rem, and all else in pixels.
    document.documentElement.style.fontSize = `${16 * scale}px`;
    for (const node of changes.flatMap(({ addedNodes }) => [...addedNodes])) {
      if (!(node instanceof HTMLElement)) continue;
      [node, ...node.querySelectorAll<HTMLElement>("[dir]")].forEach(limit);
    }
  }).observe(document, { childList: true, subtree: true });
}

/** As a phone's setting does: text grows, nothing else does, and the app is told. */
export async function setFontScale(page: Page, scale: number): Promise<void> {
  await page.addInitScript(scaleText, scale);
  let bundle: string | undefined;
  await page.route("**/index-*.js", async (route) => {
    bundle ??= await (await route.fetch()).text();
    // react-native-web reports a constant, and has no way to set it.
    assert.match(bundle, /fontScale:1\b/);
    await route.fulfill({
      contentType: "text/javascript; charset=utf-8",
      body: bundle.replaceAll(/fontScale:1\b/g, `fontScale:${scale}`),
    });
  });
}
