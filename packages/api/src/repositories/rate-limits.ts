import { lte, sql } from "drizzle-orm";

import type { Database } from "@companion/db/database";
import { rateLimits } from "@companion/db/schema/rate-limits";

type Window = typeof rateLimits.$inferSelect;

/** Counts one attempt in a single statement, so instances cannot miscount. */
export async function countAttempt(
  db: Database,
  key: string,
  now: Date,
  endsAt: Date,
): Promise<Window> {
  const isOver = lte(rateLimits.endsAt, now);
  const [window] = await db
    .insert(rateLimits)
    .values({ key, count: 1, endsAt })
    .onConflictDoUpdate({
      target: rateLimits.key,
      set: {
        count: sql`case when ${isOver} then 1 else ${rateLimits.count} + 1 end`,
        endsAt: sql`case when ${isOver} then excluded.ends_at else ${rateLimits.endsAt} end`,
      },
    })
    .returning();
  return window as Window;
}

export async function deleteEndedWindows(
  db: Database,
  now: Date,
): Promise<void> {
  await db.delete(rateLimits).where(lte(rateLimits.endsAt, now));
}
