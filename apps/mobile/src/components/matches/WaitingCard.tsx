import type { ReactElement } from "react";
import { View } from "react-native";

import { formatTime } from "@companion/core/format";
import { mapName, queueName, type Names } from "@companion/core/match/labels";
import { waitingText } from "@companion/core/matches/retry";
import type { MatchRow } from "@companion/core/matches/row";
import { rrText, rrTone, type RrUpdate } from "@companion/core/rank/rr";
import Icon from "@/components/Icon";
import Text from "@/components/Text";

import CardFrame from "./CardFrame";

/** What the lists alone tell of a match. Opening it tries the download. */
export default function WaitingCard({
  row,
  rr,
  names,
}: {
  row: MatchRow;
  rr: RrUpdate | null;
  names: Names;
}): ReactElement {
  const tone = row.problem ? "warning" : "muted";
  const facts = [
    queueName(names, row.queue),
    rr?.mapId && mapName(names, rr.mapId),
    formatTime(row.startedAt),
  ].filter(Boolean);
  const spoken = [waitingText(row), ...facts, rr && rrText(rr.earned)];
  return (
    <CardFrame
      matchId={row.id}
      spokenLabel={spoken.filter(Boolean).join(", ")}
      leading={
        <Icon
          name={row.problem ? "alert-outline" : "download"}
          tone={tone}
          size={20}
        />
      }
    >
      <Text tone={tone}>{waitingText(row)}</Text>
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-2">
        <Text size="caption" tone="muted" className="shrink">
          {facts.join(" · ")}
        </Text>
        {rr && (
          <Text size="small" tone={rrTone(rr.earned)} className="ml-auto">
            {rrText(rr.earned)}
          </Text>
        )}
      </View>
    </CardFrame>
  );
}
