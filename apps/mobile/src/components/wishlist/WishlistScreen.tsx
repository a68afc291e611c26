import type { ReactElement } from "react";
import { View } from "react-native";

import { router } from "expo-router";

import AccountButton from "@/components/AccountButton";
import HealthRow from "@/components/alerts/HealthRow";
import NewAlerts from "@/components/alerts/NewAlerts";
import CatalogProgress from "@/components/CatalogProgress";
import EmptyState from "@/components/EmptyState";
import FailureNotice from "@/components/FailureNotice";
import IconButton from "@/components/IconButton";
import Loading from "@/components/Loading";
import Screen from "@/components/Screen";
import { useWishlist } from "@/lib/wishlist/use-wishlist";

import WishSections from "./WishSections";

const openSearch = (): void => router.push("/search");

export default function WishlistScreen(): ReactElement {
  const { data: entries, error, refetch } = useWishlist();
  const placeholder = error ? (
    <View />
  ) : (
    <Loading label="Reading your wishlist…" />
  );
  return (
    <Screen
      title="Wishlist"
      scrolls={false}
      actions={
        <>
          <IconButton icon="plus" label="Add a skin" onPress={openSearch} />
          <AccountButton />
        </>
      }
    >
      <WishSections
        entries={entries ?? []}
        header={
          <View className="gap-2 pb-2">
            <HealthRow onPress={() => router.push("/alerts")} />
            <FailureNotice error={error} onRetry={() => void refetch()} />
            <CatalogProgress />
            <NewAlerts />
          </View>
        }
        empty={
          entries ? (
            <EmptyState
              icon="heart-outline"
              title="No wishes yet"
              message="Add the skins you want. You get an alert when one is in your store, the Night Market or a bundle."
              action={{ label: "Find skins", onPress: openSearch }}
            />
          ) : (
            placeholder
          )
        }
      />
    </Screen>
  );
}
