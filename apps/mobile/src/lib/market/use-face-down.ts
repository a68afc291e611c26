import { faceDownKeys, readFaceDown } from "@companion/sync/market/face-down";
import { useAccount } from "@/lib/accounts/use-account";
import { useSaved } from "@/lib/records/use-saved";
import { useSettings } from "@/lib/settings/use-settings";

const NONE: string[] = [];

/** The live market's offer ids that must not be named. Undefined until known. */
export function useFaceDown(): string[] | undefined {
  const { id } = useAccount();
  const [{ hideMarketCards }] = useSettings();
  const { data, isFetchedAfterMount } = useSaved(
    ["face-down", id, hideMarketCards],
    faceDownKeys(id),
    (sync) => readFaceDown(sync, id),
  );
  if (!hideMarketCards) return NONE;
  // An answer left from an earlier visit could be for an earlier market.
  return isFetchedAfterMount ? data : undefined;
}
