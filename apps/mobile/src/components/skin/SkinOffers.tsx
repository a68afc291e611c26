import type { ReactElement } from "react";
import { View } from "react-native";

import { salesOf, type Sale } from "@companion/core/store/sales";
import Card from "@/components/Card";
import DiscountTag from "@/components/DiscountTag";
import Price from "@/components/Price";
import Affordability from "@/components/store/Affordability";
import Text from "@/components/Text";
import TimeLeft from "@/components/TimeLeft";
import { useFaceDown } from "@/lib/market/use-face-down";
import { useStore } from "@/lib/store/use-store";
import { useNow } from "@/lib/time/use-clock";

const PLACES: Record<Sale["place"], string> = {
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
  const sales = (store ? salesOf(store, store.items, now) : []).filter(
    (sale) =>
      sale.skinId === skinId &&
      (sale.place !== "market" || faceDown?.includes(sale.offerId) === false),
  );
  return (
    <>
      {sales.map((sale, index) => (
        <Card
          key={index}
          className="flex-row flex-wrap items-end justify-between gap-x-3 px-4 py-3"
        >
          <View className="shrink">
            <Text size="small" tone="accent-ink">
              {PLACES[sale.place]}
            </Text>
            <View className="flex-row flex-wrap items-center gap-x-2">
              <Price amount={sale.price} was={sale.basePrice} />
              <DiscountTag percent={sale.discountPct} />
            </View>
          </View>
          <View className="items-end">
            <Affordability skinId={skinId} costVP={sale.price} />
            <TimeLeft endsAt={sale.endsAt} />
          </View>
        </Card>
      ))}
    </>
  );
}
