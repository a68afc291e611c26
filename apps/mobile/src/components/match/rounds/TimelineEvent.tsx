import type { ReactElement } from "react";
import { View } from "react-native";

import Svg from "react-native-svg";

import { formatRoundTime, type RoundEvent } from "@companion/core/match/rounds";
import Icon from "@/components/Icon";
import Text from "@/components/Text";
import { eventWords } from "@/lib/match/event-words";
import { useMatchView } from "@/lib/match/match-view";

import DeathMark from "./DeathMark";

export default function TimelineEvent({
  event,
}: {
  event: RoundEvent;
}): ReactElement {
  const view = useMatchView();
  const { title, detail } = eventWords(view, event);
  const seats =
    event.type === "kill" ? [event.killer, event.victim] : [event.by];
  return (
    <View
      accessible
      className={`min-h-11 flex-row items-center gap-2.5 px-3 py-1.5 ${seats.includes(view.viewer.seat) ? "bg-accent-wash" : ""}`}
    >
      <Text size="caption" tone="muted">
        {formatRoundTime(event.at)}
      </Text>
      <View aria-hidden className="w-5 items-center">
        {event.type === "kill" ? (
          <Svg width={20} height={20}>
            <DeathMark
              x={10}
              y={10}
              number={event.number}
              isTeammate={
                view.match.players[event.victim]?.team === view.viewer.team
              }
            />
          </Svg>
        ) : (
          <Icon
            name={event.type === "plant" ? "triangle" : "content-cut"}
            tone="warning"
            size={16}
          />
        )}
      </View>
      <View className="flex-1">
        <Text size="small">{title}</Text>
        {detail ? (
          <Text size="caption" tone="muted">
            {detail}
          </Text>
        ) : null}
      </View>
    </View>
  );
}
