import * as v from "valibot";

import { AccountSchema, type Account } from "@companion/core/account";

import { accountScope, appRecord } from "../records/record";
import type { Sync } from "../sync";

export const accountsRecord = appRecord("accounts", {
  version: 1,
  schema: v.object({
    list: v.array(AccountSchema),
    activeId: v.nullable(v.string()),
    /** Removed from the list, with data or secrets still to delete. */
    removing: v.array(v.string()),
  }),
  empty: { list: [], activeId: null, removing: [] },
});

export async function readAccounts(sync: Sync): Promise<Account[]> {
  return (await sync.records.read(accountsRecord)).list;
}

export async function readAccount(
  sync: Sync,
  accountId: string,
): Promise<Account | undefined> {
  return (await readAccounts(sync)).find(({ id }) => id === accountId);
}

/** Adds an account, or replaces its entry. The first one becomes active. */
export async function putAccount(sync: Sync, account: Account): Promise<void> {
  sync.records.reopenScope(accountScope(account.id));
  await sync.records.update(accountsRecord, ({ list, activeId, removing }) => ({
    list: list.some(({ id }) => id === account.id)
      ? list.map((other) => (other.id === account.id ? account : other))
      : [...list, account],
    activeId: activeId ?? account.id,
    removing: removing.filter((id) => id !== account.id),
  }));
}

export async function changeAccount(
  sync: Sync,
  accountId: string,
  changes: Partial<Omit<Account, "id">>,
): Promise<void> {
  await sync.records.update(accountsRecord, (accounts) => ({
    ...accounts,
    list: accounts.list.map((account) =>
      account.id === accountId ? { ...account, ...changes } : account,
    ),
  }));
}

export async function switchAccount(
  sync: Sync,
  accountId: string,
): Promise<void> {
  await sync.records.update(accountsRecord, (accounts) =>
    accounts.activeId !== accountId &&
    accounts.list.some(({ id }) => id === accountId)
      ? { ...accounts, activeId: accountId }
      : accounts,
  );
}
