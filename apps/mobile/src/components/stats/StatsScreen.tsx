import { useState, type ReactElement } from "react";
import { View } from "react-native";

import { NO_FILTER, RANKED_MODE } from "@companion/core/matches/filter";
import type { StatsRange } from "@companion/core/stats/stats";
import AccountButton from "@/components/AccountButton";
import Chip from "@/components/Chip";
import FailureNotice from "@/components/FailureNotice";
import FilterSelect from "@/components/matches/FilterSelect";
import NoMatches from "@/components/matches/NoMatches";
import SyncFailure from "@/components/matches/SyncFailure";
import SyncProgressBar from "@/components/matches/SyncProgressBar";
import Screen from "@/components/Screen";
import { useIsCramped } from "@/lib/access/use-is-cramped";
import { useCatalogPart } from "@/lib/catalog/use-catalog";
import {
  useArchiveSync,
  useSyncProgress,
} from "@/lib/matches/use-archive-sync";
import { useStats } from "@/lib/stats/use-stats";

import StatsReport from "./StatsReport";

const RANGES: { value: StatsRange; label: string }[] = [
  { value: 20, label: "Last 20" },
  { value: 50, label: "Last 50" },
  { value: "act", label: "This act" },
];

export default function StatsScreen(): ReactElement {
  const [range, setRange] = useState<StatsRange>(20);
  const [mode, setMode] = useState<string | null>(RANKED_MODE);
  const archive = useArchiveSync();
  const progress = useSyncProgress();
  const names = useCatalogPart("game");
  const { data: stats, error, refetch } = useStats(range, mode);
  const hasAny = Boolean(useStats(20, null).data);
  const isCramped = useIsCramped();
  const modeSelect = (
    <FilterSelect
      field="mode"
      filter={{ ...NO_FILTER, mode }}
      names={names}
      onChange={(filter) => setMode(filter.mode)}
    />
  );
  const widen = {
    label: "Show the last 20 in all modes",
    onPress() {
      setRange(20);
      setMode(null);
    },
  };

  return (
    <Screen
      title="Stats"
      actions={
        <>
          {!isCramped && modeSelect}
          <AccountButton />
        </>
      }
      footer={progress?.total ? <SyncProgressBar {...progress} /> : null}
      onRefresh={archive.refresh}
    >
      <View className="flex-row flex-wrap gap-x-2">
        {isCramped && modeSelect}
        {RANGES.map(({ value, label }) => (
          <Chip
            key={value}
            label={label}
            isActive={value === range}
            onPress={() => setRange(value)}
          />
        ))}
      </View>
      <SyncFailure archive={archive} />
      <FailureNotice error={error} onRetry={() => void refetch()} />
      {stats && <StatsReport stats={stats} names={names} />}
      {stats === null && (
        <NoMatches archive={archive} widen={hasAny ? widen : undefined} />
      )}
    </Screen>
  );
}
