import type { ReactElement } from "react";
import { Platform } from "react-native";

import Button from "@/components/Button";
import { useBackgroundTask } from "@/lib/alerts/use-background-task";
import { openSystemSettings } from "@/lib/alerts/use-permission";

import AdviceCard from "./AdviceCard";

const ADVICE =
  Platform.OS === "android"
    ? "Set this app's battery use to Unrestricted, and do not force-stop it."
    : "Turn on Background App Refresh, turn off Low Power Mode, and do not swipe the app away.";

export default function BackgroundNotice(): ReactElement | null {
  if (!useBackgroundTask().isOff) return null;
  return (
    <AdviceCard
      icon="battery-alert-variant-outline"
      title="The phone is not running background checks"
      text={ADVICE}
    >
      <Button
        variant="secondary"
        label="Open system settings"
        onPress={openSystemSettings}
      />
    </AdviceCard>
  );
}
