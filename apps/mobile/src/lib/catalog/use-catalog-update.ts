import { useCallback } from "react";

import { useQuery } from "@tanstack/react-query";
import { create } from "zustand";

import { toFailure, type Failure } from "@companion/core/failure";
import { updateCatalog } from "@companion/sync/catalog/update-catalog";
import { useSync } from "@/lib/runtime/use-runtime";

/** From 0 to 1 while the catalog downloads, else null. */
export const useCatalogProgress = create<number | null>(() => null);

/** `retry` downloads the catalog if that is due, and costs nothing otherwise. */
export function useCatalogUpdate(): {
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
    enabled: false,
  });
  return {
    failure: error && toFailure(error),
    retry: useCallback(() => void refetch({ cancelRefetch: false }), [refetch]),
  };
}
