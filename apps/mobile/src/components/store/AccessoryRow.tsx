import type { ReactElement } from "react";
import { ScrollView, useWindowDimensions, View } from "react-native";

import { router } from "expo-router";

import { itemOf } from "@companion/core/catalog/item";
import type { CurrentStore } from "@companion/sync/store/records";
import ItemArt from "@/components/ItemArt";
import Price from "@/components/Price";
import Section from "@/components/Section";
import Text from "@/components/Text";
import Touchable from "@/components/Touchable";

export default function AccessoryRow({
  store,
}: {
  store: CurrentStore;
}): ReactElement {
  const width = 144 * Math.max(useWindowDimensions().fontScale, 1);
  return (
    <Section title="Accessories">
      {store.accessories.length === 0 ? (
        <Text size="small" tone="muted">
          No accessories are on offer right now.
        </Text>
      ) : (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          style={{ marginHorizontal: -20 }}
        >
          <View className="flex-row gap-2.5 px-5">
            {store.accessories.map(({ itemId, kind, costKC }) => {
              const item = itemOf(store.items, itemId, kind);
              return (
                <Touchable
                  key={itemId}
                  onPress={() => router.push("/accessories")}
                  className="border-border bg-card gap-1 border p-3"
                  style={{ width }}
                >
                  <ItemArt item={item} height={64} />
                  <Text size="small" className="grow">
                    {item.name}
                  </Text>
                  <Price amount={costKC} unit="KC" />
                </Touchable>
              );
            })}
          </View>
        </ScrollView>
      )}
    </Section>
  );
}
