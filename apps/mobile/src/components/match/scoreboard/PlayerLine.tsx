import type { ReactElement } from "react";
import { View } from "react-native";

import { agentName, ordinal, rankName } from "@companion/core/match/labels";
import type { ScoreLine } from "@companion/core/match/scoreboard";
import Text from "@/components/Text";
import Touchable from "@/components/Touchable";
import { phoneLabel } from "@/lib/access/phone-label";
import { useIsCramped } from "@/lib/access/use-is-cramped";
import { useMatchView } from "@/lib/match/match-view";
import { scoreColumns } from "@/lib/match/score-columns";
import { useTextRoom } from "@/lib/match/use-text-room";
import { dotted } from "@/lib/match/words";

import AgentPortrait from "../AgentPortrait";

const MVP_NAMES = { match: "MVP", team: "Team MVP" };

export default function PlayerLine({
  line,
}: {
  line: ScoreLine;
}): ReactElement {
  const { match, viewer, names, nameOf, viewAs } = useMatchView();
  const { scale, isTight } = useTextRoom();
  const isCramped = useIsCramped();
  const { abreast, beneath } = scoreColumns(match.kind, isTight);
  const { player, place, party } = line;
  const isViewer = player.seat === viewer.seat;
  const agent = agentName(names, player.agentId);
  const mvp = line.mvp && MVP_NAMES[line.mvp];
  const about = dotted(
    player.tier > 0
      ? rankName(names, player.tier)
      : agent !== nameOf(player) && agent,
    party !== null && `Party\u00a0${party}`,
  );
  const spoken = [
    nameOf(player),
    place && ordinal(place),
    mvp,
    player.tier > 0 && agent,
    about,
    ...[...abreast, ...beneath].map(
      ({ label, text }) => `${label} ${text(line)}`,
    ),
  ];

  return (
    <Touchable
      aria-label={phoneLabel(spoken.filter(Boolean).join(", "))}
      accessibilityHint="Shows the match from their side"
      onPress={() => viewAs(player.puuid)}
      className={`border-border flex-row items-center gap-2 border-t px-3 py-1.5 ${isViewer ? "bg-accent-wash" : ""}`}
    >
      {place !== null && (
        <Text size="small" tone="muted" style={{ width: 18 * scale }}>
          {place}
        </Text>
      )}
      <AgentPortrait agentId={player.agentId} />
      <View className="flex-1">
        <View className="flex-row flex-wrap items-center justify-end">
          <Text
            size="small"
            medium={isViewer}
            numberOfLines={isCramped ? undefined : 1}
            className={`grow ${isCramped ? "basis-full" : "basis-16"}`}
          >
            {nameOf(player)}
          </Text>
          <View className="flex-row">
            {abreast.map(({ label, width, text }) => (
              <Text
                key={label}
                aria-label={`${label} ${text(line)}`}
                size="small"
                style={{ width: width * scale, textAlign: "right" }}
              >
                {text(line)}
              </Text>
            ))}
          </View>
        </View>
        <View className="flex-row flex-wrap justify-between gap-x-2">
          <Text size="caption" tone="muted">
            {mvp && (
              <Text size="caption" tone="warning">
                {about ? `${mvp} · ` : mvp}
              </Text>
            )}
            {about}
          </Text>
          <Text size="caption" tone="muted">
            {dotted(
              ...beneath.map(
                ({ label, text }) => `${text(line)}\u00a0${label}`,
              ),
            )}
          </Text>
        </View>
      </View>
    </Touchable>
  );
}
