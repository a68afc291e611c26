import type { ReactElement } from "react";

import type { Item } from "@companion/core/catalog/item";
import IconButton from "@/components/IconButton";
import { useWished } from "@/lib/wishlist/use-wished";

export default function WishButton({ skin }: { skin: Item }): ReactElement {
  const [isWished, toggle] = useWished(skin.id);
  return (
    <IconButton
      icon={isWished ? "heart" : "heart-outline"}
      tone={isWished ? "accent-ink" : "muted"}
      label={
        isWished
          ? `Remove ${skin.name} from wishlist`
          : `Add ${skin.name} to wishlist`
      }
      onPress={toggle}
    />
  );
}
