import type * as v from "valibot";

export interface RecordFormat<T> {
  /** Stored beside the data. A value of an unknown version is set aside. */
  version: number;
  schema: v.GenericSchema<unknown, T>;
  /** By earlier version: reads that version's data into today's shape. */
  upgrades?: Record<number, v.GenericSchema<unknown, NoInfer<T>>>;
  /** What reading gives before anything is saved. It is never written. */
  empty: NoInfer<T>;
  /** For large values, which are read from storage each time. */
  skipCache?: boolean;
}

/** Where one value is stored, and in what format. */
export interface RecordRef<T> {
  key: string;
  format: RecordFormat<T>;
}

/** A record of the whole install. */
export function appRecord<T>(
  name: string,
  format: RecordFormat<T>,
): RecordRef<T> {
  return { key: `app/${name}`, format };
}

export function accountScope(accountId: string): string {
  return `account/${accountId}/`;
}

/** A record that each account has, and that is deleted with the account. */
export function accountRecord<T>(
  name: string,
  format: RecordFormat<T>,
): (accountId: string) => RecordRef<T> {
  return (accountId) => ({ key: accountScope(accountId) + name, format });
}

/** Like `accountRecord`, for many values of one format, each under its own id. */
export function accountRecords<T>(
  name: string,
  format: RecordFormat<T>,
): (accountId: string, id: string) => RecordRef<T> {
  return (accountId, id) => ({
    key: `${accountScope(accountId)}${name}/${id}`,
    format,
  });
}
