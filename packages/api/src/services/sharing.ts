import { TRPCError } from "@trpc/server";

import type { Friend } from "@companion/core/relay/friend";
import { DAY } from "@companion/core/time";

import type { CallerContext } from "../context";
import { findFriends } from "../repositories/pairs";
import { deleteStore, saveStore } from "../repositories/stores";
import type { StoreInput } from "../schemas/friends";

export async function shareStore(
  { db, caller, now }: CallerContext,
  store: StoreInput,
): Promise<void> {
  if (store.ownerId !== caller.id)
    throw new TRPCError({
      code: "FORBIDDEN",
      message: "ownerId: You can share only your own store.",
    });
  // It would hold back every store until that date. The demo moves its own clock.
  if (!caller.isDemo && Date.parse(store.date) > now.getTime() + DAY)
    throw new TRPCError({
      code: "BAD_REQUEST",
      message: "date: That store has not opened yet.",
    });
  await saveStore(db, store);
}

export function withdrawStore({ db, caller }: CallerContext): Promise<void> {
  return deleteStore(db, caller.id);
}

export async function listFriends({
  db,
  caller,
}: CallerContext): Promise<{ friends: Friend[] }> {
  return { friends: await findFriends(db, caller.id) };
}
