import * as v from "valibot";

import { ProgressSchema } from "@companion/core/progress/progress";

import { accountRecord } from "../records/record";

/** Riot's last word on missions and passes, kept for when it cannot be reached. */
export const progressRecord = accountRecord("progress", {
  version: 1,
  schema: v.nullable(
    v.object({ ...ProgressSchema.entries, fetchedAt: v.number() }),
  ),
  empty: null,
});
