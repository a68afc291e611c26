import { eq, inArray, lte, sql } from "drizzle-orm";

import type { Database } from "@companion/db/database";
import { session, user } from "@companion/db/schema/identity";

import type { Caller } from "../context";
import { prepared } from "./prepared";

const byToken = prepared((db) =>
  db
    .select({ id: user.id, isDemo: user.isDemo, expiresAt: session.expiresAt })
    .from(session)
    .innerJoin(user, eq(user.id, session.userId))
    .where(eq(session.token, sql.placeholder("token")))
    .prepare("identity_by_token"),
);

export async function findIdentity(
  db: Database,
  token: string,
): Promise<(Caller & { expiresAt: Date }) | undefined> {
  return (await byToken(db).execute({ token }))[0];
}

export async function extendIdentity(
  db: Database,
  id: string,
  expiresAt: Date,
): Promise<void> {
  await db.update(session).set({ expiresAt }).where(eq(session.userId, id));
}

export async function updateIdentity(
  db: Database,
  id: string,
  changes: { name: string; isDemo?: boolean },
): Promise<void> {
  await db.update(user).set(changes).where(eq(user.id, id));
}

/** Holds these identities until the transaction ends. One order, so no deadlock. */
export function lockIdentities(db: Database, ids: string[]): Promise<Caller[]> {
  return db
    .select({ id: user.id, isDemo: user.isDemo })
    .from(user)
    .where(inArray(user.id, ids))
    .orderBy(user.id)
    .for("no key update");
}

/** Every row that belongs to an identity goes with it, by its foreign key. */
export async function deleteIdentity(db: Database, id: string): Promise<void> {
  await db.delete(user).where(eq(user.id, id));
}

export async function deleteExpiredIdentities(
  db: Database,
  now: Date,
): Promise<void> {
  const expired = db
    .select({ id: session.userId })
    .from(session)
    .where(lte(session.expiresAt, now));
  await db.delete(user).where(inArray(user.id, expired));
}
