import assert from "node:assert/strict";
import { existsSync, readFileSync } from "node:fs";
import { join } from "node:path";
import { describe, test } from "node:test";

import {
  ANDROID_WIDGET_TASK,
  STORE_LINK,
  WIDGET_NAME,
} from "@companion/core/glance/names";

import { linkedLibraries, mergedPermissions, readManifest } from "./android";
import { MODULES, prebuild } from "./prebuild";
import { parseSwift } from "./swift";
import { readTargets } from "./xcode";

const APP_ID = "org.sample.tracker";
const APPLE_TEAM_ID = "ABCDE12345";
const GROUP = `group.${APP_ID}`;
const [SCHEME] = STORE_LINK.split(":");

const app = prebuild({ APP_ID, APPLE_TEAM_ID });
const read = (file) => readFileSync(join(app, file), "utf8");

describe("the iOS project", () => {
  const targets = readTargets(app);
  const {
    CompanionTracker: phone,
    ExpoWidgetsTarget: widgets,
    Watch: watch,
    WatchComplication: complication,
  } = targets;

  test("has the app, its widgets, the watch app and its complications, under APP_ID", () => {
    assert.equal(Object.keys(targets).length, 4);
    assert.deepEqual(
      [phone, widgets, watch, complication].map(({ bundleId }) => bundleId),
      ["", ".widgets", ".watch", ".watch.complication"].map(
        (end) => APP_ID + end,
      ),
    );
  });

  test("embeds the widgets and the watch app in the app, and the complications in the watch app", () => {
    assert.deepEqual(phone.embeds, ["ExpoWidgetsTarget.appex", "Watch.app"]);
    assert.deepEqual(watch.embeds, ["WatchComplication.appex"]);
  });

  test("compiles the shared Swift into both watch targets", () => {
    assert.deepEqual(watch.folders, ["watch", "_shared"]);
    assert.deepEqual(complication.folders, ["watch-complication", "_shared"]);
  });

  test("signs each target for the team, with the app group and no other entitlement", () => {
    for (const { team, entitlements } of Object.values(targets)) {
      assert.equal(team, APPLE_TEAM_ID);
      assert.deepEqual(entitlements, {
        "com.apple.security.application-groups": [GROUP],
      });
    }
    for (const { info } of [phone, widgets])
      assert.equal(info.ExpoWidgetsAppGroupIdentifier, GROUP);
  });

  test("declares the background task and live activities, and no remote push", () => {
    assert.deepEqual(phone.info.UIBackgroundModes, ["fetch", "processing"]);
    assert.deepEqual(phone.info.BGTaskSchedulerPermittedIdentifiers, [
      "com.expo.modules.backgroundtask.processing",
    ]);
    assert.equal(phone.info.NSSupportsLiveActivities, true);
    assert.equal(phone.info.ExpoWidgets_EnablePushNotifications, false);
  });

  test("asks for no camera, location, Face ID or other private data", () => {
    const keys = Object.values(targets).flatMap(({ info }) =>
      Object.keys(info),
    );
    assert.deepEqual(
      keys.filter((key) => key.endsWith("UsageDescription")),
      [],
    );
  });

  test("turns the HTTP cache off before any request, in Swift that parses", () => {
    const delegate = read("ios/CompanionTracker/AppDelegate.swift");
    const start = delegate.slice(0, delegate.indexOf("startReactNative"));
    const [line] = start.match(/URLCache\.shared = .*diskCapacity: 0\)/);
    assert.ok(!parseSwift(line).hasError);
  });

  test("builds the fonts in", () => {
    const project = read("ios/CompanionTracker.xcodeproj/project.pbxproj");
    assert.deepEqual(phone.info.UIAppFonts, [
      "IBMPlexSans_400Regular.ttf",
      "IBMPlexSans_500Medium.ttf",
      "MaterialCommunityIcons.ttf",
    ]);
    for (const file of phone.info.UIAppFonts)
      assert.ok(project.includes(`${file} in Resources`));
  });

  test("opens the widgets' link", () => {
    assert.ok(
      phone.info.CFBundleURLTypes[0].CFBundleURLSchemes.includes(SCHEME),
    );
  });

  test("declares the widget under the app's name for it, in Swift that parses", () => {
    const widget = read(`ios/ExpoWidgetsTarget/${WIDGET_NAME}.swift`);
    const bundle = read("ios/ExpoWidgetsTarget/index.swift");
    assert.match(widget, /\.accessoryRectangular.*\.systemSmall/);
    assert.match(
      bundle,
      new RegExp(`${WIDGET_NAME}\\(\\)\\s+WidgetLiveActivity\\(\\)`),
    );
    for (const source of [widget, bundle])
      assert.ok(!parseSwift(source).hasError);
  });
});

