import { router } from "expo-router";

import type { Alert } from "@companion/core/alerts/alert";
import { readAccount, switchAccount } from "@companion/sync/accounts/accounts";
import { markSeen } from "@companion/sync/alerts/read-alerts";
import type { Sync } from "@companion/sync/sync";
import { showFailure, showMessage } from "@/lib/messages/messages";

export type AlertTarget = Pick<Alert, "id" | "accountId" | "link">;

async function open(
  sync: Sync,
  { id, accountId, link }: AlertTarget,
): Promise<void> {
  if (accountId) {
    if (!(await readAccount(sync, accountId)))
      return showMessage({ text: "That alert's account has been removed." });
    await switchAccount(sync, accountId);
  }
  // Screens that are open may be showing another account's data.
  if (router.canDismiss()) router.dismissAll();
  router.navigate(link);
  await markSeen(sync, [id]);
}

/** Shows what an alert is about, under the alert's own account. */
export function openAlert(sync: Sync, target: AlertTarget): void {
  open(sync, target).catch(showFailure);
}
