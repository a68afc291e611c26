import { TEST_START } from "@companion/sync/demo/test-phone";

/**
 * The demo's stores and matches follow from the date, and its store resets at
 * midnight UTC. So browser tests start at one moment, and time runs on from it.
 */
const SHIFT = TEST_START - Date.now();

export const testNow = (): number => Date.now() + SHIFT;

/** Runs in the page. Playwright's own clock would replace its timers too. */
export const SHIFT_DATE = `{
  const RealDate = Date;
  const now = () => RealDate.now() + ${SHIFT};
  globalThis.Date = new Proxy(RealDate, {
    construct: (_, parts, kind) =>
      Reflect.construct(RealDate, parts.length > 0 ? parts : [now()], kind),
    get: (_, name) => (name === "now" ? now : RealDate[name]),
  });
}`;
