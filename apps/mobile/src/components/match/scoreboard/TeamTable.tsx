import type { ReactElement } from "react";
import { View } from "react-native";

import type { ScoreTable } from "@companion/core/match/scoreboard";
import Card from "@/components/Card";
import Text from "@/components/Text";
import { useMatchView } from "@/lib/match/match-view";
import { scoreColumns } from "@/lib/match/score-columns";
import { useTextRoom } from "@/lib/match/use-text-room";
import { dotted, teamName } from "@/lib/match/words";

import PlayerLine from "./PlayerLine";

const TONES = { own: "win", other: "loss", all: "ink" } as const;

export default function TeamTable({
  table: { side, score, lines },
}: {
  table: ScoreTable;
}): ReactElement {
  const { match, isOwn } = useMatchView();
  const { scale, isTight } = useTextRoom();
  const titles = { own: teamName(isOwn), other: "Opponents", all: "Standings" };
  return (
    <Card>
      <View className="flex-row flex-wrap items-center justify-end px-3 py-2.5">
        <Text role="heading" size="small" tone={TONES[side]} className="grow">
          {dotted(titles[side], score?.toString())}
        </Text>
        <View aria-hidden className="flex-row">
          {scoreColumns(match.kind, isTight).abreast.map(({ label, width }) => (
            <Text
              key={label}
              size="caption"
              tone="muted"
              style={{ width: width * scale, textAlign: "right" }}
            >
              {label}
            </Text>
          ))}
        </View>
      </View>
      {lines.map((line) => (
        <PlayerLine key={line.player.seat} line={line} />
      ))}
    </Card>
  );
}
