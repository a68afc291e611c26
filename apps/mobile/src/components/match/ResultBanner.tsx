import type { ReactElement } from "react";
import { View } from "react-native";

import { DASH, formatMoment, formatSigned } from "@companion/core/format";
import {
  mapName,
  MODE_NAMES,
  queueName,
  resultPhrase,
  resultTone,
  resultWord,
  scoreText,
} from "@companion/core/match/labels";
import { outcomeFor } from "@companion/core/match/outcome";
import { roundLines } from "@companion/core/match/rounds";
import { formatTimeLeft } from "@companion/core/time";
import { colors } from "@companion/ui/colors";
import Card from "@/components/Card";
import Text from "@/components/Text";
import Wash from "@/components/Wash";
import { useMatchView } from "@/lib/match/match-view";
import { useRrChange } from "@/lib/match/use-match";
import { TONE_WASHES } from "@/lib/match/washes";
import { dotted } from "@/lib/match/words";
import { useNow } from "@/lib/time/use-clock";

import ResultStrip from "./ResultStrip";

export default function ResultBanner(): ReactElement {
  const { match, viewer, isOwn, names } = useMatchView();
  const rr = useRrChange(match);
  const now = useNow();
  const outcome = outcomeFor(match, viewer);
  const rounds = roundLines(match, viewer);
  const tone = resultTone(outcome);
  const hasScore = outcome.score !== null && !outcome.placement;

  return (
    <Card testID="result" className="items-center gap-0.5 p-3.5">
      <View className="absolute inset-y-0 left-0 w-1/2">
        <Wash color={TONE_WASHES[tone]} sideways />
      </View>
      <View className="absolute inset-y-0 right-0 w-1/2">
        <Wash color={colors.card} to={TONE_WASHES[tone]} sideways />
      </View>
      <Text size="display" medium className="text-center">
        {hasScore
          ? outcome.score?.join(` ${DASH} `)
          : `${resultWord(outcome)} ${scoreText(outcome)}`.trim()}
      </Text>
      <Text size="small" className="text-center">
        {hasScore && (
          <Text size="small" tone={tone} medium>
            {`${resultPhrase(outcome)} · `}
          </Text>
        )}
        {dotted(
          mapName(names, match.mapId),
          queueName(names, match.queue),
          isOwn && rr !== null && `${formatSigned(rr)}\u00a0RR`,
        )}
      </Text>
      <Text size="caption" tone="muted" className="text-center">
        {dotted(
          match.isCustom && MODE_NAMES[match.mode],
          formatMoment(match.startedAt, now),
          match.duration !== null && formatTimeLeft(match.duration),
          rounds.at(-1)?.period === "overtime" && "Overtime",
        )}
      </Text>
      {rounds.length > 0 && <ResultStrip rounds={rounds} />}
    </Card>
  );
}
