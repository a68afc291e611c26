import { newDrafts } from "@companion/core/alerts/ledger";
import { RECHECK_AFTER } from "@companion/core/store/rotation";
import { SECOND } from "@companion/core/time";

import { readAccounts } from "../accounts/accounts";
import { refreshOwned } from "../store/belongings";
import { nameOffers } from "../store/name-offers";
import type { Sync } from "../sync";
import type { Notifier } from "./notifier";
import { Outbox } from "./outbox";
import { readDrafts, readReminderDrafts } from "./read-drafts";
import { alertsRecord, remindersRecord } from "./records";
import { waitAtMost } from "./time-limit";

/** Names and ownership improve an alert. It does not wait long for them. */
const LONGEST_WAIT = 4 * SECOND;

async function prepare(
  sync: Sync,
  accountId: string,
  isStoreNew: boolean,
): Promise<void> {
  const drafts = await readDrafts(sync, accountId);
  const alerts = await sync.records.read(alertsRecord(accountId));
  const news = newDrafts(alerts, drafts);
  // The skin may have been bought since its alert, which calls off the last call.
  const isLastCallNear = drafts.list.some(
    ({ kind, at }) =>
      kind === "lastCall" && at > drafts.now && at < drafts.now + RECHECK_AFTER,
  );
  const needsOwned =
    news.some(({ kind }) => kind === "wish") || (isStoreNew && isLastCallNear);
  const needsNames = news.some(
    ({ kind }) => kind === "wish" || kind === "daily",
  );
  if (!needsOwned && !needsNames) return;
  await waitAtMost(
    sync.ports.clock,
    LONGEST_WAIT,
    Promise.allSettled([
      needsOwned && refreshOwned(sync, accountId),
      needsNames && nameOffers(sync, accountId),
    ]),
  );
}

/** Raises and withdraws an account's alerts to match its saved store. */
export async function raiseAlerts(
  sync: Sync,
  outbox: Outbox,
  accountId: string,
  { isStoreNew = false } = {},
): Promise<void> {
  await prepare(sync, accountId, isStoreNew);
  await outbox.settle(alertsRecord(accountId), () =>
    readDrafts(sync, accountId),
  );
}

export function raiseReminders(sync: Sync, outbox: Outbox): Promise<void> {
  return outbox.settle(remindersRecord, () => readReminderDrafts(sync));
}

/**
 * Follows a change to the accounts, a wishlist, a saved store or the settings,
 * and fetches no store. What fails here is made good by the next check.
 */
export async function updateAlerts(
  sync: Sync,
  notifier: Notifier = sync.ports.notifier,
): Promise<void> {
  const outbox = new Outbox(sync, notifier);
  const accounts = await readAccounts(sync);
  await Promise.allSettled([
    outbox.sweep(),
    raiseReminders(sync, outbox),
    ...accounts.map(({ id }) => raiseAlerts(sync, outbox, id)),
  ]);
}
