import { memo, type ReactElement } from "react";
import { View } from "react-native";

import { router } from "expo-router";

import type { Item } from "@companion/core/catalog/item";
import { formatVP } from "@companion/core/format";
import { saving } from "@companion/core/market/market";
import type { MarketOffer } from "@companion/core/store/storefront";
import DiscountTag from "@/components/DiscountTag";
import Price from "@/components/Price";
import SkinCard from "@/components/SkinCard";
import Affordability from "@/components/store/Affordability";
import Text from "@/components/Text";
import TierLabel from "@/components/TierLabel";
import { useWished } from "@/lib/wishlist/use-wished";

function MarketCard({
  offer,
  skin,
  hasBiggestDiscount,
  savesMost,
  isSelected,
  onToggle,
}: {
  offer: MarketOffer;
  skin: Item;
  hasBiggestDiscount: boolean;
  savesMost: boolean;
  /** Set while cards are being added up, when a tap selects instead of opening. */
  isSelected: boolean | undefined;
  onToggle(offerId: string): void;
}): ReactElement {
  const [isWished] = useWished(skin.id);
  const marks = [
    isWished && "On\u00a0wishlist",
    hasBiggestDiscount && "Biggest\u00a0%",
    savesMost && "Saves\u00a0most",
  ]
    .filter(Boolean)
    .join(" · ");
  return (
    <SkinCard
      skin={skin}
      isChecked={isSelected}
      onPress={() =>
        isSelected === undefined
          ? router.push(`/skin/${skin.id}`)
          : onToggle(offer.skinLevelId)
      }
      top={<DiscountTag percent={offer.discountPct} />}
      note={marks}
    >
      <Price amount={offer.discountCost} was={offer.baseCost} />
      <Text size="caption" tone="muted">
        {`You save ${formatVP(saving(offer))}`}
      </Text>
      <View className="flex-row flex-wrap items-center justify-between gap-x-1 pt-0.5">
        <TierLabel tier={skin.tier} />
        <Affordability skinId={skin.id} costVP={offer.discountCost} />
      </View>
    </SkinCard>
  );
}

export default memo(MarketCard);
