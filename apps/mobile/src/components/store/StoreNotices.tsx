import type { ReactElement } from "react";

import { formatMoment } from "@companion/core/format";
import type { StoreSection } from "@companion/core/store/storefront";
import FailureNotice from "@/components/FailureNotice";
import Notice from "@/components/Notice";
import Text from "@/components/Text";
import { useIsOffline } from "@/lib/network/use-connection";
import { useSync } from "@/lib/runtime/use-runtime";
import { useStore, useStoreRequest } from "@/lib/store/use-store";

const SECTION_NAMES: Record<StoreSection, string> = {
  offers: "daily offers",
  nightMarket: "Night Market",
  bundles: "bundles",
  accessories: "accessories",
};

/** Says when what is shown is not what Riot has now, and why. */
export default function StoreNotices({
  section,
}: {
  section?: StoreSection;
}): ReactElement {
  const sync = useSync();
  const store = useStore();
  const { failure, refresh } = useStoreRequest();
  const isOffline = useIsOffline();
  // With a store to show, being offline needs no banner: the label says it.
  const isQuiet = store && isOffline && failure?.kind === "offline";
  const unread =
    store?.unread.filter((name) => !section || name === section) ?? [];

  return (
    <>
      {!isQuiet && <FailureNotice error={failure} onRetry={refresh} />}
      {store && (failure || isOffline) ? (
        <Text size="small" tone="warning">
          {`${isOffline ? "Offline" : "Not refreshed"} · as of ${formatMoment(store.fetchedAt, sync.now())}`}
        </Text>
      ) : null}
      {unread.length > 0 && (
        <Notice
          icon="alert-circle-outline"
          text={`Part of Riot's reply could not be read (${unread.map((name) => SECTION_NAMES[name]).join(", ")}). The app may need an update.`}
        />
      )}
    </>
  );
}
