import { NO_STREAK, StreakSchema } from "@companion/core/streak/streak";

import { appRecord } from "../records/record";

/** One streak per install, whichever account is active. */
export const streakRecord = appRecord("streak", {
  version: 1,
  schema: StreakSchema,
  empty: NO_STREAK,
});
