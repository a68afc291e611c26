import type { Items } from "@companion/core/catalog/item";
import type { Storefront } from "@companion/core/store/storefront";
import { fetchSkinLevel } from "@companion/riot/catalog/source";

import { editionRecord } from "../catalog/edition";
import { catalogLanguage } from "../catalog/update-catalog";
import { catalogSource } from "../catalog/version";
import type { Sync } from "../sync";
import { storeRecord, type CurrentStore } from "./records";

type Names = Pick<CurrentStore, "items" | "edition">;

function skinIdsIn({ offers, nightMarket }: Storefront): string[] {
  return [...offers, ...(nightMarket?.items ?? [])].map(
    (offer) => offer.skinLevelId,
  );
}

function idsIn(storefront: Storefront): string[] {
  return [
    ...skinIdsIn(storefront),
    ...storefront.bundles.flatMap(({ id, items }) => [
      id,
      ...items.map((item) => item.itemId),
    ]),
    ...storefront.accessories.map((offer) => offer.itemId),
  ];
}

/** Names a storefront's ids from the phone's catalog, with no request. */
export async function describeOffers(
  sync: Sync,
  storefront: Storefront,
  earlier: Names | null,
): Promise<Names> {
  const edition = await sync.records.read(editionRecord);
  const ids = idsIn(storefront);
  const isNamed = (id: string): boolean =>
    earlier?.edition === edition && id in earlier.items;
  const found = await sync.catalog.lookUp(ids.filter((id) => !isNamed(id)));
  const items: Items = {};
  for (const id of ids) {
    const item = found[id] ?? earlier?.items[id];
    if (!item) continue;
    const { kind, name, image, tier } = item;
    items[id] = { id: item.id, kind, name, image, tier };
  }
  return { items, edition };
}

/**
 * Brings the saved store's names up to the phone's catalog, and asks one by
 * one for skins that it lacks. What stays unknown keeps its placeholder.
 */
export async function nameOffers(
  sync: Sync,
  accountId: string,
): Promise<CurrentStore | null> {
  const ref = storeRecord(accountId);
  const store = await sync.records.read(ref);
  if (!store) return null;
  const edition = await sync.records.read(editionRecord);
  const names =
    edition === store.edition
      ? store
      : await describeOffers(sync, store, store);

  for (const id of idsIn(store))
    if (!names.items[id]) sync.catalog.noteUnknown(id);

  const language = await catalogLanguage(sync);
  const fetched = await Promise.all(
    skinIdsIn(store)
      .filter((id) => !names.items[id])
      .map((id) =>
        fetchSkinLevel(catalogSource(sync), id, language).catch(() => null),
      ),
  );
  const singles = fetched.flatMap((item) =>
    item ? [[item.id, item] as const] : [],
  );
  if (names === store && singles.length === 0) return store;

  return sync.records.update(ref, (current) => {
    if (!current) return current;
    // A refresh or a newer catalog may have named the store in the meantime.
    const isSame =
      current.fetchedAt === store.fetchedAt &&
      current.edition === store.edition;
    return {
      ...current,
      edition: isSame ? names.edition : current.edition,
      items: {
        ...Object.fromEntries(singles),
        ...current.items,
        ...(isSame && names.items),
      },
    };
  });
}
