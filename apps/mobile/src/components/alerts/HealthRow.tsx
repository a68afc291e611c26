import type { ReactElement } from "react";

import Icon from "@/components/Icon";
import Row from "@/components/Row";
import { useAlertHealth } from "@/lib/alerts/use-alert-status";

export default function HealthRow({
  onPress,
}: {
  onPress?(): void;
}): ReactElement {
  const { isWell, title, detail } = useAlertHealth();
  return (
    <Row
      title={title}
      detail={detail}
      leading={
        <Icon
          name={isWell ? "bell-check" : "bell-alert"}
          tone={isWell ? "win" : "warning"}
          size={22}
        />
      }
      onPress={onPress}
    />
  );
}
