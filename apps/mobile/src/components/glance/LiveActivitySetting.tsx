import type { ReactElement } from "react";
import { Platform } from "react-native";

import SwitchRow from "@/components/SwitchRow";
import { useLiveActivity } from "@/lib/glance/use-live-activity";

export default function LiveActivitySetting(): ReactElement | null {
  const { isOn, isAvailable, change } = useLiveActivity();
  if (Platform.OS === "android") return null;
  return (
    <SwitchRow
      title="Live activity"
      detail={
        isAvailable
          ? "Open the app in the last 8 hours before the reset, and the countdown stays on your lock screen."
          : "A countdown on the lock screen. It needs the app's own iPhone build, and does not run in the demo."
      }
      value={isOn}
      onChange={change}
    />
  );
}
