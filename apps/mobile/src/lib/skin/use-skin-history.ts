import type { SkinLooks } from "@companion/core/catalog/catalog";
import {
  skinHistory,
  type SkinHistory,
} from "@companion/core/store/skin-history";
import { faceDownKeys, readFaceDown } from "@companion/sync/market/face-down";
import { marketsRecord, storeHistory } from "@companion/sync/store/records";
import { useAccount } from "@/lib/accounts/use-account";
import { useSaved } from "@/lib/records/use-saved";

/** Undefined while it is read. A face-down card of the live market is left out. */
export function useSkinHistory(
  skinId: string,
  looks: SkinLooks | null,
): SkinHistory | undefined {
  const { id } = useAccount();
  const ids = [
    skinId,
    ...[...(looks?.levels ?? []), ...(looks?.chromas ?? [])].map(
      (look) => look.id,
    ),
  ];
  const { data, isFetchedAfterMount } = useSaved(
    ["skin-history", id, skinId, ids.length],
    [storeHistory.scope(id), ...faceDownKeys(id)],
    async (sync) => {
      const markets = await sync.records.read(marketsRecord(id));
      const isHidden = (await readFaceDown(sync, id)).some((offerId) =>
        ids.includes(offerId),
      );
      return skinHistory(
        (levelId) => ids.includes(levelId),
        await storeHistory.readAll(sync.records, id),
        isHidden ? markets.slice(1) : markets,
      );
    },
  );
  return isFetchedAfterMount ? data : undefined;
}
