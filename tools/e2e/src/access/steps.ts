import type { Locator, Page } from "playwright-core";

/** One state of one screen. Each stop starts where the one before it ended. */
export interface Stop {
  name: string;
  reach(page: Page): Promise<unknown>;
  /** Text that is shown only once the state has all its content. */
  shows: string | RegExp;
}

type Step = (page: Page) => Promise<unknown>;

const first = (locator: Locator): Locator =>
  locator.filter({ visible: true }).first();
export const open =
  (path: string): Step =>
  (page) =>
    page.goto(path);
export const tap =
  (
    name: string | RegExp,
    role: "button" | "tab" | "checkbox" | "radio" = "button",
  ): Step =>
  (page) =>
    first(page.getByRole(role, { name })).click();
export const flip =
  (name: RegExp): Step =>
  async (page) => {
    const checked = await page.getByRole("switch", { name }).isChecked();
    await page.getByRole("switch", { name, checked }).click();
    await page.getByRole("switch", { name, checked: !checked }).waitFor();
  };
export const type =
  (label: string, text: string): Step =>
  (page) =>
    page.getByLabel(label).fill(text);
export const see =
  (text: string | RegExp): Step =>
  (page) =>
    first(page.getByText(text)).waitFor();
export const close: Step = async (page) => {
  await tap(/^Close$/)(page);
  await page.getByRole("dialog").waitFor({ state: "detached" });
};
export const wish: Step = async (page) => {
  const heart = first(
    page.getByRole("button", { name: /^Add .* to wishlist/ }),
  );
  const label = (await heart.getAttribute("aria-label")) ?? "";
  await heart.click();
  const name = label.replace(/^Add (.*) to/, "Remove $1 from");
  await first(page.getByRole("button", { name })).waitFor();
};
/** Moves along the pass to a reward that opens in a sheet, which a skin does not. */
export const openReward: Step = async (page) => {
  const front = page.locator("[data-testid^=__CAROUSEL_ITEM] [tabindex='0']");
  while (
    !/Card|Spray|Buddy/.test((await front.getAttribute("aria-label")) ?? "")
  ) {
    const place = await page.getByText(/^\d+ of \d+$/).innerText();
    await tap("Next reward")(page);
    await page.getByText(place, { exact: true }).waitFor({ state: "detached" });
  }
  await front.click();
};
export const openNewestMatch: Step = (page) =>
  first(page.getByTestId("match-row"))
    .filter({ hasText: /(Win|Loss|Draw).*RR/ })
    .click();
export const back = tap(/^Back$/);

export function stop(
  name: string,
  shows: Stop["shows"],
  ...steps: Step[]
): Stop {
  return {
    name,
    shows,
    async reach(page) {
      for (const step of steps) await step(page);
    },
  };
}

/** The Store under one of the demo's faults, with the last fault switched off. */
export function fault(name: string, shows: Stop["shows"], last?: string): Stop {
  const flips = [last, name].flatMap((each) =>
    each ? flip(new RegExp(`^${each}`)) : [],
  );
  return stop(`Store: ${name}`, shows, tap("Demo controls"), ...flips, back);
}
