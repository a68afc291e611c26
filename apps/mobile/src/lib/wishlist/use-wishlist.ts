import type { UseQueryResult } from "@tanstack/react-query";

import type { WishEntry } from "@companion/core/wishlist/entries";
import {
  readWishlist,
  wishlistKeys,
} from "@companion/sync/wishlist/read-wishlist";
import { restoreWish, setWished } from "@companion/sync/wishlist/wishlist";
import { useAccount } from "@/lib/accounts/use-account";
import { showFailure, showMessage } from "@/lib/messages/messages";
import { useSaved } from "@/lib/records/use-saved";
import { useSync } from "@/lib/runtime/use-runtime";

export function useWishlist(): UseQueryResult<WishEntry[]> {
  const { id } = useAccount();
  return useSaved(["wishlist", id], wishlistKeys(id), (sync) =>
    readWishlist(sync, id),
  );
}

/** Removes a wish and offers to undo that. Resolves with whether it was removed. */
export function useRemoveWish(): (entry: WishEntry) => Promise<boolean> {
  const sync = useSync();
  const { id } = useAccount();
  return async ({ wish, skin }) => {
    try {
      await setWished(sync, id, wish.skinLevelId, false);
    } catch (error) {
      showFailure(error);
      return false;
    }
    showMessage({
      text: `Removed ${skin.name}`,
      action: {
        label: "Undo",
        onPress: () => void restoreWish(sync, id, wish).catch(showFailure),
      },
    });
    return true;
  };
}
