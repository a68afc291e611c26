import { getDocumentAsync } from "expo-document-picker";
import { File, FileMode } from "expo-file-system";

import { failingAs } from "@companion/core/failure";
import type { BackupFile } from "@companion/sync/backup/lines";
import { systemClock } from "@companion/sync/ports";

export interface PickedFile extends BackupFile {
  /** Frees the app's own copy. The player's file is never touched. */
  discard(): void;
}

/** Null when the player cancels. Any type can be picked: drives often relabel files. */
export async function pickFile(): Promise<PickedFile | null> {
  const { assets } = await failingAs("storage", () =>
    getDocumentAsync({ copyToCacheDirectory: true }),
  );
  if (!assets?.[0]) return null;
  const copy = new File(assets[0].uri);
  return {
    size: copy.size,
    readBytes: (start, length) =>
      failingAs("storage", async () => {
        // The read is synchronous, so the screen gets a turn before each.
        await systemClock.sleep(0);
        const handle = copy.open(FileMode.ReadOnly);
        try {
          handle.offset = start;
          return handle.readBytes(length);
        } finally {
          handle.close();
        }
      }),
    discard() {
      if (copy.exists) copy.delete();
    },
  };
}
