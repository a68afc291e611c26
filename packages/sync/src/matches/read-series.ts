import { HOUR } from "@companion/core/time";

import type { Series } from "../records/series";
import type { Sync } from "../sync";
import { chunkAt } from "./records";

/** Riot's replies can disagree a little on when one match started. */
export const START_SLACK = HOUR;

async function readChunks<T>(
  { records }: Sync,
  accountId: string,
  series: Series<T>,
  names: string[],
): Promise<T[]> {
  const chunks = names.map((name) =>
    records.read(series.chunk(accountId, name)),
  );
  return (await Promise.all(chunks)).flat();
}

/** The entries that started between two times, both included, newest first. */
export async function readBetween<T extends { startedAt: number }>(
  sync: Sync,
  accountId: string,
  series: Series<T>,
  from: number,
  to = Infinity,
): Promise<T[]> {
  const first = chunkAt(Math.max(0, from));
  const last = to === Infinity ? null : chunkAt(to);
  const names = (await series.chunkNames(sync.records, accountId)).filter(
    (name) => name >= first && (last === null || name <= last),
  );
  return (await readChunks(sync, accountId, series, names)).filter(
    ({ startedAt }) => from <= startedAt && startedAt <= to,
  );
}

/** Reads back from the newest entry until `isEnough`, or to the series' end. */
export async function readNewest<T>(
  sync: Sync,
  accountId: string,
  series: Series<T>,
  keep: (entry: T) => boolean,
  isEnough: (kept: T[]) => boolean,
): Promise<T[]> {
  const names = await series.chunkNames(sync.records, accountId);
  const kept: T[] = [];
  let done = 0;
  while (done < names.length && !isEnough(kept)) {
    // A long search reads more and more chunks at once.
    const next = names.slice(done, done + Math.max(1, Math.floor(done / 2)));
    kept.push(
      ...(await readChunks(sync, accountId, series, next)).filter(keep),
    );
    done += next.length;
  }
  return kept;
}
