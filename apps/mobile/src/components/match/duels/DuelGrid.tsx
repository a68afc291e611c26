import type { ReactElement } from "react";
import { View } from "react-native";

import type { DuelRow } from "@companion/core/match/duels";
import { agentName } from "@companion/core/match/labels";
import Card from "@/components/Card";
import Text from "@/components/Text";
import { useMatchView } from "@/lib/match/match-view";
import { useTextRoom } from "@/lib/match/use-text-room";
import { spokenDuel } from "@/lib/match/words";

import AgentPortrait from "../AgentPortrait";
import DuelCells from "./DuelCells";

export default function DuelGrid({ rows }: { rows: DuelRow[] }): ReactElement {
  const { viewer, names, nameOf } = useMatchView();
  const { isTight } = useTextRoom();
  const nameColumn = { width: isTight ? 64 : 96 };
  return (
    <Card testID="duel-matrix" className="py-2">
      <View aria-hidden className="flex-row px-2 pb-1">
        <View style={nameColumn} />
        {rows[0]?.duels.map(({ opponent }) => (
          <View key={opponent.seat} className="flex-1 items-center gap-0.5">
            <AgentPortrait agentId={opponent.agentId} />
            <Text
              size="caption"
              tone="muted"
              numberOfLines={1}
              maxFontSizeMultiplier={1}
              className="max-w-full"
            >
              {agentName(names, opponent.agentId)}
            </Text>
          </View>
        ))}
      </View>
      {rows.map(({ player, duels }) => (
        <View
          key={player.seat}
          accessible
          role="img"
          aria-label={`${nameOf(player)}: ${duels.map(({ opponent, won, lost }) => `${spokenDuel(won, lost)} against ${nameOf(opponent)}`).join(". ")}`}
          className={`flex-row items-center px-2 ${player.seat === viewer.seat ? "bg-accent-wash" : ""}`}
        >
          <View
            className="flex-row items-center gap-1.5 pr-1"
            style={nameColumn}
          >
            {!isTight && <AgentPortrait agentId={player.agentId} size={24} />}
            <Text
              size="caption"
              numberOfLines={1}
              maxFontSizeMultiplier={1}
              className="flex-1"
            >
              {nameOf(player)}
            </Text>
          </View>
          <DuelCells duels={duels} />
        </View>
      ))}
    </Card>
  );
}
