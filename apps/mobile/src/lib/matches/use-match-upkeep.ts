import { useEffect, useReducer } from "react";

import { useQueryClient } from "@tanstack/react-query";

import { DAY, MINUTE, SECOND } from "@companion/core/time";
import { readAccounts } from "@companion/sync/accounts/accounts";
import { refreshRank } from "@companion/sync/matches/rank";
import { useAccount } from "@/lib/accounts/use-account";
import { useSync } from "@/lib/runtime/use-runtime";
import { useOnOpen } from "@/lib/time/use-on-open";

import { archiveQuery, canAskRiot } from "./archive-query";

/** The store, its names and its pictures have the network to themselves until then. */
const HEAD_START = 5 * SECOND;
const FRESH_FOR = 15 * MINUTE;
const OTHERS_FRESH_FOR = DAY;

/**
 * Riot forgets matches, so each open catches up, whichever tab is shown: the
 * active account first, then the others in turn.
 */
export function useMatchUpkeep(): void {
  const sync = useSync();
  const queries = useQueryClient();
  const account = useAccount();
  const [opens, countOpen] = useReducer((count: number) => count + 1, 0);
  useOnOpen(countOpen);

  const { id } = account;
  const canAsk = canAskRiot(account);
  useEffect(() => {
    if (opens === 0) return;
    let isStopped = false;
    const catchUp = async (): Promise<void> => {
      if (canAsk) {
        refreshRank(sync, id).catch(() => {});
        await queries.prefetchQuery(archiveQuery(sync, id, FRESH_FOR));
      }
      for (const other of await readAccounts(sync)) {
        if (isStopped || other.id === id || !canAskRiot(other)) continue;
        await queries.prefetchQuery(
          archiveQuery(sync, other.id, OTHERS_FRESH_FOR),
        );
      }
    };
    // Failures are shown by the Matches tab, which asks again when it is opened.
    const stopTimer = sync.ports.clock.startTimer(
      HEAD_START,
      () => void catchUp().catch(() => {}),
    );
    return () => {
      isStopped = true;
      stopTimer();
    };
  }, [sync, queries, id, canAsk, opens]);
}
