import type { ReactElement } from "react";

import Screen from "@/components/Screen";

export default function WishlistScreen(): ReactElement {
  return <Screen title="Wishlist">{null}</Screen>;
}
