import { AppState } from "react-native";

import { act, renderRouter, screen } from "expo-router/testing-library";

import { SECRET_MARK } from "@companion/stand-in/auth/tokens";
import { updateCatalog } from "@companion/sync/catalog/update-catalog";
import { TEST_START, TestPhone } from "@companion/sync/demo/test-phone";
import { refreshStore } from "@companion/sync/store/refresh-store";
import { useMessages } from "@/lib/messages/messages";
import { useRuntimeState } from "@/lib/runtime/runtime";

import { device } from "./native";

const appStateListeners = new Set();
let isMounted = false;

function forgetApp() {
  if (isMounted) screen.unmount();
  isMounted = false;
  useRuntimeState.getState().runtime?.queries.clear();
  useRuntimeState.setState(useRuntimeState.getInitialState(), true);
  useMessages.setState(useMessages.getInitialState(), true);
}

/** Whatever a test does, no secret may be left outside the keychain. */
function leaksOf({ storage, files, notifier }) {
  return [...storage.values, ...files.values, ...notifier.scheduled]
    .filter((entry) => JSON.stringify(entry).includes(SECRET_MARK))
    .map(([key]) => key);
}

beforeEach(() => {
  AppState.currentState = "active";
  AppState.addEventListener = (_, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  };
});

afterEach(() => {
  isMounted = false;
  forgetApp();
  if (device.phone) expect(leaksOf(device.phone)).toEqual([]);
});

/** A fresh install, at `TEST_START` on Jest's fake clock. */
export async function newPhone(options = {}) {
  jest.useFakeTimers({ now: TEST_START });
  device.phone = await TestPhone.create({
    clock: () => Date.now(),
    ...options,
  });
  device.cookies = {};
  return device.phone;
}

/** A phone that is signed in, with the catalog and today's store saved. */
export async function usedPhone(options = {}) {
  const phone = await newPhone(options);
  const accountId = await phone.signIn();
  await updateCatalog(phone.sync);
  await refreshStore(phone.sync, accountId);
  return { phone, accountId };
}

/** Lets timers and promises run for this long. */
export async function wait(ms = 1000) {
  for (let step = 0; step < 5; step++)
    await act(() => jest.advanceTimersByTimeAsync(ms / 5));
}

/** A cold start: the app has only what is in the phone's storage. */
export async function launchApp(initialUrl = "/") {
  forgetApp();
  renderRouter("./src/app", { initialUrl });
  isMounted = true;
  await wait();
}

export function killApp() {
  forgetApp();
}

/** Moves the clock without running timers, as while the app is not running. */
export function skipTime(ms) {
  jest.setSystemTime(Date.now() + ms);
}

export async function setAppState(state) {
  AppState.currentState = state;
  await act(async () =>
    appStateListeners.forEach((listener) => listener(state)),
  );
  await wait();
}

export async function setOffline(isOffline) {
  device.phone.standIn.setFault("offline", isOffline);
  await act(async () =>
    device.networkListeners.forEach((listener) =>
      listener({ isConnected: !isOffline }),
    ),
  );
}

/** The running app's own `Sync`. `phone.sync` is another, with its own cache. */
export function appSync() {
  return useRuntimeState.getState().runtime.sync;
}
