import type { Surface } from "@companion/sync/glance/publisher";

import { hasAndroidWidget } from "./native-modules";

export function openSurfaces(): Surface[] {
  return hasAndroidWidget() ? [require("./android-widget").showOnWidget] : [];
}
