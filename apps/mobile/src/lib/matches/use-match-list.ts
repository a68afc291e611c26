import { useCallback, useRef, useState } from "react";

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
  const [filter, setFilter] = useState(NO_FILTER);
  // No part of the key or the state, so asking for a page renders nothing until it is read.
  const limit = useRef(PAGE_SIZE);
  const list = useSaved(
    ["match-list", id, filter],
    [matchRows.scope(id), rrUpdates.scope(id)],
    (sync) => readMatchList(sync, id, filter, limit.current),
  );

  return {
    list,
    filter,
    setFilter: useCallback((next) => {
      limit.current = PAGE_SIZE;
      setFilter(next);
    }, []),
    showMore() {
      if (!list.data?.hasMore) return;
      const shown = list.data.entries.filter(({ kind }) => kind === "match");
      limit.current = shown.length + PAGE_SIZE;
      void list.refetch();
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
