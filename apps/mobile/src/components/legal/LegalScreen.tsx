import type { ReactElement } from "react";
import { View } from "react-native";

import { LEGAL_SECTIONS } from "@companion/core/legal";
import Screen from "@/components/Screen";
import Text from "@/components/Text";

export default function LegalScreen(): ReactElement {
  return (
    <Screen title="Legal and privacy">
      {LEGAL_SECTIONS.map(({ title, paragraphs }) => (
        <View key={title} className="gap-2 pt-2">
          <Text role="heading" size="heading" medium>
            {title}
          </Text>
          {paragraphs.map((paragraph) => (
            <Text key={paragraph} tone="muted" selectable>
              {paragraph}
            </Text>
          ))}
        </View>
      ))}
    </Screen>
  );
}
