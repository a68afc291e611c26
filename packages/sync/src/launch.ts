import * as v from "valibot";

import { accountsRecord } from "./accounts/accounts";
import { appRecord } from "./records/record";
import { settingsRecord } from "./settings";
import { storeRecord, walletRecord } from "./store/records";
import type { Sync } from "./sync";
import { wishlistRecord } from "./wishlist/wishlist";

/** Kept with the player's own data, which is opened first. */
export const demoIsOpenRecord = appRecord("demo-is-open", {
  version: 1,
  schema: v.boolean(),
  empty: false,
});

/**
 * Reads into memory all that the Store's first paint needs, and nothing that
 * grows with history. Resolves with the active account's id.
 */
export async function readLaunchRecords({
  records,
}: Sync): Promise<string | null> {
  const [{ activeId }] = await Promise.all([
    records.read(accountsRecord),
    records.read(settingsRecord),
  ]);
  if (activeId) {
    await Promise.all([
      records.read(storeRecord(activeId)),
      records.read(walletRecord(activeId)),
      records.read(wishlistRecord(activeId)),
    ]);
  }
  return activeId;
}
