import { fetchProgress } from "@companion/riot/progress/contracts";

import type { Sync } from "../sync";
import { progressRecord } from "./records";

/** Always asks Riot, since players look here just after a match. */
export function refreshProgress(sync: Sync, accountId: string): Promise<void> {
  const ref = progressRecord(accountId);
  return sync.jobs.run(ref.key, async () => {
    const progress = await fetchProgress(sync.sessions.game(accountId));
    await sync.records.write(ref, { ...progress, fetchedAt: sync.now() });
  });
}
