import { useDeferredValue, useRef, type ReactElement } from "react";
import { View, type ScrollView } from "react-native";

import { router } from "expo-router";

import AccountButton from "@/components/AccountButton";
import PermissionCard from "@/components/alerts/PermissionCard";
import CatalogProgress from "@/components/CatalogProgress";
import IconButton from "@/components/IconButton";
import Loading from "@/components/Loading";
import MarketBanner from "@/components/market/MarketBanner";
import Row from "@/components/Row";
import Screen from "@/components/Screen";
import RegionPicker from "@/components/sign-in/RegionPicker";
import StreakBadge from "@/components/streak/StreakBadge";
import { useAccount } from "@/lib/accounts/use-account";
import { useIsFirstPaint } from "@/lib/runtime/first-paint";
import { useRuntime } from "@/lib/runtime/use-runtime";
import { useStore, useStoreRequest } from "@/lib/store/use-store";

import AccessoryRow from "./AccessoryRow";
import BundleList from "./BundleList";
import OfferGrid from "./OfferGrid";
import ResetClock from "./ResetClock";
import StoreNotices from "./StoreNotices";
import WalletBalances from "./WalletBalances";

export default function StoreScreen(): ReactElement {
  const { demo } = useRuntime();
  // The offers come first. The first paint never draws the rest.
  const isWhole = useDeferredValue(!useIsFirstPaint(), false);
  const account = useAccount();
  const store = useStore();
  const { failure, refresh } = useStoreRequest();
  const scroller = useRef<ScrollView>(null);
  const needsRegion = account.region === null;

  return (
    <Screen
      title="Store"
      isEager
      scrollRef={scroller}
      onRefresh={refresh}
      actions={
        <>
          {isWhole && (
            <View className="mr-1">
              <StreakBadge />
            </View>
          )}
          {store && (
            <IconButton
              icon="share-variant"
              label="Share"
              onPress={() => router.push("/story?kind=store")}
            />
          )}
          <AccountButton />
        </>
      }
    >
      {store && (
        <View className="flex-row flex-wrap items-end justify-between gap-x-3">
          <ResetClock resetsAt={store.resetsAt} />
          <WalletBalances />
        </View>
      )}
      {needsRegion ? <RegionPicker /> : <StoreNotices />}
      {store ? (
        <OfferGrid store={store} />
      ) : (
        !failure && !needsRegion && <Loading label="Fetching your store…" />
      )}
      {store && isWhole && (
        <>
          <MarketBanner store={store} />
          <CatalogProgress />
          <PermissionCard />
          <BundleList store={store} />
          <AccessoryRow store={store} />
        </>
      )}
      {demo && isWhole && (
        <Row
          icon="flask-outline"
          title="Demo controls"
          onPress={() => {
            // What the controls change is at the top.
            scroller.current?.scrollTo({ y: 0, animated: false });
            router.push("/demo");
          }}
        />
      )}
    </Screen>
  );
}
