import { useQuery } from "@tanstack/react-query";
import { create } from "zustand";

import { toFailure, type Failure } from "@companion/core/failure";
import { updateCatalog } from "@companion/sync/catalog/update-catalog";
import { useSync } from "@/lib/runtime/use-runtime";

/** From 0 to 1 while the catalog downloads, else null. */
export const useCatalogProgress = create<number | null>(() => null);

/** Pass `enabled` to keep the catalog current; without it this only looks on. */
export function useCatalogUpdate(enabled = false): {
  failure: Failure | null;
  retry(): void;
} {
  const sync = useSync();
  const { error, refetch } = useQuery({
    queryKey: ["catalog-update"],
    async queryFn() {
      await updateCatalog(sync, (fraction) =>
        useCatalogProgress.setState(fraction, true),
      ).finally(() => useCatalogProgress.setState(null, true));
      return null;
    },
    enabled,
  });
  return {
    failure: error && toFailure(error),
    retry: () => void refetch({ cancelRefetch: false }),
  };
}
