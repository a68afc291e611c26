import { createContext, use } from "react";

import type { Account } from "@companion/core/account";
import { accountsRecord } from "@companion/sync/accounts/accounts";
import { useRecord } from "@/lib/records/use-record";

export const AccountContext = createContext<Account | null>(null);

/** The active account, on any screen behind the sign-in. */
export function useAccount(): Account {
  const account = use(AccountContext);
  if (!account) throw new Error("This screen needs a signed-in account.");
  return account;
}

export function useAccounts(): { list: Account[]; active: Account | null } {
  const { list = [], activeId } = useRecord(accountsRecord) ?? {};
  return {
    list,
    active: list.find(({ id }) => id === activeId) ?? list[0] ?? null,
  };
}
