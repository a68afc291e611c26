import { useDeferredValue, useMemo } from "react";

import type { Skin } from "@companion/core/catalog/catalog";
import { SkinIndex, type SkinFilter } from "@companion/core/search/skin-index";
import { useCatalogPart } from "@/lib/catalog/use-catalog";
import { useOwnedSkins } from "@/lib/store/use-store";

export interface SkinSearch {
  results: Skin[];
  /** The query that the results are for, which may trail the typing. */
  query: string;
  ownedIds: Set<string>;
  tiers: SkinIndex["tiers"];
  /** By name. */
  weapons: { id: string; name: string }[];
}

/** Undefined while the catalog is read, and null while the phone has none. */
export function useSkinSearch(
  typed: string,
  filter: SkinFilter,
): SkinSearch | null | undefined {
  const skins = useCatalogPart("skins");
  const game = useCatalogPart("game");
  const ownedIds = useOwnedSkins();
  const query = useDeferredValue(typed);

  const index = useMemo(
    () => skins && new SkinIndex(Object.values(skins)),
    [skins],
  );
  const weapons = useMemo(
    () =>
      Object.entries(game?.weapons ?? {})
        .filter(([id]) => index && index.weaponIds.has(id))
        .map(([id, { name }]) => ({ id, name }))
        .sort((a, b) => a.name.localeCompare(b.name)),
    [game, index],
  );
  return useMemo(
    () =>
      index && {
        results: index.search(query, filter, ownedIds),
        query,
        ownedIds,
        tiers: index.tiers,
        weapons,
      },
    [index, query, filter, ownedIds, weapons],
  );
}
