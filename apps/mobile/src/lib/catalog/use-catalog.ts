import { keepPreviousData, useQuery } from "@tanstack/react-query";

import type {
  CatalogPartName,
  CatalogParts,
} from "@companion/core/catalog/catalog";
import type { Items } from "@companion/core/catalog/item";
import { editionRecord } from "@companion/sync/catalog/edition";
import { useRecord } from "@/lib/records/use-record";
import { useSync } from "@/lib/runtime/use-runtime";

import { useCatalogUpdate } from "./use-catalog-update";

/** Undefined while it is read, and null while there is no catalog on the phone. */
export function useCatalogPart<Name extends CatalogPartName>(
  name: Name | null,
): CatalogParts[Name] | null | undefined {
  const { catalog } = useSync();
  const edition = useRecord(editionRecord);
  return useQuery({
    queryKey: ["catalog-part", name, edition],
    queryFn: () => (name ? catalog.part(name) : null),
    enabled: edition !== undefined,
    staleTime: Infinity,
  }).data;
}

const NO_ITEMS: Items = {};

/** Names and art for any ids; read them with `itemOf`. They fill in as the catalog does. */
export function useItems(ids: string[]): { items: Items; isLoading: boolean } {
  const { catalog } = useSync();
  const edition = useRecord(editionRecord);
  const { retry } = useCatalogUpdate();
  const { data, isPlaceholderData } = useQuery({
    queryKey: ["catalog-items", edition, ids.join()],
    async queryFn() {
      const items = await catalog.lookUp(ids);
      if (edition && ids.some((id) => !items[id])) retry();
      return items;
    },
    enabled: edition !== undefined,
    staleTime: Infinity,
    placeholderData: keepPreviousData,
  });
  return { items: data ?? NO_ITEMS, isLoading: !data || isPlaceholderData };
}
