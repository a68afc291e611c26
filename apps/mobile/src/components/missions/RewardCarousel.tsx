import { useRef, useState, type ReactElement } from "react";
import { Platform, useWindowDimensions } from "react-native";

import { router } from "expo-router";

import { itemOf, type Item } from "@companion/core/catalog/item";
import {
  nextRewardIndex,
  type RewardLine,
} from "@companion/core/progress/pass";
import Loading from "@/components/Loading";
import Pager from "@/components/Pager";
import { useItems } from "@/lib/catalog/use-catalog";

import RewardCard from "./RewardCard";
import RewardSheet from "./RewardSheet";

export default function RewardCarousel({
  rewards,
}: {
  rewards: RewardLine[];
}): ReactElement {
  const { fontScale } = useWindowDimensions();
  const { items, isLoading } = useItems(rewards.map(({ itemId }) => itemId));
  const [index, setIndex] = useState(() => nextRewardIndex(rewards));
  const [shown, setShown] = useState<{ reward: RewardLine; item: Item }>();
  // A mouse drag ends on the card that it began on, which would count as a press.
  const wasSwiped = useRef(false);
  if (isLoading && Object.keys(items).length === 0)
    return <Loading label="Loading the rewards…" />;

  const open = (reward: RewardLine, item: Item): void => {
    if (item.kind === "skin") router.push(`/skin/${item.id}`);
    else setShown({ reward, item });
  };
  return (
    <>
      <Pager
        noun="reward"
        items={rewards}
        index={index}
        onChange={setIndex}
        onSwipe={() => void (wasSwiped.current = true)}
        height={110 + 80 * fontScale}
        itemWidth={Math.min(156 * fontScale, 260)}
      >
        {(reward, position) => {
          const item = itemOf(items, reward.itemId, reward.kind);
          return (
            <RewardCard
              reward={reward}
              item={item}
              tabIndex={position === index ? 0 : -1}
              onPointerDown={() => void (wasSwiped.current = false)}
              onPress={() => {
                if (Platform.OS !== "web" || !wasSwiped.current)
                  open(reward, item);
              }}
            />
          );
        }}
      </Pager>
      {shown && <RewardSheet {...shown} onClose={() => setShown(undefined)} />}
    </>
  );
}
