import type { ReactElement } from "react";
import { View } from "react-native";

import { itemOf } from "@companion/core/catalog/item";
import { formatDate, formatNumber } from "@companion/core/format";
import {
  isTodaysStore,
  sharedStart,
  type SharedStore,
} from "@companion/core/relay/friend";
import Grid from "@/components/Grid";
import Icon from "@/components/Icon";
import Text from "@/components/Text";
import { useItems } from "@/lib/catalog/use-catalog";
import { useStore } from "@/lib/store/use-store";
import { useNow } from "@/lib/time/use-clock";

import SharedOffer from "./SharedOffer";

export default function FriendStore({
  store,
}: {
  store: SharedStore;
}): ReactElement {
  const now = useNow();
  const isToday = isTodaysStore(store, now, useStore()?.resetsAt);
  const { items, isLoading } = useItems(
    store.offers.map(({ skinLevelId }) => skinLevelId),
  );
  return (
    <View className="gap-2">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Text size="small" tone={isToday ? "muted" : "warning"}>
          {isToday
            ? "Today's store"
            : `Older store, from ${formatDate(sharedStart(store), now)}`}
        </Text>
        <View className="flex-row items-center gap-1">
          <Icon name="fire" size={18} tone={isToday ? "warning" : "muted"} />
          <Text size="small" tone={isToday ? "ink" : "muted"}>
            {`${formatNumber(store.streakCount)}-day streak`}
          </Text>
        </View>
      </View>
      <Grid>
        {store.offers.map(({ skinLevelId, costVP }, index) => (
          <SharedOffer
            key={index}
            skin={itemOf(items, skinLevelId)}
            costVP={costVP}
            isLoading={isLoading}
          />
        ))}
      </Grid>
    </View>
  );
}
