import { eq } from "drizzle-orm";

import type { Database } from "@companion/db/database";
import { feedback } from "@companion/db/schema/feedback";
import { user } from "@companion/db/schema/identity";

import type { Report } from "../schemas/feedback";

export async function insertFeedback(
  db: Database,
  row: typeof feedback.$inferInsert,
): Promise<void> {
  await db.insert(feedback).values(row).onConflictDoNothing();
}

/** Oldest first, without who sent it. */
export async function findFeedback(db: Database): Promise<Report["feedback"]> {
  const rows = await db
    .select({
      text: feedback.text,
      appVersion: feedback.appVersion,
      sentAt: feedback.sentAt,
      isDemo: user.isDemo,
    })
    .from(feedback)
    .innerJoin(user, eq(user.id, feedback.userId))
    .orderBy(feedback.id);
  return rows.map((row) => ({ ...row, sentAt: row.sentAt.getTime() }));
}
