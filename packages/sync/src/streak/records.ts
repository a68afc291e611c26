import * as v from "valibot";

import { appRecord } from "../records/record";

export const streakRecord = appRecord("streak", {
  version: 1,
  schema: v.object({ count: v.number() }),
  empty: { count: 0 },
});
