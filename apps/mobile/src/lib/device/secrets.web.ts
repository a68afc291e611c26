import type { Secrets } from "@companion/sync/ports";

import { openIndexedDb } from "./indexed-db";

/** A browser has no keychain. It runs only the demo, so no Riot secret gets here. */
export function openSecrets(space: string): Secrets {
  const store = openIndexedDb(`${space}keychain`);
  return {
    get: store.getItem,
    set: store.setItem,
    remove: (key) => store.multiRemove([key]),
  };
}
