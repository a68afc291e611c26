import type { ReactElement } from "react";

import StoreScreen from "@/components/store/StoreScreen";
import TabPage from "@/components/TabPage";

export default function StoreRoute(): ReactElement {
  return (
    <TabPage>
      <StoreScreen />
    </TabPage>
  );
}
