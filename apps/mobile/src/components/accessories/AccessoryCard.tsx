import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import { KIND_NAMES, type Item } from "@companion/core/catalog/item";
import Card from "@/components/Card";
import ItemArt from "@/components/ItemArt";
import Text from "@/components/Text";

/** Any item but a skin, for a `Grid`. */
export default function AccessoryCard({
  item,
  amount = 1,
  children,
}: {
  item: Item;
  amount?: number;
  /** The lines below the name. */
  children: ReactNode;
}): ReactElement {
  return (
    <Card accessible className="grow px-3 pt-3 pb-2.5">
      <Text size="caption" tone="muted">
        {KIND_NAMES[item.kind]}
        {amount > 1 ? ` ×${amount}` : ""}
      </Text>
      <View className="grow justify-center py-2">
        <ItemArt item={item} height={96} />
      </View>
      <Text medium>{item.name}</Text>
      {children}
    </Card>
  );
}
