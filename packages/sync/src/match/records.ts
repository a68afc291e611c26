import * as v from "valibot";

import { accountRecords, type RecordFormat } from "../records/record";
import { PackedMatchSchema, type PackedMatch } from "./packed-match";

export const MATCH_FORMAT: RecordFormat<PackedMatch | null> = {
  version: 1,
  schema: v.nullable(PackedMatchSchema),
  empty: null,
  skipCache: true,
};

/** One match, packed. Go through `saveMatch` and `readMatch`. */
export const matchRecord = accountRecords("match", MATCH_FORMAT);
