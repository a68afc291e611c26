import type { ReactElement } from "react";

import SwitchRow from "@/components/SwitchRow";
import { useSettings } from "@/lib/settings/use-settings";

export default function MarketSetting(): ReactElement {
  const [{ hideMarketCards }, change] = useSettings();
  return (
    <SwitchRow
      title="Keep market cards face down"
      detail="Cards you have not flipped in the game stay hidden until you tap them. A wished skin always shows."
      value={hideMarketCards}
      onChange={(value) => change({ hideMarketCards: value })}
    />
  );
}
