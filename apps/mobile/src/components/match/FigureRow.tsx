import type { ReactElement } from "react";
import { View } from "react-native";

import Card from "@/components/Card";
import Text from "@/components/Text";

/** A few headline figures abreast. They wrap when the text is large. */
export default function FigureRow({
  figures,
}: {
  figures: [label: string, value: string][];
}): ReactElement {
  return (
    <Card className="flex-row flex-wrap justify-around gap-x-3 gap-y-2 p-3">
      {figures.map(([label, value]) => (
        <View key={label} accessible className="items-center">
          <Text size="heading" medium>
            {value}
          </Text>
          <Text size="caption" tone="muted">
            {label}
          </Text>
        </View>
      ))}
    </Card>
  );
}
