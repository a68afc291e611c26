import { AppRegistry, Platform } from "react-native";

import {
  appSync,
  launchApp,
  newPhone,
  setAppState,
  skipTime,
  usedPhone,
  wait,
} from "@test/app";
import { linkGlanceModules } from "@test/setup-glance";
import { act, screen } from "expo-router/testing-library";

import { EMPTY_GLANCE } from "@companion/core/glance/glance";
import {
  ANDROID_WIDGET_TASK,
  STORE_LINK,
  WIDGET_NAME,
} from "@companion/core/glance/names";
import { HOUR } from "@companion/core/time";
import {
  accountsRecord,
  switchAccount,
} from "@companion/sync/accounts/accounts";
import { removeAccount } from "@companion/sync/accounts/remove-account";
import { readGlance } from "@companion/sync/glance/read-glance";
import { liveActivityRecord } from "@companion/sync/glance/records";
import { storeRecord } from "@companion/sync/store/records";
import { refreshStore } from "@companion/sync/store/refresh-store";
import { recordOpen } from "@companion/sync/streak/record-open";
import { openDemo } from "@/lib/demo/open-demo";
import { openRealSync } from "@/lib/runtime/runtime";

import { publishGlance } from "./publish-glance";

const isIos = Platform.OS === "ios";

const textsOf = ({ props, children = [] }) =>
  props.text ? [props.text] : children.flatMap(textsOf);

/** All that the widget holds, and on iOS the watch too. */
function shown(outside) {
  if (!isIos) return textsOf(outside.androidWidget.tree).join(" | ");
  const { glance } = outside.widget.timeline[0].props;
  expect(JSON.parse(outside.watchContext.glance)).toEqual(glance);
  return JSON.stringify(glance);
}

const NOTHING = isIos
  ? JSON.stringify(EMPTY_GLANCE)
  : "Open the app | Your store will show here.";

async function storeOf(sync, accountId) {
  const { offers, items, resetsAt } = await sync.records.read(
    storeRecord(accountId),
  );
  return { resetsAt, names: offers.map((o) => items[o.skinLevelId].name) };
}

function expectShown(outside, { names }) {
  expect(names).toHaveLength(4);
  for (const name of names) expect(shown(outside)).toContain(name);
}

async function change(work) {
  await act(async () => void (await work(appSync())));
  await wait();
}

test("opening the app publishes today's store", async () => {
  const outside = linkGlanceModules();
  const { phone, accountId } = await usedPhone();
  await launchApp();
  expectShown(outside, await storeOf(phone.sync, accountId));
});

test("a switch publishes the other account, and removing the last one clears all", async () => {
  const outside = linkGlanceModules();
  const { phone, accountId } = await usedPhone();
  const otherId = await phone.signIn(phone.standIn.player(1));
  await refreshStore(phone.sync, otherId);
  await launchApp();

  await change((sync) => switchAccount(sync, otherId));
  expectShown(outside, await storeOf(phone.sync, otherId));
  await change((sync) => removeAccount(sync, otherId));
  expectShown(outside, await storeOf(phone.sync, accountId));
  await change((sync) => removeAccount(sync, accountId));
  expect(shown(outside)).toBe(NOTHING);
});

test("a background run publishes the new store with no screen", async () => {
  const outside = linkGlanceModules();
  const { accountId } = await usedPhone();
  skipTime(24 * HOUR);
  const sync = await openRealSync();
  await refreshStore(sync, accountId);
  await publishGlance(sync);
  expectShown(outside, await storeOf(sync, accountId));
});

test("the demo's store never reaches a widget", async () => {
  const outside = linkGlanceModules();
  await newPhone();
  await publishGlance();
  const { sync } = await openDemo();
  const { activeId } = await sync.records.read(accountsRecord);
  await refreshStore(sync, activeId);
  expect((await readGlance(sync)).store.offers).toHaveLength(4);
  await publishGlance(sync);
  await recordOpen(sync);
  await wait();
  expect(shown(outside)).toBe(NOTHING);
});

test("a build without the native modules runs and publishes without an error", async () => {
  const { phone, accountId } = await usedPhone();
  await launchApp();
  await change(publishGlance);
  const { names } = await storeOf(phone.sync, accountId);
  expect(screen.getByText(names[0])).toBeTruthy();
});

test("publishing resolves when storage fails", async () => {
  const outside = linkGlanceModules();
  const { phone } = await usedPhone();
  phone.storage.getItem = () => Promise.reject(new Error("locked"));
  await expect(publishGlance()).resolves.toBeUndefined();
  expect(outside.widget ?? outside.androidWidget).toBeNull();
});

