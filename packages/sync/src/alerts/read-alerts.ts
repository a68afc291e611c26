import type { Alert } from "@companion/core/alerts/alert";
import type { AccountCheck } from "@companion/core/alerts/health";

import { readAccounts } from "../accounts/accounts";
import type { Sync } from "../sync";
import { alertsRecord, checkRecord } from "./records";

/** Every account's alerts, those still to come included. */
export async function readAlerts(sync: Sync): Promise<Alert[]> {
  const accounts = await readAccounts(sync);
  const ledgers = await Promise.all(
    accounts.map(({ id }) => sync.records.read(alertsRecord(id))),
  );
  return ledgers.flat();
}

export async function readChecks(sync: Sync): Promise<AccountCheck[]> {
  return Promise.all(
    (await readAccounts(sync)).map(async (account) => ({
      account,
      ...(await sync.records.read(checkRecord(account.id))),
    })),
  );
}

export async function markSeen(sync: Sync, ids: string[]): Promise<void> {
  const isNewlySeen = ({ id, isSeen }: Alert): boolean =>
    !isSeen && ids.includes(id);
  for (const { id } of await readAccounts(sync)) {
    await sync.records.update(alertsRecord(id), (alerts) =>
      alerts.some(isNewlySeen)
        ? alerts.map((alert) =>
            isNewlySeen(alert) ? { ...alert, isSeen: true } : alert,
          )
        : alerts,
    );
  }
}
