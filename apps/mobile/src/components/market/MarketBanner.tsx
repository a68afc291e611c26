import type { ReactElement } from "react";
import { View } from "react-native";

import { router } from "expo-router";

import { itemOf } from "@companion/core/catalog/item";
import { formatPercent } from "@companion/core/format";
import { biggestDiscount, liveMarket } from "@companion/core/market/market";
import { formatTimeLeft } from "@companion/core/time";
import type { CurrentStore } from "@companion/sync/store/records";
import { wishlistRecord } from "@companion/sync/wishlist/wishlist";
import { colors } from "@companion/ui/colors";
import Icon from "@/components/Icon";
import Text from "@/components/Text";
import Touchable from "@/components/Touchable";
import Wash from "@/components/Wash";
import { useAccount } from "@/lib/accounts/use-account";
import { useRecord } from "@/lib/records/use-record";
import { useNow } from "@/lib/time/use-clock";

export default function MarketBanner({
  store,
}: {
  store: CurrentStore;
}): ReactElement | null {
  const now = useNow();
  const wishes = useRecord(wishlistRecord(useAccount().id)) ?? [];
  const market = liveMarket(store.nightMarket, now);
  if (!market) return null;

  const wished = market.items.filter(({ skinLevelId }) =>
    wishes.some(
      (wish) => wish.skinLevelId === itemOf(store.items, skinLevelId).id,
    ),
  ).length;
  const facts = [
    `Up to ${formatPercent(biggestDiscount(market.items)?.discountPct ?? null)} off`,
    wished > 0 && `${wished} on your wishlist`,
    `${formatTimeLeft(market.endsAt - now)} left`,
  ];
  return (
    <Touchable
      onPress={() => router.push("/night-market")}
      className="bg-accent flex-row items-center gap-2 px-4 py-3"
    >
      <Wash color={colors.accent} to={colors["accent-wash"]} sideways />
      <View className="flex-1">
        <Text medium>Night Market is live</Text>
        <Text size="small">{facts.filter(Boolean).join(" · ")}</Text>
      </View>
      <Icon name="chevron-right" />
    </Touchable>
  );
}
