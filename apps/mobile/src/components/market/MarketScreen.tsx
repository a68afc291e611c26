import type { ReactElement } from "react";

import EmptyState from "@/components/EmptyState";
import Loading from "@/components/Loading";
import Screen from "@/components/Screen";
import StoreNotices from "@/components/store/StoreNotices";
import { useFaceDown } from "@/lib/market/use-face-down";
import { useStore, useStoreRequest } from "@/lib/store/use-store";
import { useHasPassed } from "@/lib/time/use-clock";

import LiveMarket from "./LiveMarket";
import PastMarkets from "./PastMarkets";

export default function MarketScreen(): ReactElement {
  const store = useStore();
  const { failure, refresh } = useStoreRequest();
  const faceDown = useFaceDown();
  const hasEnded = useHasPassed(store?.nightMarket?.endsAt);
  const market = hasEnded ? null : store?.nightMarket;

  if (store && market && faceDown)
    return (
      <LiveMarket market={market} items={store.items} faceDown={faceDown} />
    );

  // With no store, or an unreadable market, "not live" would be a guess.
  const isNotLive = store && !market && !store.unread.includes("nightMarket");
  return (
    <Screen title="Night Market" onRefresh={refresh}>
      <StoreNotices section="nightMarket" />
      {(market || (!store && !failure)) && (
        <Loading label="Opening the market…" />
      )}
      {isNotLive && (
        <EmptyState
          icon="weather-night"
          title="The Night Market is not live"
          message="It will show here and on the Store as soon as Riot opens the next one."
        />
      )}
      {!market && <PastMarkets />}
    </Screen>
  );
}
