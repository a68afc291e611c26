import type { ReactElement } from "react";

import { Tabs } from "expo-router/js-tabs";

import { colors } from "@companion/ui/colors";
import { fonts } from "@companion/ui/fonts";
import Icon from "@/components/Icon";
import { useUnseenAlertCount } from "@/lib/alerts/use-unseen-alerts";

import { TABS } from "./tabs";

export default function TabBar(): ReactElement {
  const unseen = useUnseenAlertCount();
  return (
    <Tabs
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: colors["accent-ink"],
        tabBarInactiveTintColor: colors.muted,
        tabBarLabelPosition: "below-icon",
        tabBarLabelStyle: {
          fontFamily: fonts.regular,
          fontSize: 11,
          fontWeight: "400",
        },
        tabBarBadgeStyle: { backgroundColor: colors.accent, color: colors.ink },
        tabBarStyle: {
          height: 58,
          backgroundColor: colors.card,
          borderColor: colors.border,
        },
      }}
    >
      {TABS.map(({ name, title, icon }) => (
        <Tabs.Screen
          key={name}
          name={name}
          options={{
            title,
            tabBarBadge: name === "wishlist" && unseen > 0 ? unseen : undefined,
            tabBarIcon: ({ focused }) => (
              <Icon name={icon} tone={focused ? "accent-ink" : "muted"} />
            ),
          }}
        />
      ))}
    </Tabs>
  );
}
