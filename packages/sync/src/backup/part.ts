import * as v from "valibot";

import type { RecordRef } from "../records/record";
import type { Series } from "../records/series";
import type { Sync } from "../sync";

/** One kind of data in a backup. A part of the whole install ignores `accountId`. */
export interface Part<T = unknown> {
  /** The shape of one line's data. */
  schema: v.GenericSchema<unknown, T>;
  export(sync: Sync, accountId: string, emit: (data: T) => void): Promise<void>;
  /** Only ever adds. Resolves with how many entries were new or made fuller. */
  merge(sync: Sync, accountId: string, data: T): Promise<number>;
}

export function recordPart<T>(
  refOf: (accountId: string) => RecordRef<T>,
  merge: (saved: T, incoming: T) => T,
): Part<T> {
  const { schema } = refOf("").format;
  const asText = (value: T): string => JSON.stringify(v.parse(schema, value));
  return {
    schema,
    export: async ({ records }, accountId, emit) =>
      emit(await records.read(refOf(accountId))),
    async merge({ records }, accountId, incoming) {
      let isChanged = false;
      await records.update(refOf(accountId), (saved) => {
        const merged = merge(saved, incoming);
        isChanged = asText(merged) !== asText(saved);
        return isChanged ? merged : saved;
      });
      return Number(isChanged);
    },
  };
}

/** A choice made on this phone stands. The backup fills in one left at its default. */
export function settingPart<T>(ref: RecordRef<T>): Part<T> {
  return recordPart(
    () => ref,
    (saved, incoming) => (saved === ref.format.empty ? incoming : saved),
  );
}

/** Like `settingPart`, for each field of a record on its own. */
export function settingsPart<T extends object>(ref: RecordRef<T>): Part<T> {
  return recordPart(
    () => ref,
    (saved, incoming) => {
      const merged = { ...saved };
      for (const name of Object.keys(incoming) as (keyof T)[])
        if (saved[name] === ref.format.empty[name])
          merged[name] = incoming[name];
      return merged;
    },
  );
}

/** Many to a line, since each line that opens a chunk also rewrites the index. */
const ENTRIES_PER_LINE = 250;

/** Short of the last time that a `Date` can hold, which chunks are named by. */
const FURTHEST_TIME = 8e15;

export function seriesPart<T>(
  series: Series<T>,
  merge: (saved: T, incoming: T) => T,
): Part<T[]> {
  const { entry, timeOf } = series.format;
  return {
    schema: v.pipe(
      v.array(entry),
      v.everyItem((item) => Math.abs(timeOf(item)) < FURTHEST_TIME),
    ),
    async export({ records }, accountId, emit) {
      const all = await series.readAll(records, accountId);
      for (let start = 0; start < all.length; start += ENTRIES_PER_LINE)
        emit(all.slice(start, start + ENTRIES_PER_LINE));
    },
    async merge({ records }, accountId, entries) {
      let unchanged = 0;
      await series.put(records, accountId, entries, (saved, incoming) => {
        const merged = merge(saved, incoming);
        if (merged === saved) unchanged++;
        return merged;
      });
      return entries.length - unchanged;
    },
  };
}
