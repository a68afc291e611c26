import type { Surface } from "@companion/sync/glance/publisher";

import { hasIosWidgets, hasWatchLink } from "./native-modules";

export function openSurfaces(): Surface[] {
  const surfaces: Surface[] = [];
  if (hasIosWidgets()) {
    surfaces.push(
      require("./ios-widget").showOnWidget,
      require("./live-activity").showAsActivity,
    );
  }
  if (hasWatchLink()) surfaces.push(require("./watch").showOnWatch);
  return surfaces;
}
