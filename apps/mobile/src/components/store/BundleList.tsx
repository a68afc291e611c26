import type { ReactElement } from "react";

import { itemOf } from "@companion/core/catalog/item";
import type { CurrentStore } from "@companion/sync/store/records";
import Section from "@/components/Section";

import BundleCard from "./BundleCard";

export default function BundleList({
  store,
}: {
  store: CurrentStore;
}): ReactElement | null {
  const { bundles, items } = store;
  if (bundles.length === 0) return null;
  return (
    <Section
      title={bundles.length === 1 ? "Featured bundle" : "Featured bundles"}
    >
      {bundles.map((bundle) => (
        <BundleCard
          key={bundle.id}
          bundle={bundle}
          item={itemOf(items, bundle.id, "bundle")}
        />
      ))}
    </Section>
  );
}