if (isIos) {
  /** Opens the app this long before the reset. */
  async function openBeforeReset(ms) {
    const { phone, accountId } = await usedPhone();
    const store = await storeOf(phone.sync, accountId);
    skipTime(store.resetsAt - ms - Date.now());
    await launchApp();
    return store;
  }

  test("the widget's timeline has an entry at the reset", async () => {
    const outside = linkGlanceModules();
    const { resetsAt } = await openBeforeReset(9 * HOUR);
    expect(outside.widget.timeline[1].timestamp).toBe(resetsAt);
  });

  test("a launch with no account hands the widget its layout, after a wait", async () => {
    const outside = linkGlanceModules();
    await newPhone();
    require("./register-widget");
    await wait(1000);
    expect(outside.widget).toBeNull();
    await wait(5000);
    expect(shown(outside)).toBe(NOTHING);
  });

  test("one live activity starts at an open in the last 8 hours, and goes stale at the reset", async () => {
    const outside = linkGlanceModules();
    const { resetsAt, names } = await openBeforeReset(9 * HOUR);
    expect(outside.activities).toHaveLength(0);

    await setAppState("background");
    skipTime(2 * HOUR);
    await change(publishGlance);
    expect(outside.activities).toHaveLength(0);

    await setAppState("active");
    await launchApp();
    expect(outside.activities).toMatchObject([
      { staleDate: resetsAt, url: STORE_LINK },
    ]);
    expect(outside.activities[0].props).toContain(names[3]);
    expect(Buffer.byteLength(outside.activities[0].props)).toBeLessThan(2048);

    skipTime(8 * HOUR);
    await launchApp();
    expect(outside.activities).toHaveLength(0);
  });

  test("turning the setting off ends the live activity, and on starts it", async () => {
    const outside = linkGlanceModules();
    await openBeforeReset(HOUR);
    await change(({ records }) => records.write(liveActivityRecord, false));
    expect(outside.activities).toHaveLength(0);
    await change(({ records }) => records.write(liveActivityRecord, true));
    expect(outside.activities).toHaveLength(1);
  });

  test("with live activities refused by iOS, the widget and the watch still update", async () => {
    const outside = Object.assign(linkGlanceModules(), {
      allowsActivities: false,
    });
    expectShown(outside, await openBeforeReset(HOUR));
  });

  test("the watch gets the payload when its session activates late", async () => {
    const outside = linkGlanceModules();
    const { phone, accountId } = await usedPhone();
    outside.watchActivatesAt = Date.now() + 300;
    void publishGlance();
    await wait();
    expectShown(outside, await storeOf(phone.sync, accountId));
  });
} else {
  const register = jest.spyOn(AppRegistry, "registerHeadlessTask");
  require("./register-widget");
  const [[taskName, loadTask]] = register.mock.calls;

  async function runWidgetTask() {
    await loadTask()({ widgetAction: "WIDGET_UPDATE" });
    await wait();
  }

  test("Android's task draws the saved store, and after the reset no old skin", async () => {
    const outside = linkGlanceModules();
    const { phone, accountId } = await usedPhone();
    const store = await storeOf(phone.sync, accountId);
    const requests = phone.standIn.requests.length;
    expect(taskName).toBe(ANDROID_WIDGET_TASK);

    await runWidgetTask();
    expectShown(outside, store);
    expect(outside.androidWidget.tree.props).toMatchObject({
      clickActionData: { uri: STORE_LINK },
      accessibilityLabel: expect.stringContaining(store.names[0]),
    });

    skipTime(store.resetsAt - Date.now());
    await runWidgetTask();
    expect(shown(outside)).toMatch(/^A new store is waiting/);
    for (const name of store.names) expect(shown(outside)).not.toContain(name);
    expect(phone.standIn.requests).toHaveLength(requests);
  });

  test("Android's widget has an alarm at each reset, set by the app and by its own task", async () => {
    const outside = linkGlanceModules();
    const { phone, accountId } = await usedPhone();
    const { resetsAt } = await storeOf(phone.sync, accountId);
    await runWidgetTask();
    expect(outside.androidAlarm).toEqual({ name: WIDGET_NAME, time: resetsAt });

    skipTime(resetsAt - Date.now());
    await runWidgetTask();
    expect(outside.androidAlarm.time).toBeGreaterThan(Date.now());

    await launchApp();
    const next = await storeOf(appSync(), accountId);
    expect(next.resetsAt).toBeGreaterThan(resetsAt);
    expect(outside.androidAlarm.time).toBe(next.resetsAt);
  });

  test("Android's task says to open the app when storage cannot be read", async () => {
    const outside = linkGlanceModules();
    const { phone } = await usedPhone();
    phone.storage.getItem = () => Promise.reject(new Error("locked"));
    await runWidgetTask();
    expect(shown(outside)).toBe(NOTHING);
  });
}
