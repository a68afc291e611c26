import { memo, type ReactElement } from "react";
import { View } from "react-native";

import { formatNumber, plural } from "@companion/core/format";
import { rankName, type Names } from "@companion/core/match/labels";
import { trendOf } from "@companion/core/rank/ladder";
import type { Rank } from "@companion/core/rank/rank";
import { netRr, rrText, rrTone } from "@companion/core/rank/rr";
import Card from "@/components/Card";
import Picture from "@/components/Picture";
import Text from "@/components/Text";
import { useIsCramped } from "@/lib/access/use-is-cramped";
import { useRank } from "@/lib/matches/use-rank";

import RrChart from "./RrChart";

function titleOf({ tier, rr }: Rank, names: Names): string {
  const name = rankName(names, tier);
  return tier > 0 ? `${name} · ${formatNumber(rr)}\u00a0RR` : name;
}

function detailOf({ peakTier, placementsLeft }: Rank, names: Names): string {
  const parts = [
    placementsLeft > 0 && `${plural(placementsLeft, "placement")} left`,
    peakTier > 0 && `Peak ${rankName(names, peakTier)}`,
  ];
  return parts.filter(Boolean).join(" · ") || "Play Competitive to get a rank";
}

function RankCard({ names }: { names: Names }): ReactElement {
  const { rank, updates, hasFailed } = useRank();
  const trend = trendOf(updates);
  const net = netRr(updates);
  const isCramped = useIsCramped();
  const waiting = hasFailed ? "Rank not available" : "Fetching your rank…";
  return (
    <Card className="gap-2 p-3">
      <View className="flex-row flex-wrap items-center gap-x-3">
        <View
          className={`grow flex-row items-center gap-2.5 ${isCramped ? "basis-full" : "basis-40"}`}
        >
          <Picture
            url={rank && names?.ranks[rank.tier]?.image}
            width={40}
            height={40}
            placeholder="shield-outline"
          />
          {rank ? (
            <View className="flex-1">
              <Text role="heading" medium>
                {titleOf(rank, names)}
              </Text>
              <Text size="small" tone="muted">
                {detailOf(rank, names)}
              </Text>
            </View>
          ) : (
            <Text tone="muted" className="flex-1">
              {waiting}
            </Text>
          )}
        </View>
        {trend && net !== null && (
          <View
            accessible
            className={
              isCramped ? "flex-row items-baseline gap-2" : "items-end"
            }
          >
            <Text size="small" medium tone={rrTone(net)}>
              {rrText(net)}
            </Text>
            <Text size="caption" tone="muted">
              last {updates.length}
            </Text>
          </View>
        )}
      </View>
      {trend && <RrChart trend={trend} names={names} />}
    </Card>
  );
}

export default memo(RankCard);
