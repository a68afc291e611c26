import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import type { Tone } from "@companion/ui/colors";
import Card from "@/components/Card";
import Icon, { type IconName } from "@/components/Icon";
import Text from "@/components/Text";

/** A few sentences on something to set up, above the buttons that do it. */
export default function AdviceCard({
  icon,
  tone = "warning",
  title,
  text,
  children,
}: {
  icon: IconName;
  tone?: Tone;
  title: string;
  text: string;
  children: ReactNode;
}): ReactElement {
  return (
    <Card className="gap-3 p-4">
      <View className="flex-row gap-3">
        <Icon name={icon} tone={tone} size={22} />
        <View className="flex-1">
          <Text role="heading" medium>
            {title}
          </Text>
          <Text size="small" tone="muted">
            {text}
          </Text>
        </View>
      </View>
      <View className="flex-row flex-wrap justify-end gap-2">{children}</View>
    </Card>
  );
}
