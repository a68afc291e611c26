import { queryOptions, type UseQueryOptions } from "@tanstack/react-query";

import type { Account } from "@companion/core/account";
import { syncMatches } from "@companion/sync/matches/sync-matches";
import type { Sync } from "@companion/sync/sync";

export function canAskRiot({ region, signedOutAt }: Account): boolean {
  return region !== null && signedOutAt === null;
}

export function progressKey(accountId: string): string[] {
  return ["match-sync-progress", accountId];
}

/** The state of an account's match sync. It hurries while a screen observes it. */
export function archiveQuery(
  sync: Sync,
  accountId: string,
  freshFor?: number,
): UseQueryOptions<null> {
  return queryOptions({
    queryKey: ["match-sync", accountId] as readonly unknown[],
    async queryFn({ client, queryKey }) {
      await syncMatches(sync, accountId, {
        freshFor,
        isWatched: () =>
          client.getQueryCache().find({ queryKey })?.isActive() ?? false,
        onProgress: (progress) =>
          client.setQueryData(progressKey(accountId), progress),
      });
      return null;
    },
  });
}
