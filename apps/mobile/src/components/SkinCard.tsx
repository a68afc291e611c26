import type { ReactElement, ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";

import type { Item } from "@companion/core/catalog/item";
import { tierColor } from "@companion/ui/colors";
import { useWished } from "@/lib/wishlist/use-wished";

import Icon from "./Icon";
import ItemArt from "./ItemArt";
import Text from "./Text";
import Touchable from "./Touchable";
import Wash from "./Wash";
import WishButton from "./wishlist/WishButton";

/** A skin on its tier's wash, for a `Grid`. A wished one has a violet border. */
export default function SkinCard({
  skin,
  top,
  note,
  isChecked,
  onPress,
  children,
}: {
  skin: Item;
  /** The line above the art. */
  top: ReactNode;
  /** A highlighted line above the name. */
  note?: string;
  /** When set, the card is a checkbox, and its box takes the heart's place. */
  isChecked?: boolean;
  onPress(): void;
  /** The lines below the name. */
  children: ReactNode;
}): ReactElement {
  const [isWished] = useWished(skin.id);
  const isCheckbox = isChecked !== undefined;
  // Short phones get shorter art, so that two rows fit without scrolling.
  const artHeight = useWindowDimensions().height < 700 ? 48 : 76;
  return (
    <View
      className={`grow border ${(isChecked ?? isWished) ? "border-accent-ink" : "border-border"}`}
    >
      <Wash color={tierColor(skin.tier?.rank).wash} />
      <Touchable
        role={isCheckbox ? "checkbox" : "button"}
        aria-checked={isChecked}
        onPress={onPress}
        className="grow px-3 pb-2.5"
      >
        <View className="min-h-10 flex-row flex-wrap content-center items-center gap-x-1.5 pt-1 pr-6">
          {top}
        </View>
        <View
          className="grow justify-center pb-2"
          style={{ transform: [{ rotate: "-12deg" }] }}
        >
          <ItemArt item={skin} height={artHeight} />
        </View>
        {note ? (
          <Text size="caption" tone="accent-ink">
            {note}
          </Text>
        ) : null}
        <Text medium>{skin.name}</Text>
        {children}
        {isCheckbox && (
          <View className="absolute top-2.5 right-2.5">
            <Icon
              name={isChecked ? "checkbox-marked" : "checkbox-blank-outline"}
              tone={isChecked ? "accent-ink" : "muted"}
            />
          </View>
        )}
      </Touchable>
      {!isCheckbox && (
        <View className="absolute top-0 right-0">
          <WishButton skin={skin} />
        </View>
      )}
    </View>
  );
}
