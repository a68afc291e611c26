import type { ReactElement } from "react";
import { View } from "react-native";

import type { Item } from "@companion/core/catalog/item";
import type { Bundle } from "@companion/core/store/storefront";
import Card from "@/components/Card";
import DiscountTag from "@/components/DiscountTag";
import ItemArt from "@/components/ItemArt";
import Price from "@/components/Price";
import Text from "@/components/Text";
import TimeLeft from "@/components/TimeLeft";

export default function BundleSummary({
  bundle,
  item,
}: {
  bundle: Bundle;
  item: Item;
}): ReactElement {
  return (
    <Card>
      {item.image ? <ItemArt item={item} height={160} fit="cover" /> : null}
      <View className="gap-1 p-3">
        <Text role="heading" size="heading" medium>
          {item.name}
        </Text>
        <View className="flex-row flex-wrap items-center justify-between gap-x-3">
          <View className="shrink flex-row flex-wrap items-center gap-x-2">
            <Price amount={bundle.totalPrice} was={bundle.basePrice} />
            <DiscountTag percent={bundle.discountPct} />
          </View>
          <TimeLeft endsAt={bundle.endsAt} />
        </View>
      </View>
    </Card>
  );
}
