import type { ReactElement, ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";

import { router } from "expo-router";

import type { Item } from "@companion/core/catalog/item";
import { tierColor } from "@companion/ui/colors";
import ItemArt from "@/components/ItemArt";
import Text from "@/components/Text";
import Touchable from "@/components/Touchable";
import Wash from "@/components/Wash";
import { useIsCramped } from "@/lib/access/use-is-cramped";

/** A skin in a list. It opens Skin Detail, and ends in a button of its own. */
export default function SkinLine({
  skin,
  isMarked = false,
  disabled,
  button,
  children,
}: {
  skin: Item;
  /** Gives it a violet border and its tier's wash. */
  isMarked?: boolean;
  disabled?: boolean;
  button: ReactNode;
  /** The lines below the name. */
  children: ReactNode;
}): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const isCramped = useIsCramped();
  const artWidth = width / fontScale < 360 ? 60 : 88;
  return (
    <View
      className={`bg-card flex-row items-center border ${isMarked ? "border-accent-ink" : "border-border"}`}
    >
      {isMarked && <Wash color={tierColor(skin.tier?.rank).wash} sideways />}
      <Touchable
        disabled={disabled}
        onPress={() => router.push(`/skin/${skin.id}`)}
        className="flex-1 flex-row items-center gap-2 py-3 pl-3.5"
      >
        <View className="flex-1">
          <Text medium>{skin.name}</Text>
          {children}
        </View>
        {!isCramped && <ItemArt item={skin} width={artWidth} height={48} />}
      </Touchable>
      {button}
    </View>
  );
}
