import { Platform, TurboModuleRegistry } from "react-native";

import { requireOptionalNativeModule } from "expo";

// Ask before loading: these libraries throw at import where their native half
// is missing, as in Expo Go, and Metro treats that as fatal even inside `try`.

export function hasIosWidgets(): boolean {
  return Platform.OS === "ios" && !!requireOptionalNativeModule("ExpoWidgets");
}

export function hasWatchLink(): boolean {
  return (
    Platform.OS === "ios" && !!TurboModuleRegistry.get("WatchConnectivity")
  );
}

export function hasAndroidWidget(): boolean {
  return (
    Platform.OS === "android" && !!TurboModuleRegistry.get("AndroidWidget")
  );
}
