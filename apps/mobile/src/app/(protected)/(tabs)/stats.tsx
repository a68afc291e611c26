import type { ReactElement } from "react";

import StatsScreen from "@/components/stats/StatsScreen";
import TabPage from "@/components/TabPage";

export default function StatsRoute(): ReactElement {
  return (
    <TabPage>
      <StatsScreen />
    </TabPage>
  );
}
