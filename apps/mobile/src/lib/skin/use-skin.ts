import type { SkinLooks } from "@companion/core/catalog/catalog";
import { placeholderItem, type Item } from "@companion/core/catalog/item";
import { useCatalogPart, useItems } from "@/lib/catalog/use-catalog";
import { useStore } from "@/lib/store/use-store";

interface SkinFacts {
  skin: Item;
  /** Null until the catalog has the skin. */
  looks: SkinLooks | null;
  isReward: boolean;
  isLoading: boolean;
}

/** Takes any id of the skin. One on offer is known at once, from the saved store. */
export function useSkin(anyId: string): SkinFacts {
  const offered = useStore()?.items[anyId];
  const { items, isLoading } = useItems([anyId]);
  const skin = items[anyId] ?? offered ?? placeholderItem(anyId);
  const listed = useCatalogPart("skins")?.[skin.id];
  const looks = useCatalogPart(listed ? `looks-${listed.weaponId}` : null);
  return {
    skin,
    looks: looks?.[skin.id] ?? null,
    isReward: listed?.isReward ?? false,
    isLoading: isLoading && !offered,
  };
}
