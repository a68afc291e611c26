import { useEffect, useRef } from "react";

import { showMessage } from "@/lib/messages/messages";
import { useSync } from "@/lib/runtime/use-runtime";

import { openAlert } from "./open-alert";
import { useUnseenAlerts } from "./use-unseen-alerts";

/** Docks a message for each wished skin's alert that the player has not seen. */
export function useDockedAlerts(): void {
  const sync = useSync();
  const unseen = useUnseenAlerts();
  const docked = useRef(new Set<string>());

  useEffect(() => {
    const offers = unseen.filter(
      ({ kind, endsAt }) => kind !== "signIn" && endsAt > sync.now(),
    );
    const alert = offers.find(({ id }) => !docked.current.has(id));
    if (!alert) return;
    offers.forEach(({ id }) => docked.current.add(id));
    showMessage({
      text: `${alert.title}\n${alert.body}`,
      action: { label: "View", onPress: () => openAlert(sync, alert) },
    });
  }, [sync, unseen]);
}
