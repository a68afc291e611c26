import type { ReactElement } from "react";

import { router } from "expo-router";

import type { Item } from "@companion/core/catalog/item";
import type { Bundle } from "@companion/core/store/storefront";
import AccessoryCard from "@/components/accessories/AccessoryCard";
import Price from "@/components/Price";
import SkinCard from "@/components/SkinCard";
import Text from "@/components/Text";
import TierLabel from "@/components/TierLabel";
import { useOwnedSkins } from "@/lib/store/use-store";

export default function BundleItemCard({
  offer,
  item,
}: {
  offer: Bundle["items"][number];
  item: Item;
}): ReactElement {
  const isOwned = useOwnedSkins().has(item.id);
  const price = <Price amount={offer.discountedPrice} was={offer.basePrice} />;
  if (item.kind !== "skin") {
    return (
      <AccessoryCard item={item} amount={offer.amount}>
        {price}
      </AccessoryCard>
    );
  }
  return (
    <SkinCard
      skin={item}
      top={<TierLabel tier={item.tier} />}
      onPress={() => router.push(`/skin/${item.id}`)}
    >
      {price}
      {isOwned && (
        <Text size="caption" tone="win">
          Owned
        </Text>
      )}
    </SkinCard>
  );
}
