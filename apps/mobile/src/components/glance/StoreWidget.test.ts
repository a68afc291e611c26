import { runLayout, wordsOf } from "@test/widget-process";

import { EMPTY_GLANCE } from "@companion/core/glance/glance";
import {
  SAMPLE_GLANCE,
  SAMPLE_NOW,
  SAMPLE_RESET,
} from "@companion/core/glance/samples";
import { LOOK } from "@/lib/glance/look";

import StoreWidget from "./StoreWidget";

const WITH_SKINS = [
  "accessoryRectangular",
  "systemSmall",
  "systemMedium",
  "systemLarge",
];
const FAMILIES = ["accessoryInline", "accessoryCircular", ...WITH_SKINS];
const SKINS = SAMPLE_GLANCE.store.offers.map(({ name }) => name);
const PROPS = { glance: SAMPLE_GLANCE, look: LOOK };

const draw = (widgetFamily, props, time = SAMPLE_NOW, environment = {}) =>
  runLayout(StoreWidget, props, {
    widgetFamily,
    date: new Date(time),
    ...environment,
  });
const read = (...call) => wordsOf(draw(...call)).join(" | ");

beforeEach(() => jest.useFakeTimers({ now: SAMPLE_NOW }));

describe.each(FAMILIES)("the %s widget", (family) => {
  test("has the system count down to the reset", () => {
    expect(read(family, PROPS)).toContain(`timer to ${SAMPLE_RESET}`);
  });

  test("says at the reset that a new store is waiting, and names no old skin", () => {
    const words = read(family, PROPS, SAMPLE_RESET);
    expect(words).toMatch(/A new store is waiting|^New store$/);
    for (const text of [...SKINS, "timer"]) expect(words).not.toContain(text);
  });

  test("previews an old entry as expired", () => {
    jest.setSystemTime(SAMPLE_RESET);
    expect(read(family, PROPS, SAMPLE_NOW)).toMatch(/new store/i);
  });

  test.each([
    ["missing", {}],
    ["empty", { glance: EMPTY_GLANCE, look: LOOK }],
    ["of another version", { glance: { ...SAMPLE_GLANCE, version: 0 } }],
    ["unreadable", { glance: { version: 1, store: "store" } }],
  ])("says to open the app when the payload is %s", (_, props) => {
    expect(read(family, props)).toMatch(/^(Daily store \| )?Open the app$/);
  });

  test("leads to the store when tapped", () => {
    expect(draw(family, PROPS).props.modifiers).toContainEqual({
      $type: "widgetURL",
      url: LOOK.link,
    });
  });
});

test.each(WITH_SKINS)("the %s widget names today's skins", (family) => {
  for (const name of SKINS) expect(read(family, PROPS)).toContain(name);
});

test("the large widget adds the market, rank and streak, each until it ends", () => {
  const { market, streak } = SAMPLE_GLANCE;
  expect(read("systemLarge", PROPS)).toContain(
    "Moss Sniper | 1,275 VP | Night Market | Dusk Shotgun | −41%  517 VP | Gold 2 | 48 RR | Streak | 12 days",
  );
  expect(read("systemLarge", PROPS, streak.endsAt)).not.toContain("Streak");
  expect(read("systemLarge", PROPS, market.endsAt)).toBe(
    "Daily store | A new store is waiting | Gold 2 | 48 RR",
  );
});

test("a home-screen widget draws its own dark ground, before iOS 17 too", () => {
  const kinds = (environment) =>
    draw("systemSmall", PROPS, SAMPLE_NOW, environment).props.modifiers.map(
      ({ $type }) => $type,
    );
  expect(kinds({ widgetContentMargins: { top: 16 } })).toContain(
    "containerBackground",
  );
  expect(kinds({})).toEqual(expect.arrayContaining(["padding", "background"]));
});
