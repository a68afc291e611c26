import type { ReactElement } from "react";

import { router } from "expo-router";

import { accountName } from "@companion/core/account";
import type { IconName } from "@/components/Icon";
import Row from "@/components/Row";
import Screen from "@/components/Screen";
import Section from "@/components/Section";
import { useAccount } from "@/lib/accounts/use-account";
import { useRuntime } from "@/lib/runtime/use-runtime";

const MENU: Record<string, [title: string, icon: IconName, route: string][]> = {
  Store: [
    ["Night Market", "weather-night", "/night-market"],
    ["Accessory Store", "cards-outline", "/accessories"],
    ["Store History", "calendar-month", "/history"],
    ["Skin Search", "magnify", "/search"],
  ],
  You: [
    ["Missions & Pass", "flag-checkered", "/missions"],
    ["Streak", "fire", "/streak"],
    ["Friends", "account-multiple", "/friends"],
    ["Year in Review", "party-popper", "/year"],
  ],
  App: [
    ["Settings", "cog", "/settings"],
    ["Feedback & Voting", "message-text-outline", "/feedback"],
  ],
};

export default function MoreScreen(): ReactElement {
  const { demo } = useRuntime();
  return (
    <Screen title="More">
      <Row
        icon="account-circle"
        title="Accounts"
        detail={accountName(useAccount())}
        onPress={() => router.push("/accounts")}
      />
      {demo && (
        <Row
          icon="flask-outline"
          title="Demo controls"
          onPress={() => router.push("/demo")}
        />
      )}
      {Object.entries(MENU).map(([section, rows]) => (
        <Section key={section} title={section}>
          {rows.map(([title, icon, route]) => (
            <Row
              key={route}
              icon={icon}
              title={title}
              onPress={() => router.push(route)}
            />
          ))}
        </Section>
      ))}
    </Screen>
  );
}
