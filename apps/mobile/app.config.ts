import type { ExpoConfig } from "expo/config";

import { version } from "./package.json";

// Expo compiles this file alone, so the palette comes through its own loader.
require("tsx/cjs");
const { colors } = require("@companion/ui/colors");

const appId = process.env.APP_ID || "com.example.companiontracker";

export default {
  name: "Companion Tracker",
  slug: "companion-tracker",
  scheme: "companiontracker",
  version,
  orientation: "portrait",
  userInterfaceStyle: "dark",
  backgroundColor: colors.background,
  icon: "./assets/icon.png",
  ios: {
    bundleIdentifier: appId,
    appleTeamId: process.env.APPLE_TEAM_ID,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: appId,
    // A backup would hold only libraries' settings, such as pending alerts.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: "./assets/mark.png",
      monochromeImage: "./assets/mark.png",
      backgroundColor: colors.background,
    },
  },
  web: { output: "single", favicon: "./assets/icon.png" },
  plugins: [
    "./plugins/with-least-access.js",
    // The sitemap is drawn outside the root layout, which alone hides the splash.
    ["expo-router", { sitemap: false }],
    ["expo-secure-store", { faceIDPermission: false }],
    [
      "expo-splash-screen",
      {
        image: "./assets/mark.png",
        imageWidth: 200,
        backgroundColor: colors.background,
      },
    ],
    [
      "expo-notifications",
      { icon: "./assets/notification.png", color: colors["accent-ink"] },
    ],
    "expo-background-task",
    // The text is English, and a mirrored minimap would misplace its marks.
    ["expo-localization", { supportsRTL: false }],
    "./plugins/with-fonts.js",
    "./plugins/with-no-http-cache.js",
    "./plugins/with-storage-size.js",
    "./plugins/with-glance.js",
  ],
} satisfies ExpoConfig;
