import type { ReactElement } from "react";
import { View } from "react-native";

import { GestureHandlerRootView } from "react-native-gesture-handler";

import {
  groupWishes,
  type WishEntry,
  type WishGroups,
} from "@companion/core/wishlist/entries";
import List from "@/components/List";
import Section from "@/components/Section";
import { useCheckNow } from "@/lib/alerts/use-alert-status";
import { useRefreshControl } from "@/lib/network/use-refresh-control";
import { useNow } from "@/lib/time/use-clock";

import WishRow from "./WishRow";

const TITLES: [keyof WishGroups, string][] = [
  ["available", "Available now"],
  ["waiting", "Waiting"],
  ["owned", "Owned"],
];

const keyOf = (line: string | WishEntry): string =>
  typeof line === "string" ? line : line.wish.skinLevelId;

export default function WishSections({
  entries,
  header,
  empty,
}: {
  entries: WishEntry[];
  header: ReactElement;
  empty: ReactElement;
}): ReactElement {
  const now = useNow();
  const refreshControl = useRefreshControl(useCheckNow().check);
  const groups = groupWishes(entries, now);
  const lines = TITLES.flatMap(([group, title]) =>
    groups[group].length > 0 ? [title, ...groups[group]] : [],
  );
  return (
    <GestureHandlerRootView style={{ flex: 1 }}>
      <List
        data={lines}
        keyExtractor={keyOf}
        getItemType={(line) => typeof line}
        refreshControl={refreshControl}
        ListHeaderComponent={header}
        ListEmptyComponent={empty}
        renderItem={({ item }) => (
          // Keyed, so that a reused cell does not keep another row's swipe.
          <View key={keyOf(item)} className="pb-2">
            {typeof item === "string" ? (
              <Section title={item} />
            ) : (
              <WishRow entry={item} now={now} />
            )}
          </View>
        )}
      />
    </GestureHandlerRootView>
  );
}
