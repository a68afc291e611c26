import {
  useCallback,
  useDeferredValue,
  useState,
  type ReactElement,
} from "react";
import { View } from "react-native";

import { router } from "expo-router";

import { itemOf, type Items } from "@companion/core/catalog/item";
import {
  bestDeal,
  biggestDiscount,
  sortOffers,
  type MarketOrder,
} from "@companion/core/market/market";
import type { NightMarket } from "@companion/core/store/storefront";
import Chip from "@/components/Chip";
import type { Choice } from "@/components/ChoiceList";
import Grid from "@/components/Grid";
import IconButton from "@/components/IconButton";
import Screen from "@/components/Screen";
import Select from "@/components/Select";
import StoreNotices from "@/components/store/StoreNotices";
import TimeLeft from "@/components/TimeLeft";
import { useStoreRequest } from "@/lib/store/use-store";

import FlipCard from "./FlipCard";
import MarketCard from "./MarketCard";
import MarketSetting from "./MarketSetting";
import PastMarkets from "./PastMarkets";
import SelectionTotal from "./SelectionTotal";

const ORDERS: Choice<MarketOrder>[] = [
  { value: "game", label: "Game order" },
  { value: "discount", label: "Discount" },
  { value: "price", label: "Price" },
  { value: "saving", label: "Saving" },
];

const BELOW_CARDS = (
  <>
    <MarketSetting />
    <PastMarkets />
  </>
);

export default function LiveMarket({
  market,
  items,
  faceDown,
}: {
  market: NightMarket;
  items: Items;
  faceDown: string[];
}): ReactElement {
  const { refresh } = useStoreRequest();
  const [order, setOrder] = useState<MarketOrder>("game");
  /** Null unless the player is adding cards up. */
  const [selected, setSelected] = useState<string[] | null>(null);
  // The total shows at once, and the cards turn into checkboxes after it.
  const isAdding = useDeferredValue(selected !== null);
  const toggle = useCallback(
    (id: string): void =>
      setSelected((ids) =>
        ids?.includes(id)
          ? ids.filter((other) => other !== id)
          : [...(ids ?? []), id],
      ),
    [],
  );

  return (
    <Screen
      title="Night Market"
      onRefresh={refresh}
      actions={
        <IconButton
          icon="share-variant"
          label="Share"
          onPress={() => router.push("/story?kind=market")}
        />
      }
      footer={
        selected && (
          <SelectionTotal
            offers={market.items.filter(({ skinLevelId }) =>
              selected.includes(skinLevelId),
            )}
            onDone={() => setSelected(null)}
          />
        )
      }
    >
      <View className="-my-1 flex-row flex-wrap items-center justify-between gap-x-3">
        <TimeLeft endsAt={market.endsAt} />
        <View className="flex-row flex-wrap gap-x-2">
          {!selected && <Chip label="Add up" onPress={() => setSelected([])} />}
          <Select
            title="Sort by"
            label={order === "game" ? "Sort" : undefined}
            choices={ORDERS}
            value={order}
            onChange={setOrder}
          />
        </View>
      </View>
      <StoreNotices section="nightMarket" />
      <Grid>
        {sortOffers(market.items, order).map((offer) => {
          const id = offer.skinLevelId;
          return (
            <FlipCard
              key={id}
              offerId={id}
              position={market.items.indexOf(offer) + 1}
              isFaceDown={faceDown.includes(id)}
            >
              <MarketCard
                offer={offer}
                skin={itemOf(items, id)}
                hasBiggestDiscount={offer === biggestDiscount(market.items)}
                savesMost={offer === bestDeal(market.items)}
                isSelected={isAdding ? !!selected?.includes(id) : undefined}
                onToggle={toggle}
              />
            </FlipCard>
          );
        })}
      </Grid>
      {BELOW_CARDS}
    </Screen>
  );
}
