import {
  fetchOwnedSkinLevels,
  fetchWallet,
} from "@companion/riot/store/belongings";

import { refreshRecord } from "../records/refresh-record";
import type { Sync } from "../sync";
import { ownedRecord, walletRecord } from "./records";

export async function refreshWallet(
  sync: Sync,
  accountId: string,
  { force = false } = {},
): Promise<void> {
  await refreshRecord(sync, walletRecord(accountId), force, () =>
    fetchWallet(sync.sessions.game(accountId)),
  );
}

/** Resolves with the ids of the owned skin levels. */
export async function refreshOwned(
  sync: Sync,
  accountId: string,
  { force = false } = {},
): Promise<string[]> {
  const owned = await refreshRecord(
    sync,
    ownedRecord(accountId),
    force,
    async () => ({
      levelIds: await fetchOwnedSkinLevels(sync.sessions.game(accountId)),
    }),
  );
  return owned.levelIds;
}
