import { Mutex } from "async-mutex";
import * as v from "valibot";

import { failingAs } from "@companion/core/failure";

import type { KeyValueStorage } from "../ports";
import type { RecordFormat, RecordRef } from "./record";

/** Marks the key of a value that could not be read and was set aside. */
export const SET_ASIDE = "!unreadable-";

const EnvelopeSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({ v: v.number(), data: v.unknown() }),
);

export function encodeRecord<T>({ version }: RecordFormat<T>, data: T): string {
  return JSON.stringify({ v: version, data });
}

/** Gives undefined for text that is not a whole value of this format. */
export function decodeRecord<T>(
  format: RecordFormat<T>,
  text: string | null,
): T | undefined {
  const envelope = v.safeParse(EnvelopeSchema, text);
  if (!envelope.success) return undefined;
  const { v: version, data } = envelope.output;
  const schema =
    version === format.version ? format.schema : format.upgrades?.[version];
  const result = schema && v.safeParse(schema, data, { abortEarly: true });
  return result?.success ? result.output : undefined;
}

/** Versioned values over key-value storage, cached, with changes announced. */
export class Records {
  readonly #cache = new Map<string, unknown>();
  readonly #locks = new Map<string, Mutex>();
  readonly #listeners = new Set<(key: string) => void>();
  readonly #closedScopes = new Set<string>();

  constructor(private readonly storage: KeyValueStorage) {}

  /** The value if it is in memory, else undefined. */
  peek<T>(ref: RecordRef<T>): T | undefined {
    return this.#cache.get(ref.key) as T | undefined;
  }

  async read<T>(ref: RecordRef<T>): Promise<T> {
    const cached = this.peek(ref);
    if (cached !== undefined) return cached;
    return this.#locked(ref.key, () => this.#load(ref));
  }

  /** One change to a key runs at a time. Returning the same value writes nothing. */
  update<T>(ref: RecordRef<T>, change: (current: T) => T): Promise<T> {
    return this.#locked(ref.key, async () => {
      const current = await this.#load(ref);
      const next = change(current);
      if (next === current || this.#isClosed(ref.key)) return next;
      const text = encodeRecord(ref.format, next);
      await failingAs("storage", () => this.storage.setItem(ref.key, text));
      if (!ref.format.skipCache) this.#cache.set(ref.key, next);
      this.#announce(ref.key);
      return next;
    });
  }

  write<T>(ref: RecordRef<T>, value: T): Promise<T> {
    return this.update(ref, () => value);
  }

  /** The stored keys with this prefix. It scans every key, so keep it off hot paths. */
  async keys(prefix: string): Promise<string[]> {
    const keys = await failingAs("storage", () => this.storage.getAllKeys());
    return keys.filter((key) => key.startsWith(prefix));
  }

  /** Deletes a scope, and drops what running jobs write to it until it reopens. */
  async removeScope(prefix: string): Promise<void> {
    this.#closedScopes.add(prefix);
    const inScope = (key: string): boolean => key.startsWith(prefix);
    for (const [key, lock] of this.#locks)
      if (inScope(key)) await lock.waitForUnlock();
    const keys = await this.keys(prefix);
    await failingAs("storage", () => this.storage.multiRemove(keys));
    for (const key of [...this.#cache.keys()].filter(inScope))
      this.#cache.delete(key);
    keys.forEach((key) => this.#announce(key));
  }

  reopenScope(prefix: string): void {
    this.#closedScopes.delete(prefix);
  }

  /** The listener hears the key of each value that is written or deleted. */
  subscribe(listener: (key: string) => void): () => void {
    this.#listeners.add(listener);
    return () => void this.#listeners.delete(listener);
  }

  #isClosed(key: string): boolean {
    return [...this.#closedScopes].some((prefix) => key.startsWith(prefix));
  }

  #announce(key: string): void {
    this.#listeners.forEach((listener) => listener(key));
  }

  async #locked<T>(key: string, work: () => Promise<T>): Promise<T> {
    const lock = this.#locks.get(key) ?? new Mutex();
    this.#locks.set(key, lock);
    try {
      return await lock.runExclusive(work);
    } finally {
      if (!lock.isLocked() && this.#locks.get(key) === lock)
        this.#locks.delete(key);
    }
  }

  async #load<T>(ref: RecordRef<T>): Promise<T> {
    const cached = this.peek(ref);
    if (cached !== undefined) return cached;
    const text = await failingAs("storage", () =>
      this.storage.getItem(ref.key),
    );
    const stored = decodeRecord(ref.format, text);
    if (text !== null && stored === undefined)
      await this.#setAside(ref.key, text);
    const value = stored === undefined ? ref.format.empty : stored;
    if (!ref.format.skipCache) this.#cache.set(ref.key, value);
    return value;
  }

  async #setAside(key: string, text: string): Promise<void> {
    const earlier = await this.keys(key + SET_ASIDE);
    await failingAs("storage", async () => {
      await this.storage.setItem(key + SET_ASIDE + earlier.length, text);
      await this.storage.multiRemove([key]);
    });
  }
}
