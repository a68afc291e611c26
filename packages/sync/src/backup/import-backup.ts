import { readAccounts } from "../accounts/accounts";
import { finishRemovals } from "../accounts/remove-account";
import { storeHistory, storeRecord } from "../store/records";
import { sightingsBefore } from "../store/refresh-store";
import type { Sync } from "../sync";
import type { BackupFile } from "./lines";
import { PARTS, type PartName } from "./parts";
import { readBackup } from "./read-backup";

/** How many entries of each part were new or made fuller. */
export type Imported = Partial<Record<PartName, number>>;

/** The share of the progress bar that checking the file takes. */
const CHECKING = 0.3;

/** The saved store carries its own "last seen" figures, which older history changes. */
async function recountSightings(
  { records }: Sync,
  accountId: string,
): Promise<void> {
  const history = await storeHistory.readAll(records, accountId);
  await records.update(storeRecord(accountId), (store) => {
    if (!store) return store;
    const seenBefore = sightingsBefore(store, history);
    return JSON.stringify(seenBefore) === JSON.stringify(store.seenBefore)
      ? store
      : { ...store, seenBefore };
  });
}

/**
 * Merges a backup into the phone's records. The whole file is checked before
 * the first write, and every write only adds, so a second run ends a killed one.
 */
export async function importBackup(
  sync: Sync,
  file: BackupFile,
  {
    isDemo,
    onProgress = () => {},
  }: { isDemo: boolean; onProgress?(fraction: number): void },
): Promise<Imported> {
  await readBackup(file, isDemo, (_, read) => onProgress(read * CHECKING));

  // An unfinished removal would later delete what is imported for its account.
  await finishRemovals(sync);
  const imported: Imported = {};
  await readBackup(file, isDemo, async ({ part, accountId, data }, read) => {
    const count = await PARTS[part].merge(sync, accountId, data);
    if (count > 0) imported[part] = (imported[part] ?? 0) + count;
    onProgress(CHECKING + read * (1 - CHECKING));
  });
  for (const { id } of await readAccounts(sync))
    await recountSightings(sync, id);
  return imported;
}
