import { useState, type ReactElement } from "react";
import { View } from "react-native";

import { variantName, type SkinLooks } from "@companion/core/catalog/catalog";
import type { Item } from "@companion/core/catalog/item";
import { tierColor } from "@companion/ui/colors";
import Card from "@/components/Card";
import Picture from "@/components/Picture";
import Text from "@/components/Text";
import TierLabel from "@/components/TierLabel";
import Touchable from "@/components/Touchable";
import Wash from "@/components/Wash";
import { useOwnedSkins } from "@/lib/store/use-store";

/** The skin's art and name, with a swatch for each colour variant. */
export default function SkinShowcase({
  skin,
  chromas,
  isReward,
}: {
  skin: Item;
  chromas: SkinLooks["chromas"];
  isReward: boolean;
}): ReactElement {
  const isOwned = useOwnedSkins().has(skin.id);
  const [shown, setShown] = useState(0);
  const chroma = shown > 0 ? chromas[shown] : undefined;
  return (
    <Card className="gap-2 p-4">
      <Wash color={tierColor(skin.tier?.rank).wash} />
      <View className="min-h-5 flex-row justify-between">
        <TierLabel tier={skin.tier} />
        {isOwned && (
          <Text size="caption" tone="win">
            Owned
          </Text>
        )}
      </View>
      <Picture url={chroma?.image ?? skin.image} height={150} />
      <View>
        <Text role="heading" size="heading" medium>
          {skin.name}
        </Text>
        {isReward && (
          <Text size="small" tone="muted">
            Pass reward: never in the store
          </Text>
        )}
      </View>
      {chromas.length > 1 && (
        <>
          <View
            role="radiogroup"
            aria-label="Colour variants"
            className="flex-row flex-wrap gap-2"
          >
            {chromas.map(({ id, swatch, image }, index) => (
              <Touchable
                key={id}
                role="radio"
                aria-label={variantName(chromas, index)}
                aria-checked={index === shown}
                onPress={() => setShown(index)}
                className={`size-12 border-2 p-0.5 ${index === shown ? "border-ink" : "border-transparent"}`}
              >
                <Picture url={swatch ?? image} />
              </Touchable>
            ))}
          </View>
          <Text size="small" tone="muted">
            {variantName(chromas, shown)}
          </Text>
        </>
      )}
    </Card>
  );
}
