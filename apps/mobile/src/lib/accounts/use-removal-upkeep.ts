import { updateAlerts } from "@companion/sync/alerts/raise-alerts";
import { useNotifier } from "@/lib/alerts/use-notifier";
import { useGlanceUpkeep } from "@/lib/glance/use-glance-upkeep";
import { useRelayUpkeep } from "@/lib/relay/use-relay-upkeep";
import { useSync } from "@/lib/runtime/use-runtime";
import { useOnOpen } from "@/lib/time/use-on-open";

/**
 * With no account there is no `Upkeep`. This takes back the notifications, widgets
 * and shared store that the last one left, if it was removed offline or cut short.
 */
export function useRemovalUpkeep(): void {
  const sync = useSync();
  const notifier = useNotifier();
  useOnOpen(() => void updateAlerts(sync, notifier).catch(() => {}));
  useGlanceUpkeep();
  useRelayUpkeep();
}
