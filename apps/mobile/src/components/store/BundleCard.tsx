import type { ReactElement } from "react";
import { View } from "react-native";

import { router } from "expo-router";

import type { Item } from "@companion/core/catalog/item";
import type { Bundle } from "@companion/core/store/storefront";
import DiscountTag from "@/components/DiscountTag";
import ItemArt from "@/components/ItemArt";
import Price from "@/components/Price";
import Text from "@/components/Text";
import TimeLeft from "@/components/TimeLeft";
import Touchable from "@/components/Touchable";

export default function BundleCard({
  bundle,
  item,
}: {
  bundle: Bundle;
  item: Item;
}): ReactElement {
  return (
    <Touchable
      onPress={() => router.push(`/bundle/${bundle.id}`)}
      className="border-border bg-card border"
    >
      {item.image && <ItemArt item={item} height={120} fit="cover" />}
      <View className="flex-row flex-wrap items-end justify-between gap-x-3 px-3 py-2.5">
        <View className="shrink">
          <Text medium>{item.name}</Text>
          <View className="flex-row flex-wrap items-center gap-x-2">
            <Price amount={bundle.totalPrice} was={bundle.basePrice} />
            <DiscountTag percent={bundle.discountPct} />
          </View>
        </View>
        <TimeLeft endsAt={bundle.endsAt} />
      </View>
    </Touchable>
  );
}
