import type { ReactElement } from "react";
import { View } from "react-native";

import type { Skin } from "@companion/core/catalog/catalog";
import { REWARD_NOTE } from "@companion/core/wishlist/entries";
import Text from "@/components/Text";
import TierLabel from "@/components/TierLabel";
import SkinLine from "@/components/wishlist/SkinLine";
import WishButton from "@/components/wishlist/WishButton";

export default function ResultRow({
  skin,
  isOwned,
}: {
  skin: Skin;
  isOwned: boolean;
}): ReactElement {
  return (
    <SkinLine skin={skin} button={<WishButton skin={skin} />}>
      <View className="flex-row flex-wrap items-center gap-x-2">
        <TierLabel tier={skin.tier} />
        {isOwned && (
          <Text size="caption" tone="win">
            Owned
          </Text>
        )}
      </View>
      {skin.isReward && (
        <Text size="caption" tone="muted">
          {REWARD_NOTE}
        </Text>
      )}
    </SkinLine>
  );
}
