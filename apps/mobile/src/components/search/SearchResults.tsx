import { useEffect, useRef, type ReactElement } from "react";
import { View } from "react-native";

import type { FlashListRef } from "@shopify/flash-list";

import type { Skin } from "@companion/core/catalog/catalog";
import { plural } from "@companion/core/format";
import type { SkinFilter } from "@companion/core/search/skin-index";
import EmptyState from "@/components/EmptyState";
import List from "@/components/List";
import Text from "@/components/Text";
import { useAnnouncement } from "@/lib/access/use-announcement";
import type { SkinSearch } from "@/lib/search/use-skin-search";

import ResultRow from "./ResultRow";

export default function SearchResults({
  search: { results, query, ownedIds },
  filter,
  onClear,
}: {
  search: SkinSearch;
  filter: SkinFilter;
  onClear(): void;
}): ReactElement {
  const list = useRef<FlashListRef<Skin>>(null);
  const count = plural(results.length, "skin");
  const live = useAnnouncement(count);
  useEffect(() => {
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [query, filter]);

  return (
    <List
      ref={list}
      data={results}
      keyExtractor={({ id }) => id}
      keyboardDismissMode="on-drag"
      ListHeaderComponent={
        <Text size="small" tone="muted" {...live} className="pb-2">
          {count}
        </Text>
      }
      ListEmptyComponent={
        <EmptyState
          icon="magnify"
          title="No skin matches"
          message="Check the spelling, or try fewer words and filters."
          action={{ label: "Show all skins", onPress: onClear }}
        />
      }
      renderItem={({ item }) => (
        <View className="pb-2">
          <ResultRow skin={item} isOwned={ownedIds.has(item.id)} />
        </View>
      )}
    />
  );
}
