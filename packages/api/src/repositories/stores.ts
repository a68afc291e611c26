import { eq, lte } from "drizzle-orm";

import type { Database } from "@companion/db/database";
import { sharedStores } from "@companion/db/schema/friends";

/** A store that arrives after a newer one changes nothing. */
export async function saveStore(
  db: Database,
  store: typeof sharedStores.$inferInsert,
): Promise<void> {
  await db
    .insert(sharedStores)
    .values(store)
    .onConflictDoUpdate({
      target: sharedStores.ownerId,
      set: store,
      setWhere: lte(sharedStores.date, store.date),
    });
}

export async function deleteStore(
  db: Database,
  ownerId: string,
): Promise<void> {
  await db.delete(sharedStores).where(eq(sharedStores.ownerId, ownerId));
}
