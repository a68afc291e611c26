import type { ReactElement } from "react";
import { View } from "react-native";

import type { Item } from "@companion/core/catalog/item";
import { tierColor } from "@companion/ui/colors";

import Text from "./Text";

export default function TierLabel({
  tier,
}: {
  tier: Item["tier"];
}): ReactElement | null {
  if (!tier) return null;
  const { ink } = tierColor(tier.rank);
  return (
    <View className="shrink flex-row items-center gap-1.5">
      <View
        className="size-1.5"
        style={{ backgroundColor: ink, transform: [{ rotate: "45deg" }] }}
      />
      <Text size="caption" className="shrink" style={{ color: ink }}>
        {tier.name}
      </Text>
    </View>
  );
}
