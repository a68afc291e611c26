import { dueAlerts, isUnseen, type Alert } from "@companion/core/alerts/alert";
import { useSync } from "@/lib/runtime/use-runtime";
import { useHasPassed } from "@/lib/time/use-clock";

import { useAlerts } from "./use-alerts";

/** Newest first, for every account. */
export function useUnseenAlerts(): Alert[] {
  const alerts = useAlerts() ?? [];
  const now = useSync().now();
  const coming = alerts.map(({ at }) => at).filter((at) => at > now);
  useHasPassed(coming.length > 0 ? Math.min(...coming) : undefined);
  return dueAlerts(alerts, now).filter((alert) => isUnseen(alert, now));
}

export function useUnseenAlertCount(): number {
  return useUnseenAlerts().length;
}
