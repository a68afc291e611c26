import type { ReactElement } from "react";

import { KIND_NAMES, type Item } from "@companion/core/catalog/item";
import { rewardLabel, type RewardLine } from "@companion/core/progress/pass";
import ItemArt from "@/components/ItemArt";
import Sheet from "@/components/Sheet";
import Text from "@/components/Text";

export default function RewardSheet({
  reward,
  item,
  onClose,
}: {
  reward: RewardLine;
  item: Item;
  onClose(): void;
}): ReactElement {
  return (
    <Sheet title={item.name} onClose={onClose}>
      <ItemArt item={item} height={item.image ? 200 : 64} />
      <Text medium>{`${KIND_NAMES[item.kind]} · ${rewardLabel(reward)}`}</Text>
      <Text size="small" tone="muted">
        {reward.isReached
          ? "You have reached this level."
          : "You have not reached this level yet."}
        {reward.isFree ? "" : " Its reward needs the premium pass."}
      </Text>
    </Sheet>
  );
}
