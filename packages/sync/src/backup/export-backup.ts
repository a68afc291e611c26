import { localDay } from "@companion/core/time";

import { readAccounts } from "../accounts/accounts";
import type { Sync } from "../sync";
import { BACKUP_FORMAT, encodeLine, SIGNATURE } from "./format";
import type { Part } from "./part";
import { ACCOUNT_PARTS, INSTALL_PARTS } from "./parts";

/** Text is handed over in pieces of about this length. */
const PIECE_LENGTH = 256 * 1024;

export function backupName(now: number, isDemo: boolean): string {
  return `${SIGNATURE}-${isDemo ? "demo-" : ""}${localDay(now)}.jsonl`;
}

/** Writes the backup through `append`. It reads records only, never the keychain. */
export async function exportBackup(
  sync: Sync,
  append: (text: string) => void,
  { isDemo }: { isDemo: boolean },
): Promise<void> {
  let entries = 0;
  let piece = encodeLine({
    file: SIGNATURE,
    format: BACKUP_FORMAT,
    isDemo,
    savedAt: sync.now(),
  });
  const write = async (
    parts: Record<string, Part>,
    accountId?: string,
  ): Promise<void> => {
    for (const [name, part] of Object.entries(parts)) {
      await part.export(sync, accountId ?? "", (data) => {
        entries++;
        piece += encodeLine({ part: name, accountId, data });
        if (piece.length < PIECE_LENGTH) return;
        append(piece);
        piece = "";
      });
    }
  };

  await write(INSTALL_PARTS);
  for (const { id } of await readAccounts(sync)) await write(ACCOUNT_PARTS, id);
  append(piece + encodeLine({ entries }));
}
