import { setWished, wishlistRecord } from "@companion/sync/wishlist/wishlist";
import { useAccount } from "@/lib/accounts/use-account";
import { showFailure } from "@/lib/messages/messages";
import { useRecord } from "@/lib/records/use-record";
import { useSync } from "@/lib/runtime/use-runtime";

/** Whether the active account wishes for a skin, and the way to change that. */
export function useWished(
  skinId: string,
): [isWished: boolean, toggle: () => void] {
  const sync = useSync();
  const { id } = useAccount();
  const wishes = useRecord(wishlistRecord(id));
  const isWished = wishes?.some((wish) => wish.skinLevelId === skinId) ?? false;
  return [
    isWished,
    () => void setWished(sync, id, skinId, !isWished).catch(showFailure),
  ];
}
