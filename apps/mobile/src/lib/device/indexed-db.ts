import { createStore, delMany, get, keys, set } from "idb-keyval";

import type { KeyValueStorage } from "@companion/sync/ports";

/** A browser has no files, and its localStorage holds only 5 MB. */
export function openIndexedDb(name: string): KeyValueStorage {
  const store = createStore(`companion.${name}`, "values");
  return {
    getItem: async (key) => (await get<string>(key, store)) ?? null,
    setItem: (key, value) => set(key, value, store),
    multiRemove: (list) => delMany(list, store),
    getAllKeys: () => keys<string>(store),
  };
}
