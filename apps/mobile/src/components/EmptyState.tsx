import type { ReactElement } from "react";
import { View } from "react-native";

import Button from "./Button";
import Icon, { type IconName } from "./Icon";
import Text from "./Text";

/** For a screen with nothing to show. The message says what to do next. */
export default function EmptyState({
  icon,
  title,
  message,
  action,
}: {
  icon: IconName;
  title: string;
  message: string;
  action?: { label: string; onPress(): void };
}): ReactElement {
  return (
    <View className="items-center gap-2 px-4 py-12">
      <Icon name={icon} tone="muted" size={40} />
      <Text role="heading" size="heading" medium className="text-center">
        {title}
      </Text>
      <Text size="small" tone="muted" className="text-center">
        {message}
      </Text>
      {action && <Button {...action} className="mt-3" />}
    </View>
  );
}
