import { useEffect } from "react";

import { useQuery } from "@tanstack/react-query";

import { isFailure } from "@companion/core/failure";
import { staleAt } from "@companion/core/store/rotation";
import { MINUTE, SECOND } from "@companion/core/time";
import { editionRecord } from "@companion/sync/catalog/edition";
import { refreshOwned, refreshWallet } from "@companion/sync/store/belongings";
import { nameOffers } from "@companion/sync/store/name-offers";
import { useAccount } from "@/lib/accounts/use-account";
import { useCatalogUpdate } from "@/lib/catalog/use-catalog-update";
import { useRecord } from "@/lib/records/use-record";
import { useSync } from "@/lib/runtime/use-runtime";
import { useSettings } from "@/lib/settings/use-settings";

import { storeQuery } from "./store-query";
import { useStore, useStoreRequest } from "./use-store";

/** Riot can serve the old store for a moment after the reset. */
const ASK_AGAIN_AFTER = 15 * SECOND;

/** Refreshes the active account's store when it goes stale, and after a failure. */
export function useStoreRefresh(): void {
  const sync = useSync();
  const account = useAccount();
  const store = useStore();
  useQuery({
    ...storeQuery(sync, account.id),
    enabled: account.region !== null && account.signedOutAt === null,
    refetchInterval({ state: { error } }) {
      if (isFailure(error, "rate-limited"))
        return Math.max((error.retryAt ?? 0) - sync.now(), SECOND);
      if (error || !store) return MINUTE;
      const left = staleAt(store) - sync.now();
      return left > 0 ? left + SECOND : ASK_AGAIN_AFTER;
    },
  });
}

/** Once the offers are here: their names, the catalog, the wallet and what is owned. */
export function useStoreUpkeep(): void {
  const sync = useSync();
  const { id } = useAccount();
  const fetchedAt = useStore()?.fetchedAt;
  const edition = useRecord(editionRecord);
  const [{ language }] = useSettings();
  const { failure } = useStoreRequest();
  const hasStore = fetchedAt !== undefined;

  const { dataUpdatedAt: namedAt } = useQuery({
    queryKey: ["offer-names", id, fetchedAt, edition],
    queryFn: async () => (await nameOffers(sync, id))?.fetchedAt ?? null,
    enabled: (hasStore || !!failure) && edition !== undefined,
  });
  // The four cards' names come first, and the whole catalog only after them.
  const { retry: updateCatalog } = useCatalogUpdate();
  useEffect(() => {
    if (namedAt > 0) updateCatalog();
  }, [namedAt, language, updateCatalog]);

  useQuery({
    queryKey: ["belongings", id, fetchedAt],
    queryFn: async () =>
      (
        await Promise.allSettled([
          refreshWallet(sync, id),
          refreshOwned(sync, id),
        ])
      ).length,
    enabled: hasStore,
  });
}
