import { memo, type ReactElement } from "react";
import { View } from "react-native";

import { formatTime } from "@companion/core/format";
import {
  agentImage,
  agentName,
  kdaText,
  mapName,
  queueName,
  resultPhrase,
  resultTone,
  resultWord,
  scoreText,
  type Names,
} from "@companion/core/match/labels";
import type { MatchSummary } from "@companion/core/match/summary";
import {
  movementOf,
  rrText,
  rrTone,
  type RrUpdate,
} from "@companion/core/rank/rr";
import { colors } from "@companion/ui/colors";
import Picture from "@/components/Picture";
import Text from "@/components/Text";

import CardFrame from "./CardFrame";

const WASHES = {
  win: colors["win-wash"],
  loss: colors["loss-wash"],
  muted: colors.raised,
};
const MOVEMENTS = {
  promoted: "Promoted",
  demoted: "Demoted",
  placed: "Placed",
};

function MatchCard({
  summary,
  rr,
  names,
}: {
  summary: MatchSummary;
  rr: RrUpdate | null;
  names: Names;
}): ReactElement {
  const { agentId, totals } = summary;
  const tone = resultTone(summary);
  const mode = queueName(names, summary.queue);
  const movement = rr && movementOf(rr);
  const notes = [
    summary.surrendered && "Surrender",
    movement && MOVEMENTS[movement],
  ].filter(Boolean);
  const facts = [
    mapName(names, summary.mapId),
    agentId && agentName(names, agentId),
    formatTime(summary.startedAt).replace(" ", "\u00a0"),
  ].filter(Boolean);
  const spoken = [
    `${resultPhrase(summary)} ${scoreText(summary)}`.trim(),
    mode,
    ...facts,
    totals &&
      `${totals.kills} kills, ${totals.deaths} deaths, ${totals.assists} assists`,
    rr && rrText(rr.earned),
    movement,
  ];

  return (
    <CardFrame
      matchId={summary.id}
      spokenLabel={spoken.filter(Boolean).join(", ")}
      wash={WASHES[tone]}
      leading={
        <Picture
          url={agentImage(names, agentId)}
          fit="cover"
          placeholder="account"
        />
      }
    >
      <View className="flex-row items-start justify-between gap-2">
        <View className="flex-1 flex-row flex-wrap items-baseline gap-x-1.5">
          <Text medium tone={tone}>
            {resultWord(summary)}
          </Text>
          <Text medium>{scoreText(summary)}</Text>
          {notes.length > 0 && (
            <Text size="caption" tone="accent-ink">
              {notes.join(" · ")}
            </Text>
          )}
        </View>
        <Text medium>{kdaText(totals)}</Text>
      </View>
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-2">
        <Text size="caption" tone="muted" className="shrink">
          {facts.join(" · ")}
        </Text>
        <Text
          size={rr ? "small" : "caption"}
          tone={rrTone(rr && rr.earned)}
          className="ml-auto"
        >
          {rr ? rrText(rr.earned) : mode}
        </Text>
      </View>
    </CardFrame>
  );
}

export default memo(MatchCard);
