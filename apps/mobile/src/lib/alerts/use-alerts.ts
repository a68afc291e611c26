import { useCallback, useEffect, useRef } from "react";

import { useFocusEffect } from "expo-router";

import type { Alert } from "@companion/core/alerts/alert";
import { markSeen, readAlerts } from "@companion/sync/alerts/read-alerts";
import { alertsRecord } from "@companion/sync/alerts/records";
import { useAccounts } from "@/lib/accounts/use-account";
import { showFailure } from "@/lib/messages/messages";
import { useSaved } from "@/lib/records/use-saved";
import { useSync } from "@/lib/runtime/use-runtime";

/** Every account's alerts, those still to come included. Undefined while read. */
export function useAlerts(): Alert[] | undefined {
  const keys = useAccounts().list.map(({ id }) => alertsRecord(id).key);
  return useSaved(["alerts", ...keys], keys, readAlerts).data;
}

/** Alerts stay marked as new for as long as the screen that shows them is in front. */
export function useMarkSeenOnLeave(alerts: Alert[]): void {
  const sync = useSync();
  const shown = useRef(alerts);
  useEffect(() => {
    shown.current = alerts;
  });
  useFocusEffect(
    useCallback(
      () => () => {
        const ids = shown.current.map(({ id }) => id);
        markSeen(sync, ids).catch(showFailure);
      },
      [sync],
    ),
  );
}
