import { useEffect, useSyncExternalStore } from "react";
import { AppState } from "react-native";

import { focusManager, onlineManager } from "@tanstack/react-query";
import {
  addNetworkStateListener,
  getNetworkStateAsync,
  type NetworkState,
} from "expo-network";

import { useRuntime } from "@/lib/runtime/use-runtime";

/** Tells the queries when the app comes to the front, and when it is back online. */
export function useConnectionWatch(): void {
  const { demo } = useRuntime();

  useEffect(() => {
    // The system can mount the screens in the background, or unmount them there.
    const isInFront = AppState.currentState !== "background";
    if (isInFront !== focusManager.isFocused())
      focusManager.setFocused(isInFront);
    const subscription = AppState.addEventListener("change", (state) =>
      focusManager.setFocused(state === "active"),
    );
    return () => subscription.remove();
  }, []);

  useEffect(() => {
    if (demo) {
      const follow = (): void =>
        onlineManager.setOnline(!demo.standIn.has("offline"));
      follow();
      return demo.subscribe(follow);
    }
    const follow = ({ isConnected }: NetworkState): void =>
      onlineManager.setOnline(isConnected !== false);
    getNetworkStateAsync().then(follow, () => follow({}));
    const subscription = addNetworkStateListener(follow);
    return () => subscription.remove();
  }, [demo]);
}

const subscribe = (listener: () => void): (() => void) =>
  onlineManager.subscribe(listener);

export function useIsOffline(): boolean {
  return useSyncExternalStore(subscribe, () => !onlineManager.isOnline());
}
