import { DAY } from "@companion/core/time";
import type { Database } from "@companion/db/database";

import { deleteCodesExpiredBy } from "../repositories/codes";
import { deleteExpiredIdentities } from "../repositories/identities";
import { deleteEndedWindows } from "../repositories/rate-limits";

/** For this long, an old code is still refused with its real cause. */
const SPENT_CODE_MEMORY = 7 * DAY;

/** Deletes what has run out. Any number of instances may run it at once. */
export async function sweep(db: Database, now: Date): Promise<void> {
  await deleteEndedWindows(db, now);
  await deleteCodesExpiredBy(db, new Date(now.getTime() - SPENT_CODE_MEMORY));
  await deleteExpiredIdentities(db, now);
}
