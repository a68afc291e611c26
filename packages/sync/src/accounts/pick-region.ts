import { REGION_NAMES, type Region } from "@companion/core/account";
import { Failure, isFailure } from "@companion/core/failure";

import { refreshStore } from "../store/refresh-store";
import type { Sync } from "../sync";
import { changeAccount } from "./accounts";

/** Sets a region by hand. It is kept only if Riot has a store for the account there. */
export async function pickRegion(
  sync: Sync,
  accountId: string,
  region: Region,
): Promise<void> {
  await changeAccount(sync, accountId, { region });
  try {
    await refreshStore(sync, accountId, { force: true });
  } catch (error) {
    // A store that cannot be read or saved is still a store.
    if (isFailure(error, "unreadable", "storage")) throw error;
    await changeAccount(sync, accountId, { region: null });
    if (!isFailure(error, "outdated", "refused")) throw error;
    throw new Failure("invalid", {
      message: `Riot has no store for this account in ${REGION_NAMES[region]}. Pick another region.`,
    });
  }
}
