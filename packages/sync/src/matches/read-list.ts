import {
  choicesFor,
  includesRanked,
  passes,
  type FilterChoice,
  type MatchFilter,
} from "@companion/core/matches/filter";
import { listByDay, type ListEntry } from "@companion/core/matches/list";
import type { MatchRow } from "@companion/core/matches/row";
import { isDodge } from "@companion/core/rank/rr";

import type { Sync } from "../sync";
import { readBetween, readNewest, START_SLACK } from "./read-series";
import { matchRows, rrUpdates } from "./records";

export interface MatchList {
  entries: ListEntry[];
  hasMore: boolean;
}

/** The newest `limit` matches that pass the filter. It reads no match's details. */
export async function readMatchList(
  sync: Sync,
  accountId: string,
  filter: MatchFilter,
  limit: number,
): Promise<MatchList> {
  // The last day is read whole, since its heading sums it up.
  const lastDayStart = (rows: MatchRow[]): number =>
    new Date(rows[limit - 1]?.startedAt ?? 0).setHours(0, 0, 0, 0);
  const found = await readNewest(
    sync,
    accountId,
    matchRows,
    (row) => passes(row, filter),
    (rows) =>
      (rows[rows.length - 1]?.startedAt ?? Infinity) < lastDayStart(rows),
  );
  const hasMore = found.length > limit;
  const since = hasMore ? lastDayStart(found) : 0;
  const rows = found.filter(({ startedAt }) => startedAt >= since);
  const updates = await readBetween(
    sync,
    accountId,
    rrUpdates,
    since - START_SLACK,
  );
  const shown = updates.filter(
    (rr) => !isDodge(rr) || (includesRanked(filter) && rr.startedAt >= since),
  );
  return { entries: listByDay(rows, shown, limit), hasMore };
}

export async function readFilterChoices(
  sync: Sync,
  accountId: string,
  filter: MatchFilter,
  field: keyof MatchFilter,
): Promise<FilterChoice[]> {
  return choicesFor(
    await matchRows.readAll(sync.records, accountId),
    filter,
    field,
  );
}
