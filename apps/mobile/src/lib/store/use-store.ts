import { useMemo } from "react";

import { useQuery } from "@tanstack/react-query";

import { needsSignIn } from "@companion/core/account";
import { Failure, toFailure } from "@companion/core/failure";
import type { Wallet } from "@companion/core/store/wallet";
import { refreshOwned, refreshWallet } from "@companion/sync/store/belongings";
import {
  ownedRecord,
  storeRecord,
  walletRecord,
  type CurrentStore,
} from "@companion/sync/store/records";
import { useAccount } from "@/lib/accounts/use-account";
import { useRecord } from "@/lib/records/use-record";
import { useSync } from "@/lib/runtime/use-runtime";

import { insistOnRefresh, storeQuery } from "./store-query";

/** The active account's saved store: undefined while read, null before its first fetch. */
export function useStore(): CurrentStore | null | undefined {
  return useRecord(storeRecord(useAccount().id));
}

export function useWallet(): Wallet | null {
  return useRecord(walletRecord(useAccount().id)) ?? null;
}

export function useOwnedSkins(): Set<string> {
  const owned = useRecord(ownedRecord(useAccount().id));
  return useMemo(() => new Set(owned?.levelIds), [owned]);
}

const SIGNED_OUT = new Failure("signed-out");

/** Why the store could not be refreshed, and the way to ask Riot again now. */
export function useStoreRequest(): {
  failure: Failure | null;
  refresh(): Promise<unknown>;
} {
  const sync = useSync();
  const account = useAccount();
  const { error, refetch } = useQuery({
    ...storeQuery(sync, account.id),
    enabled: false,
  });
  return {
    failure: needsSignIn(account) ? SIGNED_OUT : error && toFailure(error),
    async refresh() {
      insistOnRefresh(account.id);
      const { isSuccess } = await refetch();
      if (!isSuccess) return;
      for (const job of [refreshWallet, refreshOwned])
        job(sync, account.id, { force: true }).catch(() => {});
    },
  };
}
