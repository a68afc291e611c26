import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import { useIsCramped } from "@/lib/access/use-is-cramped";

import Icon, { type IconName } from "./Icon";
import Text from "./Text";
import Touchable from "./Touchable";

const BOX =
  "min-h-14 flex-row items-center gap-3 border border-border bg-card px-4 py-2.5";

/** A line of a menu or a list. With `onPress` it is a button, and ends in a chevron. */
export default function Row({
  title,
  detail,
  icon,
  leading,
  trailing,
  onPress,
}: {
  title: string;
  detail?: string;
  icon?: IconName;
  leading?: ReactNode;
  /** Takes the chevron's place. In a button it must not be tappable itself. */
  trailing?: ReactNode;
  onPress?(): void;
}): ReactElement {
  // Between a picture and a figure, large text would have no room.
  const isStacked = useIsCramped() && Boolean(leading && trailing);
  const content = (
    <>
      {icon ? <Icon name={icon} tone="muted" size={22} /> : leading}
      <View className="flex-1">
        <Text medium>{title}</Text>
        {detail ? (
          <Text size="small" tone="muted">
            {detail}
          </Text>
        ) : null}
        {isStacked && <View className="items-start">{trailing}</View>}
      </View>
      {isStacked
        ? null
        : (trailing ??
          (onPress && <Icon name="chevron-right" tone="muted" size={22} />))}
    </>
  );
  return onPress ? (
    <Touchable onPress={() => onPress()} className={BOX}>
      {content}
    </Touchable>
  ) : (
    <View className={BOX}>{content}</View>
  );
}
