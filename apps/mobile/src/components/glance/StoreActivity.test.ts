import { runLayout, wordsOf } from "@test/widget-process";

import {
  SAMPLE_GLANCE,
  SAMPLE_NOW,
  SAMPLE_RESET,
} from "@companion/core/glance/samples";
import { LOOK } from "@/lib/glance/look";

import StoreActivity from "./StoreActivity";

const PROPS = { store: SAMPLE_GLANCE.store, look: LOOK };
const TIMER = `timer to ${SAMPLE_RESET}`;
const ROWS = PROPS.store.offers.flatMap(({ name, price }) => [name, price]);

function read(props, environment = {}) {
  const areas = Object.entries(runLayout(StoreActivity, props, environment));
  return Object.fromEntries(areas.map(([area, node]) => [area, wordsOf(node)]));
}

const WAITING = {
  banner: ["A new store is waiting"],
  bannerSmall: ["A new store is waiting"],
  compactTrailing: ["New"],
  expandedTrailing: [],
  expandedBottom: ["A new store is waiting"],
};

beforeEach(() => jest.useFakeTimers({ now: SAMPLE_NOW }));

test("the banner and the Dynamic Island show the countdown and today's skins", () => {
  expect(read(PROPS)).toMatchObject({
    banner: ["Next store in", TIMER, ...ROWS],
    bannerSmall: [TIMER],
    compactTrailing: [TIMER],
    expandedTrailing: [TIMER],
    expandedBottom: ROWS,
  });
});

test("once iOS marks it stale, it says that a new store is waiting", () => {
  expect(read(PROPS, { isStale: true })).toMatchObject(WAITING);
});

test("after the reset it says so too, even if iOS has not marked it", () => {
  jest.setSystemTime(SAMPLE_RESET);
  expect(read(PROPS, { isStale: false })).toMatchObject(WAITING);
});

test("with props that iOS could not read, it says to open the app", () => {
  expect(read({}).banner).toEqual(["Open the app"]);
});
