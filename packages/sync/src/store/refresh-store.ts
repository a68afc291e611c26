import { keepMarket } from "@companion/core/market/market";
import { keepUnread } from "@companion/core/store/merge";
import { isFresh, rotationNumber } from "@companion/core/store/rotation";
import { countSightings } from "@companion/core/store/sightings";
import type { Snapshot, Storefront } from "@companion/core/store/storefront";
import { fetchStorefront } from "@companion/riot/store/storefront";

import type { Sync } from "../sync";
import { describeOffers } from "./name-offers";
import {
  marketsRecord,
  storeHistory,
  storeRecord,
  type CurrentStore,
} from "./records";

/** Saves storefronts, oldest first, to the account's store and market history. */
export async function archiveStorefronts(
  { records }: Sync,
  accountId: string,
  storefronts: Storefront[],
): Promise<void> {
  const snapshots = storefronts.map(({ offers, resetsAt, fetchedAt }) => ({
    offers,
    resetsAt,
    fetchedAt,
  }));
  // A wrong countdown could file today's store under a rotation that is over.
  await storeHistory.put(records, accountId, snapshots, (saved, fetched) =>
    fetched.fetchedAt < saved.resetsAt ? fetched : saved,
  );
  await records.update(marketsRecord(accountId), (saved) =>
    storefronts.reduce(
      (markets, { nightMarket, fetchedAt }) =>
        nightMarket
          ? keepMarket(markets, { ...nightMarket, firstSeenAt: fetchedAt })
          : markets,
      saved,
    ),
  );
}

export function sightingsBefore(
  store: Snapshot,
  history: Snapshot[],
): CurrentStore["seenBefore"] {
  const rotation = rotationNumber(store.resetsAt);
  const sightings = countSightings(
    history.filter(({ resetsAt }) => rotationNumber(resetsAt) < rotation),
  );
  return Object.fromEntries(
    store.offers.flatMap(({ skinLevelId }) => {
      const sighting = sightings.get(skinLevelId);
      return sighting ? [[skinLevelId, sighting]] : [];
    }),
  );
}

async function fetchAndSave(
  sync: Sync,
  accountId: string,
): Promise<CurrentStore> {
  const { records } = sync;
  // What the new cards need from the phone is read while Riot answers.
  const [fetched, saved, history] = await Promise.all([
    fetchStorefront(sync.sessions.game(accountId)),
    records.read(storeRecord(accountId)),
    storeHistory.readAll(records, accountId),
    sync.catalog.part("skins"),
  ]);
  const storefront = keepUnread(fetched, saved ?? undefined);
  const store = {
    ...storefront,
    ...(await describeOffers(sync, storefront, saved)),
    seenBefore: sightingsBefore(storefront, history),
  };
  // History first: once the store is saved as fresh, nothing would fetch it again.
  await archiveStorefronts(sync, accountId, [storefront]);
  await records.write(storeRecord(accountId), store);
  return store;
}

/** The account's store: the saved one while it is fresh, else a new one. */
export async function refreshStore(
  sync: Sync,
  accountId: string,
  { force = false } = {},
): Promise<CurrentStore> {
  const saved = await sync.records.read(storeRecord(accountId));
  if (saved && !force && isFresh(saved, sync.now())) return saved;
  return sync.jobs.run(`store/${accountId}`, () =>
    fetchAndSave(sync, accountId),
  );
}
