import { REGION_NAMES, type Region } from "@companion/core/account";
import { Failure, isFailure } from "@companion/core/failure";

import { refreshStore } from "../store/refresh-store";
import type { Sync } from "../sync";
import { changeAccount } from "./accounts";

/** Sets a region by hand. One where Riot has no store for the account is not kept. */
export async function pickRegion(
  sync: Sync,
  accountId: string,
  region: Region,
): Promise<void> {
  await changeAccount(sync, accountId, { region });
  try {
    await refreshStore(sync, accountId, { force: true });
  } catch (error) {
    if (!isFailure(error, "outdated", "refused")) throw error;
    await changeAccount(sync, accountId, { region: null });
    throw new Failure("invalid", {
      message: `Riot has no store for this account in ${REGION_NAMES[region]}. Pick another region.`,
    });
  }
}
