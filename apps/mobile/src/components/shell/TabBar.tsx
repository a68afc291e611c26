import type { ReactElement } from "react";
import type { ColorValue, ImageSourcePropType } from "react-native";

import { NativeTabs } from "expo-router/unstable-native-tabs";

import { colors } from "@companion/ui/colors";
import type { IconName } from "@/components/Icon";
import { useUnseenAlertCount } from "@/lib/alerts/use-unseen-alerts";
import { IconSet } from "@/lib/icons/icon-set";

import { TABS } from "./tabs";

const TINTS = { default: colors.muted, selected: colors["accent-ink"] };

const drawnIcons = new Map<IconName, Promise<ImageSourcePropType | null>>();

/** Android's tabs ask for their icons at each render, and each drawing is a new file. */
const ICONS = {
  getImageSource(name: IconName, size: number, color: ColorValue) {
    const icon =
      drawnIcons.get(name) ?? IconSet.getImageSource(name, size, color);
    drawnIcons.set(name, icon);
    return icon;
  },
};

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
            src={<NativeTabs.Trigger.VectorIcon family={ICONS} name={icon} />}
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
