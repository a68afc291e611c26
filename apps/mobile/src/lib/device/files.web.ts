import type { KeyValueStorage } from "@companion/sync/ports";

import { openIndexedDb } from "./indexed-db";

export function openFiles(space: string): KeyValueStorage {
  return openIndexedDb(`${space}catalog`);
}
