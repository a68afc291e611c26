import { useDeferredValue, useMemo, useState, type ReactElement } from "react";
import { ScrollView, View } from "react-native";

import { tabsOf, type MatchTab } from "@companion/core/match/tabs";
import Text from "@/components/Text";
import Touchable from "@/components/Touchable";
import { useIsCramped } from "@/lib/access/use-is-cramped";
import { useMatchView } from "@/lib/match/match-view";
import { useTextRoom } from "@/lib/match/use-text-room";

import DuelsTab from "./duels/DuelsTab";
import EconomyTab from "./economy/EconomyTab";
import PerformanceTab from "./performance/PerformanceTab";
import RoundsTab from "./rounds/RoundsTab";
import ScoreboardTab from "./scoreboard/ScoreboardTab";

const TABS: Record<
  MatchTab,
  { label: string; Content(): ReactElement | null }
> = {
  scoreboard: { label: "Scoreboard", Content: ScoreboardTab },
  rounds: { label: "Rounds", Content: RoundsTab },
  duels: { label: "Duels", Content: DuelsTab },
  performance: { label: "Performance", Content: PerformanceTab },
  economy: { label: "Economy", Content: EconomyTab },
};

export default function MatchTabs(): ReactElement {
  const { match } = useMatchView();
  const { isTight } = useTextRoom();
  const isCramped = useIsCramped();
  const [current, setCurrent] = useState<MatchTab>("scoreboard");
  // The underline moves at once, and the tab's figures follow.
  const { Content, label } = TABS[useDeferredValue(current)];
  const content = useMemo(() => <Content />, [Content]);
  return (
    <>
      <View className="-mx-5 -my-1.5">
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={{ flexGrow: 1 }}
        >
          <View
            role="tablist"
            className={`grow flex-row justify-between ${isTight ? "px-2" : "px-4"} ${isCramped ? "gap-2" : ""}`}
          >
            {tabsOf(match).map((tab) => (
              <Touchable
                key={tab}
                role="tab"
                aria-selected={tab === current}
                onPress={() => setCurrent(tab)}
                className="min-w-11 items-center justify-center px-1"
              >
                <View
                  className={`border-b-2 py-1 ${tab === current ? "border-accent-ink" : "border-transparent"}`}
                >
                  <Text
                    size={isTight ? "caption" : "small"}
                    tone={tab === current ? "ink" : "muted"}
                    medium
                  >
                    {TABS[tab].label}
                  </Text>
                </View>
              </Touchable>
            ))}
          </View>
        </ScrollView>
      </View>
      <View role="tabpanel" aria-label={label} className="gap-2.5">
        {content}
      </View>
    </>
  );
}
