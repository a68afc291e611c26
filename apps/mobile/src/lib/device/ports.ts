import { Platform } from "react-native";

import { fetch } from "expo/fetch";

import { systemClock, type Ports } from "@companion/sync/ports";
import { createNotifier } from "@/lib/alerts/notifier";

import { APP_VERSION } from "./app-version";
import { deviceCrypto } from "./crypto";
import { openFiles } from "./files";
import { openSecrets } from "./secrets";
import { openStorage } from "./storage";

/** Android's cache would keep a player's replies on disk. iOS has its cache turned off. */
const NO_CACHE = Platform.OS === "android" && { "Cache-Control": "no-store" };

/** `space` is "" for the player's own data, and a prefix that keeps a demo's apart. */
export function devicePorts(space: string): Ports {
  return {
    storage: openStorage(space),
    files: openFiles(space),
    secrets: openSecrets(space),
    notifier: createNotifier(),
    clock: systemClock,
    crypto: deviceCrypto,
    // Unlike React Native's own, this fetch can leave cookies and redirects alone.
    fetch: (url, options) =>
      fetch(url, { ...options, headers: { ...options.headers, ...NO_CACHE } }),
    userAgent: `CompanionTracker/${APP_VERSION} (${Platform.OS}; unofficial, read-only)`,
    catalogUrl:
      process.env.EXPO_PUBLIC_CATALOG_URL ?? "https://valorant-api.com/v1",
    get locale() {
      return require("expo-localization").getLocales()[0].languageTag;
    },
  };
}
