import * as v from "valibot";

import { faceDownIds } from "@companion/core/market/face-down";
import { liveMarket } from "@companion/core/market/market";

import { accountRecord } from "../records/record";
import { settingsRecord } from "../settings";
import { marketsRecord, storeRecord } from "../store/records";
import type { Sync } from "../sync";
import { wishlistRecord } from "../wishlist/wishlist";

/** The cards turned over in the app, for the market first seen at that time. */
export const revealedRecord = accountRecord("market-revealed", {
  version: 1,
  schema: v.object({ firstSeenAt: v.number(), ids: v.array(v.string()) }),
  empty: { firstSeenAt: 0, ids: [] },
});

/** The keys of all the records that `readFaceDown` depends on. */
export function faceDownKeys(accountId: string): string[] {
  const refs = [storeRecord, marketsRecord, revealedRecord, wishlistRecord];
  return [settingsRecord.key, ...refs.map((ref) => ref(accountId).key)];
}

async function liveMarketKey(
  { records }: Sync,
  accountId: string,
): Promise<number> {
  return (await records.read(marketsRecord(accountId)))[0]?.firstSeenAt ?? 0;
}

/** Offer ids of the live market that nothing in the app may name or picture. */
export async function readFaceDown(
  sync: Sync,
  accountId: string,
): Promise<string[]> {
  const { records } = sync;
  if (!(await records.read(settingsRecord)).hideMarketCards) return [];
  const store = await records.read(storeRecord(accountId));
  const market = liveMarket(store?.nightMarket, sync.now());
  if (!store || !market) return [];
  const revealed = await records.read(revealedRecord(accountId));
  const isCurrent =
    revealed.firstSeenAt === (await liveMarketKey(sync, accountId));
  return faceDownIds(market, {
    revealedIds: isCurrent ? revealed.ids : [],
    wishedIds: (await records.read(wishlistRecord(accountId))).map(
      (wish) => wish.skinLevelId,
    ),
    items: store.items,
  });
}

export async function revealCard(
  sync: Sync,
  accountId: string,
  skinLevelId: string,
): Promise<void> {
  const firstSeenAt = await liveMarketKey(sync, accountId);
  await sync.records.update(revealedRecord(accountId), (revealed) => ({
    firstSeenAt,
    ids: [
      ...(revealed.firstSeenAt === firstSeenAt ? revealed.ids : []),
      skinLevelId,
    ],
  }));
}
