import * as v from "valibot";

import { appRecord } from "../records/record";

/** Whether opening the app near the reset starts a live activity. */
export const liveActivityRecord = appRecord("live-activity", {
  version: 1,
  schema: v.boolean(),
  empty: true,
});
