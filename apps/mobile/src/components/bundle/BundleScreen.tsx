import type { ReactElement } from "react";

import { router, useLocalSearchParams } from "expo-router";

import { itemOf } from "@companion/core/catalog/item";
import { plural } from "@companion/core/format";
import EmptyState from "@/components/EmptyState";
import Grid from "@/components/Grid";
import Loading from "@/components/Loading";
import Screen from "@/components/Screen";
import Section from "@/components/Section";
import StoreNotices from "@/components/store/StoreNotices";
import { useStore, useStoreRequest } from "@/lib/store/use-store";

import BundleItemCard from "./BundleItemCard";
import BundleSummary from "./BundleSummary";

export default function BundleScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const store = useStore();
  const { failure, refresh } = useStoreRequest();
  const bundle = store?.bundles.find((other) => other.id === id);
  // Riot's own order can put sprays and cards ahead of the skins.
  const dearestFirst = [...(bundle?.items ?? [])].sort(
    (a, b) => b.basePrice - a.basePrice,
  );

  return (
    <Screen title="Bundle" onRefresh={refresh}>
      <StoreNotices section="bundles" />
      {!store && !failure && <Loading label="Fetching your store…" />}
      {store && !bundle && (
        <EmptyState
          icon="package-variant"
          title="This bundle is not on offer"
          message="It has left the store. The bundles on offer now are on the Store tab."
          action={{
            label: "Open the Store",
            onPress: () => router.dismissTo("/"),
          }}
        />
      )}
      {store && bundle && (
        <>
          <BundleSummary
            bundle={bundle}
            item={itemOf(store.items, bundle.id, "bundle")}
          />
          <Section
            title={plural(bundle.items.length, "item")}
            note="Prices in the bundle"
          >
            <Grid>
              {dearestFirst.map((offer, index) => (
                <BundleItemCard
                  key={index}
                  offer={offer}
                  item={itemOf(store.items, offer.itemId, offer.kind)}
                />
              ))}
            </Grid>
          </Section>
        </>
      )}
    </Screen>
  );
}
