import { countOpen } from "@companion/core/streak/count";
import type { Streak } from "@companion/core/streak/streak";

import { readAccounts } from "../accounts/accounts";
import { storeRecord } from "../store/records";
import type { Sync } from "../sync";
import { streakRecord } from "./records";

/** Counts the player's opening of the app. It makes no request. */
export async function recordOpen(sync: Sync): Promise<Streak> {
  const { records } = sync;
  const stores = await Promise.all(
    (await readAccounts(sync)).map(({ id }) => records.read(storeRecord(id))),
  );
  const [newest] = stores
    .filter((store) => store !== null)
    .sort((a, b) => b.fetchedAt - a.fetchedAt);
  return records.update(streakRecord, (streak) =>
    countOpen(streak, sync.now(), newest),
  );
}
