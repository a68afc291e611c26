import { and, eq, isNull, lte } from "drizzle-orm";

import type { Database } from "@companion/db/database";
import { pairingCodes } from "@companion/db/schema/friends";

export type CodeRow = typeof pairingCodes.$inferSelect;

/** False when the code is taken. */
export async function insertCode(
  db: Database,
  row: Omit<CodeRow, "usedAt">,
): Promise<boolean> {
  const inserted = await db
    .insert(pairingCodes)
    .values(row)
    .onConflictDoNothing()
    .returning();
  return inserted.length > 0;
}

export async function findCode(
  db: Database,
  code: string,
): Promise<CodeRow | undefined> {
  const [row] = await db
    .select()
    .from(pairingCodes)
    .where(eq(pairingCodes.code, code));
  return row;
}

/** True for one caller only, however many race. */
export async function claimCode(
  db: Database,
  code: string,
  usedAt: Date,
): Promise<boolean> {
  const claimed = await db
    .update(pairingCodes)
    .set({ usedAt })
    .where(and(eq(pairingCodes.code, code), isNull(pairingCodes.usedAt)))
    .returning();
  return claimed.length > 0;
}

export async function deleteCodesExpiredBy(
  db: Database,
  time: Date,
): Promise<void> {
  await db.delete(pairingCodes).where(lte(pairingCodes.expiresAt, time));
}
