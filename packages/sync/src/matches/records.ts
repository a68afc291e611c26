import * as v from "valibot";

import { MatchRowSchema } from "@companion/core/matches/row";
import { RankSchema } from "@companion/core/rank/rank";
import { RrUpdateSchema } from "@companion/core/rank/rr";
import { DAY } from "@companion/core/time";

import { accountRecord } from "../records/record";
import { Series } from "../records/series";

// Pass these to `put`: each keeps the fuller of two entries.
export { mergeRows } from "@companion/core/matches/row";
export { mergeRrUpdates } from "@companion/core/rank/rr";

/** Short, so that a page of 20 reads little more than its own rows. */
const CHUNK_SPAN = 3 * DAY;

export function chunkAt(time: number): string {
  const start = Math.floor(time / CHUNK_SPAN) * CHUNK_SPAN;
  return new Date(start).toISOString().slice(0, 10);
}

/** Every match that Riot has ever listed for the account. */
export const matchRows = new Series("matches", {
  version: 1,
  entry: MatchRowSchema,
  idOf: ({ id }) => id,
  timeOf: ({ startedAt }) => startedAt,
  chunkOf: ({ startedAt }) => chunkAt(startedAt),
});

/** Every RR update, dodges included. */
export const rrUpdates = new Series("rr", {
  version: 1,
  entry: RrUpdateSchema,
  idOf: ({ matchId, startedAt }) => `${matchId}/${startedAt}`,
  timeOf: ({ startedAt }) => startedAt,
  chunkOf: ({ startedAt }) => chunkAt(startedAt),
});

export const rankRecord = accountRecord("rank", {
  version: 1,
  schema: v.nullable(
    v.object({ ...RankSchema.entries, fetchedAt: v.number() }),
  ),
  empty: null,
});

const MarksSchema = v.object({
  /** By list: all of it that started by this time is saved. */
  listedUntil: v.record(v.string(), v.number()),
  /** Every row up to here has its summary, or a lasting problem. */
  settledUntil: v.number(),
  /** The players of every saved match up to here have been looked up. */
  namedUntil: v.number(),
  /** When the lists were last set to be read to their ends. */
  rewoundAt: v.number(),
  /** When a sync last ran to its end. */
  syncedAt: v.nullable(v.number()),
});

export type SyncMarks = v.InferOutput<typeof MarksSchema>;

/**
 * How far syncing has got. A mark moves only after the work behind it is
 * saved, so a kill, or the loss of this record, only repeats list calls.
 */
export const syncMarksRecord = accountRecord("match-sync", {
  version: 1,
  schema: MarksSchema,
  empty: {
    listedUntil: {},
    settledUntil: 0,
    namedUntil: 0,
    rewoundAt: 0,
    syncedAt: null,
  },
});
