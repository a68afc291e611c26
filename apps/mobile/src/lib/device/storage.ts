import AsyncStorage from "@react-native-async-storage/async-storage";

import type { KeyValueStorage } from "@companion/sync/ports";

/** `space` is "" for the player's own data, and a prefix that keeps a demo's apart. */
export function openStorage(space: string): KeyValueStorage {
  return {
    getItem: (key) => AsyncStorage.getItem(space + key),
    setItem: (key, value) => AsyncStorage.setItem(space + key, value),
    async multiRemove(keys) {
      // AsyncStorage refuses an empty list.
      if (keys.length > 0)
        await AsyncStorage.multiRemove(keys.map((key) => space + key));
    },
    getAllKeys: async () =>
      (await AsyncStorage.getAllKeys())
        .filter((key) => key.startsWith(space))
        .map((key) => key.slice(space.length)),
  };
}
