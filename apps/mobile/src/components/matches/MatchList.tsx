import type { ReactElement } from "react";
import { View } from "react-native";

import { isFiltering, NO_FILTER } from "@companion/core/matches/filter";
import type { ListEntry } from "@companion/core/matches/list";
import Button from "@/components/Button";
import FailureNotice from "@/components/FailureNotice";
import List from "@/components/List";
import { useArchiveSync } from "@/lib/matches/use-archive-sync";
import { useListNames } from "@/lib/matches/use-list-names";
import { useMatchList } from "@/lib/matches/use-match-list";
import { useRefreshControl } from "@/lib/network/use-refresh-control";

import DayHeading from "./DayHeading";
import DodgeLine from "./DodgeLine";
import FilterSelect from "./FilterSelect";
import MatchCard from "./MatchCard";
import NoMatches from "./NoMatches";
import RankCard from "./RankCard";
import SyncFailure from "./SyncFailure";
import WaitingCard from "./WaitingCard";

const NO_ENTRIES: ListEntry[] = [];
const FIELDS = ["mode", "agentId", "mapId"] as const;

export default function MatchList(): ReactElement {
  const archive = useArchiveSync();
  const { list, filter, setFilter, showMore } = useMatchList();
  const entries = list.data?.entries ?? NO_ENTRIES;
  const names = useListNames(entries);
  const refreshControl = useRefreshControl(archive.refresh);

  function renderEntry({ item }: { item: ListEntry }): ReactElement {
    if (item.kind === "day") return <DayHeading day={item} />;
    if (item.kind === "dodge") return <DodgeLine rr={item.rr} />;
    const { summary } = item.row;
    return summary ? (
      <MatchCard summary={summary} rr={item.rr} names={names} />
    ) : (
      <WaitingCard row={item.row} rr={item.rr} names={names} />
    );
  }

  return (
    <List
      testID="match-list"
      data={entries}
      renderItem={renderEntry}
      keyExtractor={({ key }) => key}
      getItemType={({ kind }) => kind}
      onEndReached={showMore}
      onEndReachedThreshold={0.5}
      refreshControl={refreshControl}
      ListHeaderComponent={
        <View className="gap-2.5">
          <RankCard names={names} />
          <SyncFailure archive={archive} />
          <FailureNotice
            error={list.error}
            onRetry={() => void list.refetch()}
          />
          <View className="flex-row flex-wrap gap-x-2">
            {FIELDS.map((field) => (
              <FilterSelect
                key={field}
                field={field}
                filter={filter}
                names={names}
                onChange={setFilter}
              />
            ))}
          </View>
        </View>
      }
      ListEmptyComponent={
        list.data && (
          <NoMatches
            archive={archive}
            widen={
              isFiltering(filter)
                ? {
                    label: "Clear filters",
                    onPress: () => setFilter(NO_FILTER),
                  }
                : undefined
            }
          />
        )
      }
      ListFooterComponent={
        list.data?.hasMore ? (
          <Button
            label="Show older matches"
            variant="plain"
            onPress={showMore}
          />
        ) : null
      }
    />
  );
}
