import type { ReactElement } from "react";
import { View } from "react-native";

import type { Tone } from "@companion/ui/colors";

import Card from "./Card";
import Chip from "./Chip";
import Icon, { type IconName } from "./Icon";
import Text from "./Text";

/** A banner for a state that lasts, such as maintenance. */
export default function Notice({
  icon,
  tone = "warning",
  text,
  action,
}: {
  icon: IconName;
  tone?: Tone;
  text: string;
  action?: { label: string; onPress(): void };
}): ReactElement {
  return (
    <Card className="flex-row flex-wrap items-center justify-end gap-x-3 px-3 py-1">
      <View className="grow basis-36 flex-row items-center gap-3 py-2">
        <Icon name={icon} tone={tone} size={20} />
        <Text size="small" className="flex-1">
          {text}
        </Text>
      </View>
      {action && <Chip {...action} />}
    </Card>
  );
}
