import type { ReactElement } from "react";
import { View } from "react-native";

import { agentName, kdaText } from "@companion/core/match/labels";
import type { MatchPlayer } from "@companion/core/match/match";
import { scoreboard } from "@companion/core/match/scoreboard";
import Select from "@/components/Select";
import { useMatchView } from "@/lib/match/match-view";
import { useTextRoom } from "@/lib/match/use-text-room";
import { dotted, teamName } from "@/lib/match/words";

export default function PlayerPicker(): ReactElement {
  const { match, viewer, isOwn, names, nameOf, viewAs } = useMatchView();
  const { isTight } = useTextRoom();
  const labelOf = (player: MatchPlayer): string =>
    player.tag && nameOf(player) === player.name
      ? `${player.name}#${player.tag}`
      : nameOf(player);
  const choices = scoreboard(match, viewer).flatMap(({ side, lines }) =>
    lines.map(({ player }) => ({
      value: player.puuid,
      label: labelOf(player),
      detail: dotted(
        side === "own" && teamName(isOwn),
        side === "other" && "Opponent",
        agentName(names, player.agentId),
        kdaText(player.stats),
      ),
    })),
  );
  return (
    <View className={isTight ? "max-w-28" : "max-w-44"}>
      <Select
        title="View as"
        label={isTight || !isOwn ? nameOf(viewer) : "View as: You"}
        isActive={!isOwn}
        choices={choices}
        value={viewer.puuid}
        onChange={viewAs}
      />
    </View>
  );
}
