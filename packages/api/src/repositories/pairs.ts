import { and, eq, or, sql } from "drizzle-orm";

import type { Friend } from "@companion/core/relay/friend";
import type { Database } from "@companion/db/database";
import { pairs, sharedStores } from "@companion/db/schema/friends";
import { user } from "@companion/db/schema/identity";

import { prepared } from "./prepared";

const friendsOf = prepared((db) =>
  db
    .select({
      friendId: pairs.friendId,
      displayName: user.name,
      pairedAt: pairs.pairedAt,
      store: {
        date: sharedStores.date,
        offers: sharedStores.offers,
        streakCount: sharedStores.streakCount,
      },
    })
    .from(pairs)
    .innerJoin(user, eq(user.id, pairs.friendId))
    .leftJoin(sharedStores, eq(sharedStores.ownerId, pairs.friendId))
    .where(eq(pairs.userId, sql.placeholder("userId")))
    .orderBy(sql`${pairs.pairedAt} desc`, pairs.friendId)
    .prepare("friends_of"),
);

/** Newest pair first. This is the only way to read a shared store. */
export async function findFriends(
  db: Database,
  userId: string,
): Promise<Friend[]> {
  const rows = await friendsOf(db).execute({ userId });
  return rows.map((row) => ({ ...row, pairedAt: row.pairedAt.getTime() }));
}

export async function findFriendIds(
  db: Database,
  userId: string,
): Promise<string[]> {
  const rows = await db.select().from(pairs).where(eq(pairs.userId, userId));
  return rows.map(({ friendId }) => friendId);
}

export async function insertPair(
  db: Database,
  one: string,
  other: string,
  pairedAt: Date,
): Promise<void> {
  await db.insert(pairs).values([
    { userId: one, friendId: other, pairedAt },
    { userId: other, friendId: one, pairedAt },
  ]);
}

export async function deletePair(
  db: Database,
  one: string,
  other: string,
): Promise<void> {
  await db
    .delete(pairs)
    .where(
      or(
        and(eq(pairs.userId, one), eq(pairs.friendId, other)),
        and(eq(pairs.userId, other), eq(pairs.friendId, one)),
      ),
    );
}
