import { buildGlance } from "@companion/core/glance/build-glance";
import { EMPTY_GLANCE, type Glance } from "@companion/core/glance/glance";

import { accountsRecord } from "../accounts/accounts";
import { editionRecord } from "../catalog/edition";
import { faceDownKeys, readFaceDown } from "../market/face-down";
import { rankRecord } from "../matches/records";
import { clockOffsetRecord } from "../server-clock";
import { storeRecord } from "../store/records";
import { streakRecord } from "../streak/records";
import type { Sync } from "../sync";

/** The keys of all the records that `readGlance` depends on. */
export function glanceKeys(activeId: string | null): string[] {
  if (!activeId) return [accountsRecord.key];
  return [
    accountsRecord.key,
    clockOffsetRecord.key,
    editionRecord.key,
    streakRecord.key,
    storeRecord(activeId).key,
    rankRecord(activeId).key,
    ...faceDownKeys(activeId),
  ];
}

/** The active account's payload, from saved records alone. */
export async function readGlance(sync: Sync): Promise<Glance> {
  const { records } = sync;
  const { activeId } = await records.read(accountsRecord);
  if (!activeId) return EMPTY_GLANCE;
  const rank = await records.read(rankRecord(activeId));
  const store = await records.read(storeRecord(activeId));
  const sources = {
    store,
    faceDownIds: await readFaceDown(sync, activeId),
    rank,
    names: rank && (await sync.catalog.part("game")),
    streak: await records.read(streakRecord),
    clockOffset: await records.read(clockOffsetRecord),
  };
  // The face-down ids of another store could leave one of this store's named.
  if (store !== (await records.read(storeRecord(activeId))))
    return readGlance(sync);
  return buildGlance({ ...sources, now: sync.now() });
}
