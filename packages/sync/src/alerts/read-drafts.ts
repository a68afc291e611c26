import { needsSignIn } from "@companion/core/account";
import { draftAlerts } from "@companion/core/alerts/drafts";
import type { Drafts } from "@companion/core/alerts/ledger";
import { draftReminders } from "@companion/core/alerts/reminders";
import { DAY } from "@companion/core/time";

import { accountsRecord, readAccounts } from "../accounts/accounts";
import { ownedRecord, storeRecord } from "../store/records";
import type { Sync } from "../sync";
import { readWishes, wishlistRecord } from "../wishlist/wishlist";
import { alertSettingsRecord } from "./records";

const HISTORY = 14 * DAY;

/** The keys of all the records that drafts are made from. */
export function draftKeys(accountIds: string[]): string[] {
  const refs = [storeRecord, wishlistRecord, ownedRecord];
  return [
    accountsRecord.key,
    alertSettingsRecord.key,
    ...accountIds.flatMap((id) => refs.map((ref) => ref(id).key)),
  ];
}

/** From saved data alone, so it makes no difference who fetched the store. */
export async function readDrafts(
  sync: Sync,
  accountId: string,
): Promise<Drafts> {
  const { records } = sync;
  const [accounts, store, wishes, owned, settings] = await Promise.all([
    readAccounts(sync),
    records.read(storeRecord(accountId)),
    readWishes(sync, accountId),
    records.read(ownedRecord(accountId)),
    records.read(alertSettingsRecord),
  ]);
  const account = accounts.find(({ id }) => id === accountId);
  const now = sync.now();
  const knownAt = store?.fetchedAt ?? 0;
  const list = account
    ? draftAlerts({
        account,
        namesAccount: accounts.length > 1,
        store,
        wishes,
        ownedIds: owned?.levelIds ?? [],
        settings,
        now,
      })
    : [];
  return { list, knownAt, keepFrom: knownAt - HISTORY, now };
}

export async function readReminderDrafts(sync: Sync): Promise<Drafts> {
  const { records } = sync;
  const stores = await Promise.all(
    (await readAccounts(sync))
      .filter((account) => !needsSignIn(account))
      .map(({ id }) => records.read(storeRecord(id))),
  );
  const resets = stores.flatMap((store) => (store ? [store.resetsAt] : []));
  return {
    list: draftReminders(
      resets.length > 0 ? Math.max(...resets) : null,
      await records.read(alertSettingsRecord),
    ),
    knownAt: 0,
    // Forgetting one takes it off the screen, where the named one replaces it.
    keepFrom: Infinity,
    now: sync.now(),
  };
}
