import { useEffect, useState } from "react";

import type { UseQueryResult } from "@tanstack/react-query";

import {
  NO_FILTER,
  type FilterChoice,
  type MatchFilter,
} from "@companion/core/matches/filter";
import { PAGE_SIZE } from "@companion/core/matches/row";
import {
  readFilterChoices,
  readMatchList,
  type MatchList,
} from "@companion/sync/matches/read-list";
import { matchRows, rrUpdates } from "@companion/sync/matches/records";
import { useAccount } from "@/lib/accounts/use-account";
import { useSaved } from "@/lib/records/use-saved";

/** The saved matches, a page at a time, under a filter. */
export function useMatchList(): {
  list: UseQueryResult<MatchList>;
  filter: MatchFilter;
  setFilter(filter: MatchFilter): void;
  showMore(): void;
} {
  const { id } = useAccount();
  const [{ filter, limit }, setView] = useState({
    filter: NO_FILTER,
    limit: PAGE_SIZE,
  });
  // The limit is no part of the key, so the rows stay while the next page is read.
  const list = useSaved(
    ["match-list", id, filter],
    [matchRows.scope(id), rrUpdates.scope(id)],
    (sync) => readMatchList(sync, id, filter, limit),
  );
  const { refetch, data } = list;
  useEffect(() => {
    if (limit > PAGE_SIZE) void refetch();
  }, [limit, refetch]);

  return {
    list,
    filter,
    setFilter: (next) => setView({ filter: next, limit: PAGE_SIZE }),
    showMore() {
      const shown =
        data?.entries.filter(({ kind }) => kind === "match").length ?? 0;
      if (data?.hasMore) setView({ filter, limit: shown + PAGE_SIZE });
    },
  };
}

/** It reads the whole list, so mount it only while the choices are shown. */
export function useFilterChoices(
  filter: MatchFilter,
  field: keyof MatchFilter,
): UseQueryResult<FilterChoice[]> {
  const { id } = useAccount();
  return useSaved(
    ["match-choices", id, filter, field],
    [matchRows.scope(id)],
    (sync) => readFilterChoices(sync, id, filter, field),
  );
}
