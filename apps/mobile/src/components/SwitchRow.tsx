import type { ReactElement } from "react";
import { View } from "react-native";

import Row from "./Row";
import Touchable from "./Touchable";

/** The whole row is the switch. */
export default function SwitchRow({
  title,
  detail,
  value,
  onChange,
}: {
  title: string;
  detail?: string;
  value: boolean;
  onChange(value: boolean): void;
}): ReactElement {
  const track = value
    ? "items-end border-accent bg-accent"
    : "items-start border-muted bg-raised";
  return (
    <Touchable
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
    >
      <Row
        title={title}
        detail={detail}
        trailing={
          <View className={`w-11 border p-0.5 ${track}`}>
            <View className={`size-5 ${value ? "bg-ink" : "bg-muted"}`} />
          </View>
        }
      />
    </Touchable>
  );
}
