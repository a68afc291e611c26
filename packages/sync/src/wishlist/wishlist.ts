import * as v from "valibot";

import { WishSchema } from "@companion/core/wishlist/wish";

import { accountRecord } from "../records/record";
import type { Sync } from "../sync";

/** Newest first. */
export const wishlistRecord = accountRecord("wishlist", {
  version: 1,
  schema: v.array(WishSchema),
  empty: [],
});

/** Takes any id of the skin: a level, a chroma or the skin's own. */
export async function setWished(
  sync: Sync,
  accountId: string,
  anyId: string,
  isWished: boolean,
): Promise<void> {
  const skinLevelId = (await sync.catalog.lookUp([anyId]))[anyId]?.id ?? anyId;
  await sync.records.update(wishlistRecord(accountId), (wishes) => {
    const others = wishes.filter((wish) => wish.skinLevelId !== skinLevelId);
    if (!isWished) return others;
    if (others.length < wishes.length) return wishes;
    return [{ skinLevelId, addedAt: sync.now() }, ...wishes];
  });
}
