import { AppState } from "react-native";

import { focusManager } from "@tanstack/react-query";
import { launchApp, setAppState, usedPhone, wait } from "@test/app";
import { renderRouter, screen } from "expo-router/testing-library";

import { useRuntimeState } from "@/lib/runtime/runtime";

/** Android destroys the activity and builds another, while the app's code lives on. */
async function recreateActivity() {
  await setAppState("background");
  screen.unmount();
  await setAppState("active");
  const now = Date.now();
  renderRouter("./src/app");
  jest.setSystemTime(now);
  await wait();
}

test("after Android recreates the activity, the app counts as in front and keeps its queries", async () => {
  await usedPhone();
  await launchApp();
  const { queries } = useRuntimeState.getState().runtime;
  await recreateActivity();
  expect(useRuntimeState.getState().runtime.queries).toBe(queries);
  expect(focusManager.isFocused()).toBe(true);
});

test("screens that iOS mounts in the background do not count as in front", async () => {
  await usedPhone();
  AppState.currentState = "background";
  await launchApp();
  expect(focusManager.isFocused()).toBe(false);
  await setAppState("active");
  expect(focusManager.isFocused()).toBe(true);
});
