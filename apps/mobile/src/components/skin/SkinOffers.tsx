import type { ReactElement } from "react";
import { View } from "react-native";

import {
  skinsOnOffer,
  type OfferPlace,
} from "@companion/core/wishlist/on-offer";
import Card from "@/components/Card";
import DiscountTag from "@/components/DiscountTag";
import Price from "@/components/Price";
import Affordability from "@/components/store/Affordability";
import Text from "@/components/Text";
import TimeLeft from "@/components/TimeLeft";
import { useFaceDown } from "@/lib/market/use-face-down";
import { useStore } from "@/lib/store/use-store";
import { useNow } from "@/lib/time/use-clock";

const PLACES: Record<OfferPlace, string> = {
  store: "In your store",
  market: "In your Night Market",
  bundle: "In a featured bundle",
};

/** Each place where the skin can be bought in the game right now. */
export default function SkinOffers({
  skinId,
}: {
  skinId: string;
}): ReactElement {
  const store = useStore();
  const faceDown = useFaceDown();
  const now = useNow();
  const sales = (store ? skinsOnOffer(store, now) : []).filter(
    (sale) =>
      sale.skinId === skinId &&
      (sale.place !== "market" || faceDown?.includes(sale.offerId) === false),
  );
  return (
    <>
      {sales.map((sale) => (
        <Card
          key={sale.place}
          className="flex-row flex-wrap items-end justify-between gap-x-3 px-4 py-3"
        >
          <View className="shrink">
            <Text size="small" tone="accent-ink">
              {PLACES[sale.place]}
            </Text>
            <View className="flex-row flex-wrap items-center gap-x-2">
              <Price amount={sale.costVP} was={sale.baseCost} />
              <DiscountTag percent={sale.discountPct ?? 0} />
            </View>
          </View>
          <View className="items-end">
            <Affordability skinId={skinId} costVP={sale.costVP} />
            <TimeLeft endsAt={sale.endsAt} />
          </View>
        </Card>
      ))}
    </>
  );
}
