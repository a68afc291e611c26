import { useAlertUpkeep } from "@/lib/alerts/use-alert-upkeep";
import { useGlanceUpkeep } from "@/lib/glance/use-glance-upkeep";
import { useMatchUpkeep } from "@/lib/matches/use-match-upkeep";
import { useRelayUpkeep } from "@/lib/relay/use-relay-upkeep";
import { useStoreUpkeep } from "@/lib/store/use-store-upkeep";
import { useStreakUpkeep } from "@/lib/streak/use-streak-upkeep";

/** The work that goes on behind the screens while the app is open. */
export default function Upkeep(): null {
  useStoreUpkeep();
  useStreakUpkeep();
  useAlertUpkeep();
  useGlanceUpkeep();
  useRelayUpkeep();
  useMatchUpkeep();
  return null;
}
