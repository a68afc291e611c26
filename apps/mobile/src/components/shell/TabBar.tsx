import type { ReactElement } from "react";

import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import { NativeTabs } from "expo-router/unstable-native-tabs";

import { colors } from "@companion/ui/colors";
import { useUnseenAlertCount } from "@/lib/alerts/use-unseen-alerts";

import { TABS } from "./tabs";

const TINTS = { default: colors.muted, selected: colors["accent-ink"] };

export default function TabBar(): ReactElement {
  const unseen = useUnseenAlertCount();
  return (
    <NativeTabs
      backgroundColor={colors.card}
      indicatorColor={colors["accent-wash"]}
      badgeBackgroundColor={colors.accent}
      iconColor={TINTS}
      labelStyle={{
        default: { color: TINTS.default },
        selected: { color: TINTS.selected },
      }}
      labelVisibilityMode="labeled"
      disableTransparentOnScrollEdge
    >
      {TABS.map(({ name, title, icon, symbol }) => (
        <NativeTabs.Trigger key={name} name={name}>
          <NativeTabs.Trigger.Label>{title}</NativeTabs.Trigger.Label>
          <NativeTabs.Trigger.Icon
            sf={symbol}
            src={
              <NativeTabs.Trigger.VectorIcon
                family={MaterialCommunityIcons}
                name={icon}
              />
            }
          />
          {name === "wishlist" && unseen > 0 && (
            <NativeTabs.Trigger.Badge>
              {String(unseen)}
            </NativeTabs.Trigger.Badge>
          )}
        </NativeTabs.Trigger>
      ))}
    </NativeTabs>
  );
}
