import {
  getIsPaired,
  updateApplicationContext,
} from "react-native-watch-connectivity";

import type { Showing } from "@companion/sync/glance/publisher";
import { systemClock } from "@companion/sync/ports";

// The session activates a moment after the library loads, with no event for it.
// Until then it reports no watch, and drops what is sent.
let activationChecksLeft = 10;

async function hasWatch(): Promise<boolean> {
  while (!(await getIsPaired())) {
    if (activationChecksLeft === 0) return false;
    activationChecksLeft -= 1;
    await systemClock.sleep(100);
  }
  return true;
}

/** iOS keeps the latest context, and delivers it when the watch is in reach. */
export async function showOnWatch({ glance }: Showing): Promise<void> {
  if (await hasWatch())
    updateApplicationContext({ glance: JSON.stringify(glance) });
}
