import type { ReactElement } from "react";

import Notice from "@/components/Notice";
import { usePermission } from "@/lib/alerts/use-permission";
import { useRuntime } from "@/lib/runtime/use-runtime";

/** Says so when alerts cannot be notifications, and offers the way to change that. */
export default function PermissionNotice(): ReactElement | null {
  const { demo } = useRuntime();
  const { permission, turnOn } = usePermission();
  if (demo) {
    return (
      <Notice
        icon="flask-outline"
        tone="accent-ink"
        text="The demo shows its alerts in the app. A real account also gets notifications, with the app closed."
      />
    );
  }
  if (!permission || permission === "granted") return null;
  return (
    <Notice
      icon="bell-off-outline"
      text="Without notifications, you see an alert only when you open the app."
      action={{
        label: permission === "denied" ? "Open system settings" : "Turn on",
        onPress: turnOn,
      }}
    />
  );
}
