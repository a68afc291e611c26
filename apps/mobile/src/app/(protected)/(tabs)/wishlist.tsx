import type { ReactElement } from "react";

import TabPage from "@/components/TabPage";
import WishlistScreen from "@/components/wishlist/WishlistScreen";

export default function WishlistRoute(): ReactElement {
  return (
    <TabPage>
      <WishlistScreen />
    </TabPage>
  );
}
