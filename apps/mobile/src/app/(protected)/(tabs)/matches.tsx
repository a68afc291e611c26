import type { ReactElement } from "react";

import MatchesScreen from "@/components/matches/MatchesScreen";
import TabPage from "@/components/TabPage";

export default function MatchesRoute(): ReactElement {
  return (
    <TabPage>
      <MatchesScreen />
    </TabPage>
  );
}
