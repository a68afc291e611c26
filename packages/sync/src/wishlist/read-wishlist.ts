import { wishEntries, type WishEntry } from "@companion/core/wishlist/entries";

import { editionRecord } from "../catalog/edition";
import {
  marketsRecord,
  ownedRecord,
  storeHistory,
  storeRecord,
} from "../store/records";
import type { Sync } from "../sync";
import { readWishes, wishlistRecord } from "./wishlist";

/** The key prefixes of all the records that `readWishlist` depends on. */
export function wishlistKeys(accountId: string): string[] {
  const refs = [wishlistRecord, storeRecord, marketsRecord, ownedRecord];
  return [
    editionRecord.key,
    storeHistory.scope(accountId),
    ...refs.map((ref) => ref(accountId).key),
  ];
}

/** "Last seen" comes from store history, so it covers the days before the wish. */
export async function readWishlist(
  sync: Sync,
  accountId: string,
): Promise<WishEntry[]> {
  const { records } = sync;
  const wishes = await readWishes(sync, accountId);
  if (wishes.length === 0) return [];
  const [skins, store, history, markets, owned] = await Promise.all([
    sync.catalog.part("skins"),
    records.read(storeRecord(accountId)),
    storeHistory.readAll(records, accountId),
    records.read(marketsRecord(accountId)),
    records.read(ownedRecord(accountId)),
  ]);
  return wishEntries({
    wishes,
    skins: skins ?? {},
    store,
    history,
    markets,
    ownedIds: owned?.levelIds ?? [],
  });
}
