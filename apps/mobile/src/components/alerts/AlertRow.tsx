import type { ReactElement } from "react";
import { View } from "react-native";

import {
  isUnseen,
  type Alert,
  type AlertKind,
} from "@companion/core/alerts/alert";
import { formatMoment } from "@companion/core/format";
import Icon, { type IconName } from "@/components/Icon";
import Text from "@/components/Text";
import Touchable from "@/components/Touchable";
import { openAlert } from "@/lib/alerts/open-alert";
import { useSync } from "@/lib/runtime/use-runtime";
import { useNow } from "@/lib/time/use-clock";

const ICONS: Record<AlertKind, IconName> = {
  wish: "heart",
  lastCall: "timer-sand",
  daily: "storefront",
  market: "cards",
  signIn: "account-alert",
};

export default function AlertRow({ alert }: { alert: Alert }): ReactElement {
  const sync = useSync();
  const now = useNow();
  const isNew = isUnseen(alert, now);
  const notes = [
    isNew && "New",
    formatMoment(alert.at, now),
    alert.endsAt <= now && "Ended",
  ];
  return (
    <Touchable
      onPress={() => openAlert(sync, alert)}
      className={`border-border flex-row items-center gap-3 border px-4 py-2.5 ${isNew ? "bg-accent-wash" : "bg-card"}`}
    >
      <Icon
        name={ICONS[alert.kind]}
        tone={isNew ? "accent-ink" : "muted"}
        size={22}
      />
      <View className="flex-1">
        <Text medium>{alert.title}</Text>
        <Text size="small" tone="muted">
          {alert.body}
        </Text>
        <Text size="caption" tone={isNew ? "accent-ink" : "muted"}>
          {notes.filter(Boolean).join(" · ")}
        </Text>
      </View>
    </Touchable>
  );
}
