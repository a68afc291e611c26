import type { ReactElement } from "react";
import { View } from "react-native";

import Icon, { type IconName } from "./Icon";
import Text from "./Text";
import Touchable from "./Touchable";

/** A small button. It is drawn 36 points high inside a target of 44. */
export default function Chip({
  label,
  onPress,
  isActive = false,
  icon,
  spokenLabel,
}: {
  label: string;
  onPress(): void;
  isActive?: boolean;
  /** Shown after the label. */
  icon?: IconName;
  spokenLabel?: string;
}): ReactElement {
  const box = isActive ? "border-accent bg-accent" : "border-outline bg-raised";
  return (
    <Touchable
      onPress={() => onPress()}
      aria-label={spokenLabel ?? (isActive ? `${label}, selected` : undefined)}
      className="min-w-11 shrink justify-center"
    >
      <View
        className={`min-h-9 flex-row items-center justify-center gap-0.5 border px-3 ${box}`}
      >
        <Text size="small" numberOfLines={1} className="shrink">
          {label}
        </Text>
        {icon && <Icon name={icon} size={16} />}
      </View>
    </Touchable>
  );
}
