import { useEffect } from "react";

import { useQuery } from "@tanstack/react-query";

import { MINUTE } from "@companion/core/time";
import { accountsRecord } from "@companion/sync/accounts/accounts";
import { checkAlerts } from "@companion/sync/alerts/check-alerts";
import { updateAlerts } from "@companion/sync/alerts/raise-alerts";
import { draftKeys } from "@companion/sync/alerts/read-drafts";
import { useRuntime } from "@/lib/runtime/use-runtime";

import { openAlert } from "./open-alert";
import { listenForTaps } from "./taps";
import { useBackgroundTask } from "./use-background-task";
import { useDockedAlerts } from "./use-docked-alerts";
import { useNotifier } from "./use-notifier";

const CHECK_EVERY = 5 * MINUTE;
/** A store, its names and what is owned are saved in quick succession. */
const SETTLE_TIME = 100;

/** Keeps alerts going while the app is open, for every account. */
export function useAlertUpkeep(): void {
  const { sync, demo } = useRuntime();
  const notifier = useNotifier();
  useBackgroundTask();
  useDockedAlerts();

  useQuery({
    queryKey: ["alert-check"],
    queryFn: () => checkAlerts(sync, { notifier }),
    refetchInterval: CHECK_EVERY,
  });

  useEffect(() => {
    let isDue = false;
    // The timer outlives the screens, which close when the last account is removed.
    return sync.records.subscribe((key) => {
      const accounts = sync.records.peek(accountsRecord)?.list ?? [];
      if (isDue || !draftKeys(accounts.map(({ id }) => id)).includes(key))
        return;
      isDue = true;
      setTimeout(() => {
        isDue = false;
        updateAlerts(sync, notifier).catch(() => {});
      }, SETTLE_TIME);
    });
  }, [sync, notifier]);

  useEffect(
    () =>
      demo ? undefined : listenForTaps((target) => openAlert(sync, target)),
    [sync, demo],
  );
}
