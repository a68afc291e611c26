import { useEffect, useReducer } from "react";

import { useQueryClient } from "@tanstack/react-query";

import { MINUTE, SECOND } from "@companion/core/time";
import { refreshRank } from "@companion/sync/matches/rank";
import { useAccount } from "@/lib/accounts/use-account";
import { useSync } from "@/lib/runtime/use-runtime";
import { useOnOpen } from "@/lib/time/use-on-open";

import { archiveQuery, canAskRiot } from "./archive-query";

/** The store, its names and its pictures have the network to themselves until then. */
const HEAD_START = 5 * SECOND;
const FRESH_FOR = 15 * MINUTE;

/** Riot forgets matches, so each open catches up, whichever tab is shown. */
export function useMatchUpkeep(): void {
  const sync = useSync();
  const queries = useQueryClient();
  const account = useAccount();
  const [opens, countOpen] = useReducer((count: number) => count + 1, 0);
  useOnOpen(countOpen);

  const { id } = account;
  const isWanted = opens > 0 && canAskRiot(account);
  useEffect(() => {
    if (!isWanted) return;
    // Failures are shown by the Matches tab, which asks again when it is opened.
    return sync.ports.clock.startTimer(HEAD_START, () => {
      refreshRank(sync, id).catch(() => {});
      void queries.prefetchQuery(archiveQuery(sync, id, FRESH_FOR));
    });
  }, [sync, queries, id, isWanted, opens]);
}
