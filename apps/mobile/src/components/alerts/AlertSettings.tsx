import type { ReactElement } from "react";
import { View } from "react-native";

import { router } from "expo-router";

import { ALERT_KINDS, KIND_LABELS } from "@companion/core/alerts/alert";
import { describeNight } from "@companion/core/alerts/timing";
import Row from "@/components/Row";
import SwitchRow from "@/components/SwitchRow";
import Text from "@/components/Text";
import { useAlertSettings } from "@/lib/alerts/use-alert-settings";

import DailyTimeSetting from "./DailyTimeSetting";
import PermissionNotice from "./PermissionNotice";

export default function AlertSettings(): ReactElement | null {
  const [settings, change] = useAlertSettings();
  if (!settings) return null;
  return (
    <View className="gap-2">
      <PermissionNotice />
      {ALERT_KINDS.map((kind) => (
        <SwitchRow
          key={kind}
          title={KIND_LABELS[kind].name}
          detail={KIND_LABELS[kind].about}
          value={settings[kind]}
          onChange={(isOn) => change({ [kind]: isOn })}
        />
      ))}
      {settings.daily && (
        <DailyTimeSetting
          value={settings.dailyMinute}
          onChange={(dailyMinute) => change({ dailyMinute })}
        />
      )}
      <Row
        title="Alert status"
        detail="Last checks, recent alerts and a test"
        onPress={() => router.navigate("/alerts")}
      />
      <Text size="caption" tone="muted">
        {`From ${describeNight()}, notifications arrive silently.`}
      </Text>
    </View>
  );
}
