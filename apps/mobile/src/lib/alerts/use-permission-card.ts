import { promptRecord } from "@companion/sync/alerts/records";
import { showFailure } from "@/lib/messages/messages";
import { useRecord } from "@/lib/records/use-record";
import { useSync } from "@/lib/runtime/use-runtime";

import { usePermission } from "./use-permission";

/** Null once the player has answered the system, or put the card away. */
export function usePermissionCard(): {
  allow(): void;
  dismiss(): void;
} | null {
  const { records } = useSync();
  const isWanted = useRecord(promptRecord)?.isCardDismissed === false;
  const { permission, turnOn } = usePermission(isWanted);
  if (!isWanted || permission !== "undetermined") return null;
  const dismiss = (): void =>
    void records
      .update(promptRecord, (prompt) => ({ ...prompt, isCardDismissed: true }))
      .catch(showFailure);
  return {
    dismiss,
    allow() {
      turnOn();
      // Android can ask a second time, but the card should not.
      dismiss();
    },
  };
}
