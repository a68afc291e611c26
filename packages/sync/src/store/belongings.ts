import { MINUTE } from "@companion/core/time";
import {
  fetchOwnedSkinLevels,
  fetchWallet,
} from "@companion/riot/store/belongings";

import type { RecordRef } from "../records/record";
import type { Sync } from "../sync";
import { ownedRecord, walletRecord } from "./records";

const FRESH_FOR = 15 * MINUTE;

async function refresh<T>(
  sync: Sync,
  ref: RecordRef<(T & { fetchedAt: number }) | null>,
  force: boolean,
  fetchValue: () => Promise<T>,
): Promise<T> {
  const saved = await sync.records.read(ref);
  if (saved && !force && Math.abs(sync.now() - saved.fetchedAt) < FRESH_FOR)
    return saved;
  return sync.jobs.run(ref.key, async () => {
    const value = await fetchValue();
    await sync.records.write(ref, { ...value, fetchedAt: sync.now() });
    return value;
  });
}

export async function refreshWallet(
  sync: Sync,
  accountId: string,
  { force = false } = {},
): Promise<void> {
  await refresh(sync, walletRecord(accountId), force, () =>
    fetchWallet(sync.sessions.game(accountId)),
  );
}

/** Resolves with the ids of the owned skin levels. */
export async function refreshOwned(
  sync: Sync,
  accountId: string,
  { force = false } = {},
): Promise<string[]> {
  const owned = await refresh(
    sync,
    ownedRecord(accountId),
    force,
    async () => ({
      levelIds: await fetchOwnedSkinLevels(sync.sessions.game(accountId)),
    }),
  );
  return owned.levelIds;
}
