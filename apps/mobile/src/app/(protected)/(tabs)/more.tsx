import type { ReactElement } from "react";

import MoreScreen from "@/components/more/MoreScreen";
import TabPage from "@/components/TabPage";

export default function MoreRoute(): ReactElement {
  return (
    <TabPage>
      <MoreScreen />
    </TabPage>
  );
}
