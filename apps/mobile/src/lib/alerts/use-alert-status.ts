import { useMutation } from "@tanstack/react-query";

import {
  healthOf,
  type AccountCheck,
  type Health,
} from "@companion/core/alerts/health";
import { accountsRecord } from "@companion/sync/accounts/accounts";
import { checkAlerts } from "@companion/sync/alerts/check-alerts";
import { readChecks } from "@companion/sync/alerts/read-alerts";
import { checkRecord } from "@companion/sync/alerts/records";
import { useAccounts } from "@/lib/accounts/use-account";
import { showMessage } from "@/lib/messages/messages";
import { useSaved } from "@/lib/records/use-saved";
import { useRuntime } from "@/lib/runtime/use-runtime";
import { useNow } from "@/lib/time/use-clock";

import { useAlertSettings } from "./use-alert-settings";
import { useBackgroundTask } from "./use-background-task";
import { useNotifier } from "./use-notifier";
import { usePermission } from "./use-permission";

export function useChecks(): AccountCheck[] {
  const keys = useAccounts().list.map(({ id }) => checkRecord(id).key);
  const watched = [accountsRecord.key, ...keys];
  return useSaved(["alert-checks", ...keys], watched, readChecks).data ?? [];
}

export function useAlertHealth(): Health {
  const [settings] = useAlertSettings();
  const { permission } = usePermission();
  return healthOf({
    checks: useChecks(),
    wishAlertsAreOn: settings?.wish ?? true,
    notificationsAreOff: !!permission && permission !== "granted",
    backgroundIsOff: useBackgroundTask().isOff,
    now: useNow(),
  });
}

/** Asks Riot for every account's store, however fresh. */
export function useCheckNow(): {
  check(): Promise<unknown>;
  isChecking: boolean;
} {
  const { sync } = useRuntime();
  const notifier = useNotifier();
  const { mutateAsync, isPending } = useMutation({
    mutationFn: () => checkAlerts(sync, { notifier, force: true }),
  });
  // The mutation docks its own failure.
  return { check: () => mutateAsync().catch(() => {}), isChecking: isPending };
}

const TEST_TITLE = "Test alert";
const TEST_BODY = "This is how you will hear of a wished skin.";

export function useTestAlert(): () => void {
  const { sync, demo } = useRuntime();
  const notifier = useNotifier();
  const { mutate } = useMutation({
    async mutationFn() {
      if (demo) return `${TEST_TITLE}\n${TEST_BODY}`;
      if ((await notifier.permission()) !== "granted")
        return "Notifications are off, so the test cannot be sent.";
      await notifier.schedule(sync.ports.clock.now(), TEST_TITLE, TEST_BODY, {
        id: "test",
        kind: "wish",
        link: "/alerts",
      });
      return "Sent. It should arrive in a few seconds.";
    },
    onSuccess: (text) => showMessage({ text }),
  });
  return () => mutate();
}
