import * as SecureStore from "expo-secure-store";

import type { Secrets } from "@companion/sync/ports";

export function openSecrets(space: string): Secrets {
  // Readable by the background task while the phone is locked, and in no backup.
  const options = (): SecureStore.SecureStoreOptions => ({
    keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
  return {
    get: (key) => SecureStore.getItemAsync(space + key, options()),
    set: (key, value) =>
      SecureStore.setItemAsync(space + key, value, options()),
    remove: (key) => SecureStore.deleteItemAsync(space + key, options()),
  };
}
