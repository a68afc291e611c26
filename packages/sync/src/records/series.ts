import * as v from "valibot";

import {
  accountRecord,
  accountRecords,
  accountScope,
  type RecordFormat,
  type RecordRef,
} from "./record";
import { SET_ASIDE, type Records } from "./records";

interface SeriesFormat<T> {
  version: number;
  entry: v.GenericSchema<unknown, T>;
  /** For a whole chunk. */
  upgrades?: RecordFormat<T[]>["upgrades"];
  idOf(entry: T): string | number;
  timeOf(entry: T): number;
  /** Fixed for an id. Later entries must get names that sort later. */
  chunkOf(entry: T): string;
}

/**
 * An account's ever-growing list, newest first, kept in small chunks so that
 * neither a write nor a first page touches the whole of it.
 */
export class Series<T> {
  readonly chunk: (accountId: string, name: string) => RecordRef<T[]>;
  readonly index: (accountId: string) => RecordRef<string[] | null>;

  constructor(
    readonly name: string,
    readonly format: SeriesFormat<T>,
  ) {
    const { version, entry, upgrades } = format;
    this.chunk = accountRecords(`${name}/chunk`, {
      version,
      schema: v.array(entry),
      upgrades,
      empty: [],
    });
    this.index = accountRecord(`${name}/index`, {
      version: 1,
      schema: v.nullable(v.array(v.string())),
      empty: null,
    });
  }

  /** The prefix of all the keys of one account's series. */
  scope(accountId: string): string {
    return `${accountScope(accountId)}${this.name}/`;
  }

  /** Newest first. A lost index is rebuilt from the chunks that are there. */
  async chunkNames(records: Records, accountId: string): Promise<string[]> {
    const index = this.index(accountId);
    const names = await records.read(index);
    if (names) return names;
    const prefix = this.chunk(accountId, "").key;
    const found = (await records.keys(prefix))
      .filter((key) => !key.includes(SET_ASIDE))
      .map((key) => key.slice(prefix.length))
      .sort()
      .reverse();
    return (await records.update(index, (now) => now ?? found)) ?? found;
  }

  async readAll(records: Records, accountId: string): Promise<T[]> {
    const names = await this.chunkNames(records, accountId);
    const chunks = await Promise.all(
      names.map((name) => records.read(this.chunk(accountId, name))),
    );
    return chunks.flat();
  }

  /** Adds entries. `merge` settles one whose id is saved already. */
  async put(
    records: Records,
    accountId: string,
    entries: T[],
    merge: (saved: T, incoming: T) => T = (_, incoming) => incoming,
  ): Promise<void> {
    const { idOf, timeOf, chunkOf } = this.format;
    const byChunk = new Map<string, T[]>();
    for (const entry of entries)
      byChunk.set(chunkOf(entry), [
        ...(byChunk.get(chunkOf(entry)) ?? []),
        entry,
      ]);

    // The index goes first: a listed chunk that is missing just reads as empty.
    const listed = await this.chunkNames(records, accountId);
    if ([...byChunk.keys()].some((name) => !listed.includes(name))) {
      await records.update(this.index(accountId), (names) =>
        [...new Set([...(names ?? []), ...byChunk.keys()])].sort().reverse(),
      );
    }
    for (const [name, incoming] of byChunk) {
      await records.update(this.chunk(accountId, name), (saved) => {
        const byId = new Map(saved.map((entry) => [idOf(entry), entry]));
        let isChanged = false;
        for (const entry of incoming) {
          const known = byId.get(idOf(entry));
          const merged = known === undefined ? entry : merge(known, entry);
          isChanged ||= merged !== known;
          byId.set(idOf(entry), merged);
        }
        if (!isChanged) return saved;
        return [...byId.values()].sort((a, b) => timeOf(b) - timeOf(a));
      });
    }
  }
}
