import type { ReactElement } from "react";
import { View } from "react-native";

import { router } from "expo-router";

import { itemOf } from "@companion/core/catalog/item";
import { describeLastSighting } from "@companion/core/store/sightings";
import type { CurrentStore } from "@companion/sync/store/records";
import EmptyState from "@/components/EmptyState";
import Grid from "@/components/Grid";
import Price from "@/components/Price";
import SkinCard from "@/components/SkinCard";
import Text from "@/components/Text";
import TierLabel from "@/components/TierLabel";

import Affordability from "./Affordability";

export default function OfferGrid({
  store,
}: {
  store: CurrentStore;
}): ReactElement {
  if (store.offers.length === 0) {
    return (
      <EmptyState
        icon="storefront-outline"
        title="No offers today"
        message="Riot sent an empty store. Pull down to ask again."
      />
    );
  }
  return (
    <Grid>
      {store.offers.map(({ skinLevelId, costVP }) => {
        const skin = itemOf(store.items, skinLevelId);
        return (
          <SkinCard
            key={skinLevelId}
            skin={skin}
            top={<TierLabel tier={skin.tier} />}
            onPress={() => router.push(`/skin/${skin.id}`)}
          >
            <View className="flex-row flex-wrap items-baseline justify-between gap-x-1">
              <Price amount={costVP} />
              <Affordability skinId={skin.id} costVP={costVP} />
            </View>
            <Text size="caption" tone="muted">
              {describeLastSighting(
                store.seenBefore[skinLevelId],
                store.resetsAt,
              )}
            </Text>
          </SkinCard>
        );
      })}
    </Grid>
  );
}
