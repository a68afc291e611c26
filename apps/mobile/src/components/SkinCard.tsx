import type { ReactElement, ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";

import type { Item } from "@companion/core/catalog/item";
import { tierColor } from "@companion/ui/colors";
import { useWished } from "@/lib/wishlist/use-wished";

import ItemArt from "./ItemArt";
import Text from "./Text";
import Touchable from "./Touchable";
import Wash from "./Wash";
import WishButton from "./wishlist/WishButton";

/** A skin on its tier's wash, for a `Grid`. A wished one has a violet border. */
export default function SkinCard({
  skin,
  top,
  corner = <WishButton skin={skin} />,
  onPress,
  children,
}: {
  skin: Item;
  /** The line above the art. */
  top: ReactNode;
  corner?: ReactNode;
  onPress(): void;
  /** The lines below the name. */
  children: ReactNode;
}): ReactElement {
  const [isWished] = useWished(skin.id);
  // Short phones get shorter art, so that two rows fit without scrolling.
  const artHeight = useWindowDimensions().height < 700 ? 56 : 84;
  return (
    <View
      className={`grow border ${isWished ? "border-accent-ink" : "border-border"}`}
    >
      <Wash color={tierColor(skin.tier?.rank).wash} />
      <Touchable onPress={onPress} className="grow px-3 pb-2.5">
        <View className="min-h-10 flex-row flex-wrap content-center items-center gap-x-2 pt-1 pr-8">
          {top}
        </View>
        <View
          className="grow justify-center pb-2"
          style={{ transform: [{ rotate: "-12deg" }] }}
        >
          <ItemArt item={skin} height={artHeight} />
        </View>
        <Text medium>{skin.name}</Text>
        {children}
      </Touchable>
      <View className="absolute top-0 right-0">{corner}</View>
    </View>
  );
}
