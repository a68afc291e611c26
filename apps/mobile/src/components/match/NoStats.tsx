import type { ReactElement } from "react";

import { formatMoment } from "@companion/core/format";
import { mapName, queueName } from "@companion/core/match/labels";
import type { MatchDetail } from "@companion/core/match/match";
import { isRemake } from "@companion/core/match/outcome";
import EmptyState from "@/components/EmptyState";
import { goBack } from "@/components/Header";
import Row from "@/components/Row";
import Screen from "@/components/Screen";
import { useCatalogPart } from "@/lib/catalog/use-catalog";
import { dotted } from "@/lib/match/words";
import { useNow } from "@/lib/time/use-clock";

export default function NoStats({
  match,
}: {
  match: MatchDetail;
}): ReactElement {
  const names = useCatalogPart("game");
  const now = useNow();
  return (
    <Screen title="Match">
      <Row
        title={dotted(
          isRemake(match) && "Remake",
          mapName(names, match.mapId),
          queueName(names, match.queue),
        )}
        detail={formatMoment(match.startedAt, now)}
      />
      <EmptyState
        icon="chart-box-outline"
        title="No stats for this match"
        message="Riot recorded none for any player. That happens when a game is abandoned, or a custom game hides its history."
        action={{ label: "Go back", onPress: goBack }}
      />
    </Screen>
  );
}
