import { AppState } from "react-native";

import { createLiveActivity } from "expo-widgets";

import { STORE_LINK } from "@companion/core/glance/names";
import { activityStore } from "@companion/core/glance/schedule";
import type { Showing } from "@companion/sync/glance/publisher";
import StoreActivity from "@/components/glance/StoreActivity";

import { LOOK } from "./look";

/** Leaves one activity running while one is due, and none otherwise. */
export async function showAsActivity({
  glance,
  now,
  wantsActivity,
}: Showing): Promise<void> {
  const activities = createLiveActivity("StoreActivity", StoreActivity);
  const store = wantsActivity ? activityStore(glance, now) : null;
  const running = activities.getInstances();
  for (const spare of running.slice(store ? 1 : 0))
    await spare.end("immediate");
  if (!store) return;

  const props = { store, look: LOOK };
  const staleDate = new Date(store.resetsAt);
  if (running[0]) await running[0].update(props, staleDate);
  // iOS refuses to start one from the background.
  else if (AppState.currentState === "active")
    activities.start(props, STORE_LINK, staleDate);
}
