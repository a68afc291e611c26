import type { ReactElement } from "react";
import { View, type PressableProps } from "react-native";

import type { Item } from "@companion/core/catalog/item";
import { rewardLabel, type RewardLine } from "@companion/core/progress/pass";
import { tierColor } from "@companion/ui/colors";
import Icon from "@/components/Icon";
import ItemArt from "@/components/ItemArt";
import Text from "@/components/Text";
import Touchable from "@/components/Touchable";
import Wash from "@/components/Wash";

export default function RewardCard({
  reward,
  item,
  ...press
}: { reward: RewardLine; item: Item } & PressableProps): ReactElement {
  const label = rewardLabel(reward);
  return (
    <Touchable
      aria-label={`${item.name}, ${label}${reward.isReached ? ", reached" : ""}`}
      className="border-border mr-2 flex-1 gap-2 border p-3"
      {...press}
    >
      <Wash color={tierColor(item.tier?.rank).wash} />
      <View className="flex-row items-center justify-between">
        <Text size="caption" tone="muted" className="shrink">
          {label}
        </Text>
        {reward.isReached && <Icon name="check" tone="win" size={16} />}
      </View>
      <View className="grow justify-center" style={{ pointerEvents: "none" }}>
        <ItemArt item={item} height={72} />
      </View>
      <Text size="small" medium numberOfLines={2}>
        {item.name}
      </Text>
    </Touchable>
  );
}
