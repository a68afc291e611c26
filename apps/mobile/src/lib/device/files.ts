import { Directory, File, Paths } from "expo-file-system";

import type { KeyValueStorage } from "@companion/sync/ports";

/** Not in the cache folder: the system may empty that, and names must work offline. */
export function openFiles(space: string): KeyValueStorage {
  const folder = (): Directory =>
    new Directory(Paths.document, `${space}catalog`);
  return {
    async getItem(name) {
      const file = new File(folder(), name);
      return file.exists ? file.text() : null;
    },
    async setItem(name, text) {
      folder().create({ idempotent: true });
      new File(folder(), name).write(text);
    },
    async multiRemove(names) {
      names.forEach((name) => new File(folder(), name).delete());
    },
    getAllKeys: async () =>
      folder().exists
        ? folder()
            .list()
            .map(({ name }) => name)
        : [],
  };
}
