import { sharedDate, type SharedStore } from "@companion/core/relay/friend";
import { MAX_SHARED_OFFERS } from "@companion/core/relay/limits";

import { accountsRecord, readAccount } from "../accounts/accounts";
import { storeRecord } from "../store/records";
import { streakRecord } from "../streak/records";
import type { Sync } from "../sync";
import { callRelay, ensureIdentity } from "./identity";
import { relayRecord, type RelayState } from "./records";
import type { Relay } from "./relay";

/** Whether a change to this record can change what friends should see. */
export function affectsSharing({ records }: Sync, key: string): boolean {
  const accountId = records.peek(relayRecord)?.sharedAccountId;
  if (!accountId) return false;
  return [accountsRecord, streakRecord, storeRecord(accountId)].some(
    (record) => record.key === key,
  );
}

async function storeToShare(
  { records }: Sync,
  accountId: string | null,
): Promise<SharedStore | null> {
  const store = accountId && (await records.read(storeRecord(accountId)));
  if (!store) return null;
  return {
    date: sharedDate(store.resetsAt),
    offers: store.offers.slice(0, MAX_SHARED_OFFERS),
    streakCount: (await records.read(streakRecord)).count,
  };
}

async function catchUp(relay: Relay): Promise<void> {
  const { sync } = relay;
  const note = (changes: Partial<RelayState>): Promise<RelayState> =>
    sync.records.update(relayRecord, (state) => ({ ...state, ...changes }));

  let state = await sync.records.read(relayRecord);
  if (
    state.sharedAccountId &&
    !(await readAccount(sync, state.sharedAccountId))
  )
    state = await note({ sharedAccountId: null });
  const { sharedAccountId: accountId, sent } = state;

  if (sent && sent.accountId !== accountId) {
    await note({ sent: { ...sent, json: null } });
    await callRelay(relay, "withdrawStore", undefined);
    await note({ sent: null });
  }

  const store = await storeToShare(sync, accountId);
  const json = JSON.stringify(store);
  if (!accountId || !store) return;
  if (sent?.accountId === accountId && sent.json === json) return;
  const { id: ownerId } = await ensureIdentity(relay);
  // Noted first: the store may arrive even though the reply does not.
  await note({ sent: { accountId, json: null } });
  await callRelay(relay, "shareStore", { ownerId, ...store });
  await note({ sent: { accountId, json } });
}

/**
 * Makes the relay hold what the player shares now, and calls it only when that
 * differs. So the queue is the difference itself: it survives a kill, and what
 * is resent is always the newest store.
 */
export function publishStore(relay: Relay): Promise<void> {
  return relay.sharing.runExclusive(() => catchUp(relay));
}
