import { queryOptions, type UseQueryOptions } from "@tanstack/react-query";

import { refreshStore } from "@companion/sync/store/refresh-store";
import type { Sync } from "@companion/sync/sync";

/** Accounts whose next refresh must ask Riot, however fresh the saved store is. */
const insisting = new Set<string>();

export function insistOnRefresh(accountId: string): void {
  insisting.add(accountId);
}

/** The state of an account's store request. Its data is when the store was fetched. */
export function storeQuery(
  sync: Sync,
  accountId: string,
): UseQueryOptions<number> {
  return queryOptions({
    queryKey: ["store", accountId] as readonly unknown[],
    async queryFn() {
      const store = await refreshStore(sync, accountId, {
        force: insisting.has(accountId),
      });
      insisting.delete(accountId);
      return store.fetchedAt;
    },
  });
}
