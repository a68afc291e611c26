import type { KeyValueStorage } from "@companion/sync/ports";

import { openIndexedDb } from "./indexed-db";

export function openStorage(space: string): KeyValueStorage {
  return openIndexedDb(`${space}records`);
}
