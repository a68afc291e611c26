import type { ReactElement } from "react";

import Loading from "@/components/Loading";
import Screen from "@/components/Screen";
import StoreNotices from "@/components/store/StoreNotices";
import { useStore, useStoreRequest } from "@/lib/store/use-store";

import AccessoryOffers from "./AccessoryOffers";

export default function AccessoriesScreen(): ReactElement {
  const store = useStore();
  const { failure, refresh } = useStoreRequest();
  return (
    <Screen title="Accessory Store" onRefresh={refresh}>
      <StoreNotices section="accessories" />
      {store ? (
        <AccessoryOffers store={store} />
      ) : (
        !failure && <Loading label="Fetching your store…" />
      )}
    </Screen>
  );
}
