import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import Text from "./Text";

/** A muted heading, with an optional note at its right, above its content. */
export default function Section({
  title,
  note,
  spokenNote,
  children,
}: {
  title: string;
  note?: string;
  spokenNote?: string;
  children?: ReactNode;
}): ReactElement {
  return (
    <View className="gap-2 pt-2">
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <Text role="heading" size="small" tone="muted" medium>
          {title}
        </Text>
        {note ? (
          <Text size="small" tone="muted" aria-label={spokenNote}>
            {note}
          </Text>
        ) : null}
      </View>
      {children}
    </View>
  );
}
