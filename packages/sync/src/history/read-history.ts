import type { Items } from "@companion/core/catalog/item";
import {
  addMonths,
  monthOf,
  storesByDay,
} from "@companion/core/history/calendar";
import { mostSeen, type SeenSkin } from "@companion/core/history/most-seen";
import { nextReset, rotationDay } from "@companion/core/store/rotation";
import type { Snapshot } from "@companion/core/store/storefront";

import { storeHistory, storeRecord } from "../store/records";
import type { Sync } from "../sync";

export interface HistorySpan {
  firstDay: string;
  lastDay: string;
  /** The day on which the running rotation began. */
  today: string;
  lastMonth: string;
}

export interface HistoryMonth {
  days: Record<string, Snapshot[]>;
  items: Items;
}

/** The first of these chunks that holds anything. A kill can leave one empty. */
async function firstFilled(
  { records }: Sync,
  accountId: string,
  names: string[],
): Promise<Snapshot[]> {
  for (const name of names) {
    const chunk = await records.read(storeHistory.chunk(accountId, name));
    if (chunk.length > 0) return chunk;
  }
  return [];
}

/** Today's store knows skins that the phone's catalog does not list yet. */
async function namesFor(
  sync: Sync,
  accountId: string,
  snapshots: Snapshot[],
): Promise<Items> {
  const ids = snapshots.flatMap(({ offers }) =>
    offers.map(({ skinLevelId }) => skinLevelId),
  );
  const store = await sync.records.read(storeRecord(accountId));
  return { ...store?.items, ...(await sync.catalog.lookUp(new Set(ids))) };
}

/** Where the calendar begins and ends. Null while no store is saved. */
export async function readHistorySpan(
  sync: Sync,
  accountId: string,
): Promise<HistorySpan | null> {
  const names = await storeHistory.chunkNames(sync.records, accountId);
  const [newest] = await firstFilled(sync, accountId, names);
  const earliest = await firstFilled(sync, accountId, [...names].reverse());
  const oldest = earliest[earliest.length - 1];
  if (!newest || !oldest) return null;
  const running = nextReset(newest.resetsAt, sync.now());
  return {
    firstDay: rotationDay(oldest.resetsAt),
    lastDay: rotationDay(newest.resetsAt),
    today: rotationDay(running),
    lastMonth: monthOf(rotationDay(Math.max(running, newest.resetsAt))),
  };
}

export async function readHistoryMonth(
  sync: Sync,
  accountId: string,
  month: string,
): Promise<HistoryMonth> {
  // Chunks go by the reset's month in UTC, which is the local month or the next.
  const chunks = await Promise.all(
    [addMonths(month, 1), month].map((name) =>
      sync.records.read(storeHistory.chunk(accountId, name)),
    ),
  );
  const days = storesByDay(chunks.flat(), month);
  const items = await namesFor(sync, accountId, Object.values(days).flat());
  return { days, items };
}

export async function readMostSeen(
  sync: Sync,
  accountId: string,
): Promise<{ storeCount: number; skins: SeenSkin[] }> {
  const snapshots = await storeHistory.readAll(sync.records, accountId);
  const items = await namesFor(sync, accountId, snapshots);
  return { storeCount: snapshots.length, skins: mostSeen(snapshots, items) };
}
