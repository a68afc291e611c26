import type { ReactElement } from "react";

import { router } from "expo-router";

import AlertSettings from "@/components/alerts/AlertSettings";
import LiveActivitySetting from "@/components/glance/LiveActivitySetting";
import MarketSetting from "@/components/market/MarketSetting";
import Row from "@/components/Row";
import Screen from "@/components/Screen";
import Section from "@/components/Section";
import { APP_VERSION } from "@/lib/device/app-version";

import BackupSetting from "./BackupSetting";
import LanguageSetting from "./LanguageSetting";

export default function SettingsScreen(): ReactElement {
  return (
    <Screen title="Settings">
      <Section title="Notifications">
        <AlertSettings />
        <LiveActivitySetting />
      </Section>
      <Section title="Store">
        <MarketSetting />
        <LanguageSetting />
      </Section>
      <Section title="Backup">
        <BackupSetting />
      </Section>
      <Section title="About" note={`Version ${APP_VERSION}`}>
        <Row
          icon="scale-balance"
          title="Legal and privacy"
          detail="Unofficial, and not endorsed by Riot Games"
          onPress={() => router.push("/legal")}
        />
      </Section>
    </Screen>
  );
}
