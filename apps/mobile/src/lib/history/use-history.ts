import type { UseQueryResult } from "@tanstack/react-query";

import { editionRecord } from "@companion/sync/catalog/edition";
import {
  readHistoryMonth,
  readHistorySpan,
  readMostSeen,
  type HistoryMonth,
  type HistorySpan,
} from "@companion/sync/history/read-history";
import { storeHistory, storeRecord } from "@companion/sync/store/records";
import type { Sync } from "@companion/sync/sync";
import { useAccount } from "@/lib/accounts/use-account";
import { useSaved } from "@/lib/records/use-saved";

/** Read again after each new store, and when the catalog brings new names. */
function useHistory<T>(
  name: string,
  read: (sync: Sync, accountId: string) => Promise<T>,
): UseQueryResult<T> {
  const { id } = useAccount();
  return useSaved(
    ["history", id, name],
    [storeHistory.scope(id), storeRecord(id).key, editionRecord.key],
    (sync) => read(sync, id),
  );
}

export function useHistorySpan(): UseQueryResult<HistorySpan | null> {
  return useHistory("span", readHistorySpan);
}

export function useHistoryMonth(month: string): UseQueryResult<HistoryMonth> {
  return useHistory(month, (sync, id) => readHistoryMonth(sync, id, month));
}

export function useMostSeen(): UseQueryResult<
  Awaited<ReturnType<typeof readMostSeen>>
> {
  return useHistory("most-seen", readMostSeen);
}
