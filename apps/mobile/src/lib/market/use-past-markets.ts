import type { Items } from "@companion/core/catalog/item";
import { pastBestDeals, type PastDeal } from "@companion/core/market/market";
import { marketsRecord } from "@companion/sync/store/records";
import { useAccount } from "@/lib/accounts/use-account";
import { useItems } from "@/lib/catalog/use-catalog";
import { useRecord } from "@/lib/records/use-record";
import { useStore } from "@/lib/store/use-store";
import { useHasPassed } from "@/lib/time/use-clock";

export function usePastMarkets(): { deals: PastDeal[]; items: Items } {
  const markets = useRecord(marketsRecord(useAccount().id)) ?? [];
  const market = useStore()?.nightMarket;
  const isLive = !useHasPassed(market?.endsAt) && !!market;
  // The newest kept market is the store's own, for as long as that is live.
  const deals = pastBestDeals(isLive ? markets.slice(1) : markets);
  const { items, isLoading } = useItems(
    deals.map(({ offer }) => offer.skinLevelId),
  );
  return { deals: isLoading ? [] : deals, items };
}
