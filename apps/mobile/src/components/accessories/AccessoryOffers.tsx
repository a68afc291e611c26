import type { ReactElement } from "react";
import { View } from "react-native";

import { itemOf } from "@companion/core/catalog/item";
import { formatNumber } from "@companion/core/format";
import type { CurrentStore } from "@companion/sync/store/records";
import EmptyState from "@/components/EmptyState";
import Grid from "@/components/Grid";
import Price from "@/components/Price";
import Text from "@/components/Text";
import TimeLeft from "@/components/TimeLeft";
import { useWallet } from "@/lib/store/use-store";

import AccessoryCard from "./AccessoryCard";

export default function AccessoryOffers({
  store: { accessories, items },
}: {
  store: CurrentStore;
}): ReactElement {
  const wallet = useWallet();
  const [first] = accessories;
  if (!first) {
    return (
      <EmptyState
        icon="cards-outline"
        title="No accessories right now"
        message="Riot has none on offer for this account. Pull down to ask again."
      />
    );
  }
  return (
    <>
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <TimeLeft endsAt={first.endsAt} prefix="Resets in" />
        {wallet && (
          <Text size="small" tone="muted">
            {"You have "}
            <Text size="small" medium>
              {`${formatNumber(wallet.kingdomCredits)} KC`}
            </Text>
          </Text>
        )}
      </View>
      <Grid>
        {accessories.map(({ itemId, kind, costKC }) => (
          <AccessoryCard key={itemId} item={itemOf(items, itemId, kind)}>
            <Price amount={costKC} unit="KC" />
          </AccessoryCard>
        ))}
      </Grid>
      <Text size="small" tone="muted">
        Prices are in Kingdom Credits (KC). Buy them in the game.
      </Text>
    </>
  );
}
