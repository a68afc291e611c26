import type { ReactElement } from "react";

import { router } from "expo-router";

import type { Item } from "@companion/core/catalog/item";
import { tierColor } from "@companion/ui/colors";
import ItemArt from "@/components/ItemArt";
import Price from "@/components/Price";
import Text from "@/components/Text";
import Touchable from "@/components/Touchable";
import Wash from "@/components/Wash";

export default function SharedOffer({
  skin,
  costVP,
  isLoading,
}: {
  skin: Item;
  costVP: number;
  isLoading: boolean;
}): ReactElement {
  return (
    <Touchable
      onPress={() => router.push(`/skin/${skin.id}`)}
      className="border-border grow border p-2"
    >
      <Wash color={tierColor(skin.tier?.rank).wash} />
      <ItemArt item={skin} height={44} />
      <Text size="small" className="grow pt-1">
        {isLoading ? "…" : skin.name}
      </Text>
      <Price amount={costVP} />
    </Touchable>
  );
}
