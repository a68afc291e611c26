import { and, count, eq } from "drizzle-orm";

import type { Database } from "@companion/db/database";
import { votes } from "@companion/db/schema/feedback";
import { user } from "@companion/db/schema/identity";

type Vote = typeof votes.$inferInsert;

export async function insertVote(db: Database, vote: Vote): Promise<void> {
  await db.insert(votes).values(vote).onConflictDoNothing();
}

export async function deleteVote(
  db: Database,
  { userId, featureId }: Vote,
): Promise<void> {
  await db
    .delete(votes)
    .where(and(eq(votes.userId, userId), eq(votes.featureId, featureId)));
}

export async function findVotedIds(
  db: Database,
  userId: string,
): Promise<string[]> {
  const rows = await db.select().from(votes).where(eq(votes.userId, userId));
  return rows.map(({ featureId }) => featureId);
}

/** Totals by feature id, among real players or among demo ones. */
export async function countVotes(
  db: Database,
  isDemo: boolean,
): Promise<Map<string, number>> {
  const rows = await db
    .select({ featureId: votes.featureId, total: count() })
    .from(votes)
    .innerJoin(user, eq(user.id, votes.userId))
    .where(eq(user.isDemo, isDemo))
    .groupBy(votes.featureId);
  return new Map(rows.map(({ featureId, total }) => [featureId, total]));
}
