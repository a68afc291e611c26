import type { ReactElement } from "react";

import Button from "@/components/Button";
import Notice from "@/components/Notice";
import { usePermission } from "@/lib/alerts/use-permission";
import { useRuntime } from "@/lib/runtime/use-runtime";

import AdviceCard from "./AdviceCard";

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
    <AdviceCard
      icon="bell-off-outline"
      title="Allow notifications"
      text="Without them, you see an alert only when you open the app."
    >
      <Button
        label={permission === "denied" ? "Open system settings" : "Turn on"}
        onPress={turnOn}
      />
    </AdviceCard>
  );
}
