import { isAveraged } from "@companion/core/match/summary";
import {
  includesRanked,
  NO_FILTER,
  passes,
} from "@companion/core/matches/filter";
import type { MatchRow } from "@companion/core/matches/row";
import type { RrUpdate } from "@companion/core/rank/rr";
import {
  statsOf,
  type Stats,
  type StatsRange,
} from "@companion/core/stats/stats";
import { DAY } from "@companion/core/time";

import type { Sync } from "../sync";
import { seasonsInCatalog } from "./rank";
import { readBetween, readNewest, START_SLACK } from "./read-series";
import { matchRows, rankRecord, rrUpdates } from "./records";

interface Covered {
  rows: MatchRow[];
  updates: RrUpdate[];
}

type Keep = (row: MatchRow) => boolean;

async function coverLatest(
  sync: Sync,
  accountId: string,
  keep: Keep,
  count: number,
): Promise<Covered> {
  const isEnough = (kept: MatchRow[]): boolean => kept.length >= count;
  const found = await readNewest(sync, accountId, matchRows, keep, isEnough);
  const rows = found.slice(0, count);
  const oldest = rows[rows.length - 1];
  if (!oldest) return { rows, updates: [] };
  const near = await readBetween(
    sync,
    accountId,
    rrUpdates,
    oldest.startedAt - START_SLACK,
  );
  const updates = near.filter(
    (rr) => rr.startedAt >= oldest.startedAt || rr.matchId === oldest.id,
  );
  return { rows, updates };
}

async function coverAct(
  sync: Sync,
  accountId: string,
  keep: Keep,
): Promise<Covered> {
  const saved = (await sync.records.read(rankRecord(accountId)))?.act;
  const isRunning = saved && sync.now() < saved.endsAt;
  const act = isRunning ? saved : (await seasonsInCatalog(sync)).active;
  if (!act) return { rows: [], updates: [] };
  // An act starts at a different hour in each region, so its id decides.
  const since = act.startsAt - 2 * DAY;
  const [rows, updates] = await Promise.all([
    readBetween(sync, accountId, matchRows, since),
    readBetween(sync, accountId, rrUpdates, since),
  ]);
  return {
    rows: rows.filter((row) => keep(row) && row.summary?.actId === act.id),
    updates: updates.filter(({ actId, startedAt }) =>
      actId ? actId === act.id : startedAt >= act.startsAt,
    ),
  };
}

/** From saved summaries, with no request. A null mode is all modes. */
export async function readStats(
  sync: Sync,
  accountId: string,
  range: StatsRange,
  mode: string | null,
): Promise<Stats | null> {
  const filter = { ...NO_FILTER, mode };
  const keep: Keep = (row) =>
    row.summary !== null && isAveraged(row.summary) && passes(row, filter);
  const { rows, updates } = await (range === "act"
    ? coverAct(sync, accountId, keep)
    : coverLatest(sync, accountId, keep, range));
  return statsOf(
    rows.flatMap(({ summary }) => summary ?? []),
    includesRanked(filter) ? updates : [],
  );
}