describe("the Android project", () => {
  const folder = join(app, "android/app");
  const libraries = linkedLibraries();
  const readApplication = async () =>
    (await readManifest(folder)).manifest.application[0];

  test("has the widget's receiver, redrawn every half hour", async () => {
    const [receiver, ...others] = (await readApplication()).receiver;
    assert.deepEqual(others, []);
    assert.equal(receiver.$["android:name"], `.widget.${WIDGET_NAME}`);
    assert.equal(
      receiver["intent-filter"][0].action[0].$["android:name"],
      "android.appwidget.action.APPWIDGET_UPDATE",
    );
    assert.match(
      read(
        `android/app/src/main/java/org/sample/tracker/widget/${WIDGET_NAME}.java`,
      ),
      /extends RNWidgetProvider/,
    );
    const resource = receiver["meta-data"][0].$["android:resource"].slice(1);
    assert.match(
      read(`android/app/src/main/res/${resource}.xml`),
      /updatePeriodMillis="1800000"/,
    );
  });

  test("starts the task that the app registers for the widget", () => {
    const worker =
      "react-native-android-widget/android/src/main/java/com/reactnativeandroidwidget/RNWidgetBackgroundTaskWorker.java";
    assert.ok(
      readFileSync(join(MODULES, worker), "utf8").includes(
        `"${ANDROID_WIDGET_TASK}"`,
      ),
    );
  });

  test("links the widget's alarm, which is sent to the widget's receiver", async () => {
    const alarm = libraries.find(({ name }) => name === "widget-alarm");
    const source = readFileSync(
      join(
        alarm.folder,
        "src/main/java/expo/modules/widgetalarm/WidgetAlarmModule.kt",
      ),
      "utf8",
    );
    const [, place] = source.match(
      /"\$\{context\.packageName\}(.*)\$widgetName"/,
    );
    const [receiver] = (await readApplication()).receiver;
    assert.equal(receiver.$["android:name"], place + WIDGET_NAME);
    assert.ok(
      read("android/app/build.gradle").includes(`namespace '${APP_ID}'`),
    );
  });

  test("builds the fonts in, under the names that the screens use", () => {
    const start = read(
      "android/app/src/main/java/org/sample/tracker/MainApplication.kt",
    );
    const added = [
      ...start.matchAll(/addCustomFont\(this, "(.+)", R\.font\.(\w+)\)/g),
    ];
    assert.deepEqual(
      added.map(([, name]) => name),
      ["IBMPlexSans-Regular", "IBMPlexSans-Medium", "MaterialDesignIcons"],
    );
    for (const [, , family] of added) {
      const [, file] = read(
        `android/app/src/main/res/font/${family}.xml`,
      ).match(/@font\/(\w+)/);
      assert.ok(existsSync(join(folder, `src/main/res/font/${file}.ttf`)));
    }
  });

  test("stays out of the phone's backups", async () => {
    const { $ } = await readApplication();
    assert.equal($["android:allowBackup"], "false");
    // A transfer between phones ignores that setting, and follows these rules.
    assert.match($["android:dataExtractionRules"], /secure_store/);
  });

  test("is not mirrored on a phone that reads right to left", () => {
    assert.match(
      read("android/app/src/main/res/values/strings.xml"),
      /"ExpoLocalization_supportsRTL"[^>]*>false</,
    );
  });

  test("opens the widget's link", async () => {
    const schemes = (await readApplication()).activity[0]["intent-filter"]
      .flatMap(({ data = [] }) => data)
      .map(({ $ }) => $["android:scheme"]);
    assert.ok(schemes.includes(SCHEME));
  });

  test("raises AsyncStorage's cap", () => {
    assert.match(
      read("android/gradle.properties"),
      /^AsyncStorage_db_size_in_MB=1024$/m,
    );
  });

  test("links the widget library, and not the watch library", () => {
    const names = libraries.map(({ name }) => name);
    assert.ok(names.includes("react-native-android-widget"));
    assert.ok(!names.includes("react-native-watch-connectivity"));
  });

  test("asks, with its libraries, only for the network and notifications", async () => {
    assert.deepEqual(
      await mergedPermissions([
        folder,
        ...libraries.map((library) => library.folder),
      ]),
      [
        "ACCESS_NETWORK_STATE",
        "INTERNET",
        "POST_NOTIFICATIONS",
        // Restores scheduled reminders after a restart.
        "RECEIVE_BOOT_COMPLETED",
        "VIBRATE",
      ].map((name) => `android.permission.${name}`),
    );
  });
});
