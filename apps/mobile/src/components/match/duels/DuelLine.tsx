import type { ReactElement } from "react";
import { View } from "react-native";

import { formatNumber } from "@companion/core/format";
import type { Duel } from "@companion/core/match/duels";
import { agentName } from "@companion/core/match/labels";
import Text from "@/components/Text";
import { useIsCramped } from "@/lib/access/use-is-cramped";
import { useMatchView } from "@/lib/match/match-view";
import { dotted, spokenDuel, tally, tallyTone } from "@/lib/match/words";

import AgentPortrait from "../AgentPortrait";

export default function DuelLine({
  duel: { opponent, won, lost, dealt, taken },
}: {
  duel: Duel;
}): ReactElement {
  const { names, nameOf } = useMatchView();
  const isCramped = useIsCramped();
  return (
    <View accessible className="flex-row items-center gap-2.5 px-3 py-2">
      {!isCramped && <AgentPortrait agentId={opponent.agentId} />}
      <View className="flex-1">
        <Text size="small">{nameOf(opponent)}</Text>
        <Text size="caption" tone="muted">
          {dotted(
            agentName(names, opponent.agentId),
            dealt + taken > 0 &&
              `${formatNumber(dealt)}\u00a0dealt · ${formatNumber(taken)}\u00a0taken`,
          )}
        </Text>
      </View>
      <View className="items-center gap-1">
        <Text
          size="small"
          medium
          tone={tallyTone(won, lost)}
          aria-label={spokenDuel(won, lost)}
        >
          {tally(won, lost)}
        </Text>
        <View className="bg-raised h-1 w-16 flex-row">
          <View className="bg-win" style={{ flexGrow: won }} />
          <View className="bg-loss" style={{ flexGrow: lost }} />
        </View>
      </View>
    </View>
  );
}
