import { Linking } from "react-native";

import { useMutation, useQuery, useQueryClient } from "@tanstack/react-query";

import type { NotificationPermission } from "@companion/sync/alerts/notifier";
import { updateAlerts } from "@companion/sync/alerts/raise-alerts";
import type { Sync } from "@companion/sync/sync";
import { showFailure } from "@/lib/messages/messages";
import { useRuntime } from "@/lib/runtime/use-runtime";

import { requestPermission } from "./notifier";
import { useNotifier } from "./use-notifier";

export const PERMISSION_KEY = ["notification-permission"];

export function openSystemSettings(): void {
  Linking.openSettings().catch(showFailure);
}

/** Shows the system's prompt, and schedules what was waiting for a yes. */
export async function askPermission(
  sync: Sync,
): Promise<NotificationPermission> {
  const permission = await requestPermission();
  updateAlerts(sync).catch(() => {});
  return permission;
}

/** The permission is undefined while it is read, and in the demo, which needs none. */
export function usePermission(enabled = true): {
  permission: NotificationPermission | undefined;
  /** Asks if the system still can, else opens its settings. */
  turnOn(): void;
} {
  const { sync, demo } = useRuntime();
  const notifier = useNotifier();
  const queries = useQueryClient();
  const { data: permission } = useQuery({
    queryKey: PERMISSION_KEY,
    queryFn: () => notifier.permission(),
    enabled: enabled && !demo,
  });
  const { mutate: ask } = useMutation({
    mutationFn: () => askPermission(sync),
    onSuccess(answer) {
      queries.setQueryData(PERMISSION_KEY, answer);
    },
  });
  return {
    permission,
    turnOn: () => (permission === "denied" ? openSystemSettings() : ask()),
  };
}
