import { setWished, wishlistRecord } from "@companion/sync/wishlist/wishlist";
import { useAccount } from "@/lib/accounts/use-account";
import { offerNotifications } from "@/lib/alerts/offer-notifications";
import { showFailure } from "@/lib/messages/messages";
import { useRecord } from "@/lib/records/use-record";
import { useRuntime } from "@/lib/runtime/use-runtime";

/** Whether the active account wishes for a skin, and the way to change that. */
export function useWished(
  skinId: string,
): [isWished: boolean, toggle: () => void] {
  const runtime = useRuntime();
  const { id } = useAccount();
  const wishes = useRecord(wishlistRecord(id));
  const isWished = wishes?.some((wish) => wish.skinLevelId === skinId) ?? false;
  const toggle = async (): Promise<void> => {
    await setWished(runtime.sync, id, skinId, !isWished);
    // The wish is saved, and the Wishlist offers notifications too.
    if (!isWished) await offerNotifications(runtime).catch(() => {});
  };
  return [isWished, () => void toggle().catch(showFailure)];
}
