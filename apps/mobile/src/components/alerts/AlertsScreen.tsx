import type { ReactElement } from "react";
import { View } from "react-native";

import { router } from "expo-router";

import { dueAlerts } from "@companion/core/alerts/alert";
import IconButton from "@/components/IconButton";
import List from "@/components/List";
import Screen from "@/components/Screen";
import Section from "@/components/Section";
import Text from "@/components/Text";
import { useAlerts, useMarkSeenOnLeave } from "@/lib/alerts/use-alerts";
import { useNow } from "@/lib/time/use-clock";

import AlertRow from "./AlertRow";
import AlertStatus from "./AlertStatus";

export default function AlertsScreen(): ReactElement {
  const alerts = dueAlerts(useAlerts() ?? [], useNow());
  useMarkSeenOnLeave(alerts);
  return (
    <Screen
      title="Alerts"
      scrolls={false}
      actions={
        <IconButton
          icon="cog-outline"
          label="Alert settings"
          onPress={() => router.push("/settings")}
        />
      }
    >
      <List
        data={alerts}
        keyExtractor={({ id }) => id}
        ListHeaderComponent={
          <View className="gap-2 pb-2">
            <AlertStatus />
            <Section title="Recent alerts" />
          </View>
        }
        ListEmptyComponent={
          <Text size="small" tone="muted">
            None yet. The alerts of the last two weeks are listed here.
          </Text>
        }
        renderItem={({ item }) => (
          <View className="pb-2">
            <AlertRow alert={item} />
          </View>
        )}
      />
    </Screen>
  );
}
