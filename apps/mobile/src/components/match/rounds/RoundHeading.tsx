import type { ReactElement } from "react";
import { View } from "react-native";

import { formatNumber, plural } from "@companion/core/format";
import { lastStand } from "@companion/core/match/clutches";
import { ENDING_NAMES, type RoundLine } from "@companion/core/match/rounds";
import Text from "@/components/Text";
import { useMatchView } from "@/lib/match/match-view";
import { dotted, SIDE_NAMES, tally } from "@/lib/match/words";

export default function RoundHeading({
  line,
}: {
  line: RoundLine;
}): ReactElement {
  const { match, viewer, nameOf } = useMatchView();
  const { round, won, side } = line;
  const clutch = lastStand(match, round, round.winner);
  return (
    <View className="gap-0.5 pt-1">
      <View className="flex-row flex-wrap items-center justify-between">
        <Text role="heading" size="heading" medium>
          {`Round ${line.number} · `}
          <Text size="heading" medium tone={won ? "win" : "loss"}>
            {won ? "Won" : "Lost"}
          </Text>
        </Text>
        <Text size="heading" tone="muted">
          {tally(...line.score)}
        </Text>
      </View>
      <Text size="small" tone="muted">
        {dotted(
          side && SIDE_NAMES[side],
          ENDING_NAMES[round.ending],
          clutch &&
            `${nameOf(match.players[clutch.seat])} clutched 1v${clutch.against}`,
        )}
      </Text>
      <Text size="small" tone="muted">
        {`${nameOf(viewer)}: ${plural(line.kills, "kill")}, ${formatNumber(line.damage)} damage, ${line.died ? "died" : "survived"}`}
      </Text>
    </View>
  );
}
