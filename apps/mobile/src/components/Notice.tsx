import type { ReactElement } from "react";
import { View } from "react-native";

import type { Tone } from "@companion/ui/colors";
import { useIsCramped } from "@/lib/access/use-is-cramped";

import Card from "./Card";
import Chip from "./Chip";
import Icon, { type IconName } from "./Icon";
import Text from "./Text";

/** A banner for a state that lasts, such as maintenance. */
export default function Notice({
  icon,
  tone = "warning",
  text,
  spokenText,
  action,
}: {
  icon: IconName;
  tone?: Tone;
  text: string;
  /** For a text that changes too often to be read out. */
  spokenText?: string;
  action?: { label: string; onPress(): void };
}): ReactElement {
  const basis = useIsCramped() ? "basis-full" : "basis-36";
  return (
    <Card className="flex-row flex-wrap items-center justify-end gap-x-3 px-3 py-1">
      <View className={`grow flex-row items-center gap-3 py-2 ${basis}`}>
        <Icon name={icon} tone={tone} size={20} />
        <Text aria-label={spokenText} size="small" className="flex-1">
          {text}
        </Text>
      </View>
      {action && <Chip {...action} />}
    </Card>
  );
}
