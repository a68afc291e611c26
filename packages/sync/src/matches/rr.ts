import type { RrUpdate } from "@companion/core/rank/rr";

import type { Sync } from "../sync";
import { readBetween, readNewest, START_SLACK } from "./read-series";
import { rrUpdates } from "./records";

/** The RR that the account won or lost in a match. Null outside ranked play. */
export async function readRrChange(
  sync: Sync,
  accountId: string,
  matchId: string,
  startedAt: number,
): Promise<number | null> {
  const near = await readBetween(
    sync,
    accountId,
    rrUpdates,
    startedAt - START_SLACK,
    startedAt + START_SLACK,
  );
  return near.find((update) => update.matchId === matchId)?.earned ?? null;
}

/** Newest first. */
export async function readLatestRr(
  sync: Sync,
  accountId: string,
  count: number,
): Promise<RrUpdate[]> {
  const updates = await readNewest(
    sync,
    accountId,
    rrUpdates,
    () => true,
    (kept) => kept.length >= count,
  );
  return updates.slice(0, count);
}
