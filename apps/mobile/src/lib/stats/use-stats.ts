import type { UseQueryResult } from "@tanstack/react-query";

import type { Stats, StatsRange } from "@companion/core/stats/stats";
import { editionRecord } from "@companion/sync/catalog/edition";
import { readStats } from "@companion/sync/matches/read-stats";
import {
  matchRows,
  rankRecord,
  rrUpdates,
} from "@companion/sync/matches/records";
import { useAccount } from "@/lib/accounts/use-account";
import { useSaved } from "@/lib/records/use-saved";

/** Its data is null when no saved match is in range. A null mode is all modes. */
export function useStats(
  range: StatsRange,
  mode: string | null,
): UseQueryResult<Stats | null> {
  const { id } = useAccount();
  return useSaved(
    ["stats", id, range, mode],
    [
      matchRows.scope(id),
      rrUpdates.scope(id),
      rankRecord(id).key,
      editionRecord.key,
    ],
    (sync) => readStats(sync, id, range, mode),
  );
}
