import * as v from "valibot";

import { WishSchema, type Wish } from "@companion/core/wishlist/wish";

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
    const others = wishes.filter(
      (wish) => wish.skinLevelId !== skinLevelId && wish.skinLevelId !== anyId,
    );
    if (!isWished) return others;
    if (others.length < wishes.length) return wishes;
    return [{ skinLevelId, addedAt: sync.now() }, ...wishes];
  });
}

/** Undoes a removal: the wish returns to its old place. */
export async function restoreWish(
  sync: Sync,
  accountId: string,
  wish: Wish,
): Promise<void> {
  await sync.records.update(wishlistRecord(accountId), (wishes) =>
    wishes.some(({ skinLevelId }) => skinLevelId === wish.skinLevelId)
      ? wishes
      : [...wishes, wish].sort((a, b) => b.addedAt - a.addedAt),
  );
}

/**
 * The wishes, each under its skin's id. One that was saved under a level or
 * chroma, before the catalog knew it, is put right here.
 */
export async function readWishes(
  sync: Sync,
  accountId: string,
): Promise<Wish[]> {
  const ref = wishlistRecord(accountId);
  const saved = await sync.records.read(ref);
  const items = await sync.catalog.lookUp(
    saved.map(({ skinLevelId }) => skinLevelId),
  );
  const skinIdOf = ({ skinLevelId }: Wish): string =>
    items[skinLevelId]?.id ?? skinLevelId;
  if (saved.every((wish) => skinIdOf(wish) === wish.skinLevelId)) return saved;
  return sync.records.update(ref, (wishes) => {
    const bySkin = new Map<string, Wish>();
    for (const wish of wishes)
      bySkin.set(skinIdOf(wish), { ...wish, skinLevelId: skinIdOf(wish) });
    return [...bySkin.values()];
  });
}
