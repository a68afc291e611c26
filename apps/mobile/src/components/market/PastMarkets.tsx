import type { ReactElement } from "react";

import { router } from "expo-router";

import { itemOf } from "@companion/core/catalog/item";
import { formatDate, formatVP } from "@companion/core/format";
import { saving } from "@companion/core/market/market";
import DiscountTag from "@/components/DiscountTag";
import ItemArt from "@/components/ItemArt";
import Row from "@/components/Row";
import Section from "@/components/Section";
import { usePastMarkets } from "@/lib/market/use-past-markets";
import { useSync } from "@/lib/runtime/use-runtime";

export default function PastMarkets(): ReactElement | null {
  const now = useSync().now();
  const { deals, items } = usePastMarkets();
  if (deals.length === 0) return null;
  return (
    <Section title="Past markets" note="Best deal of each">
      {deals.map(({ seenAt, offer }) => {
        const skin = itemOf(items, offer.skinLevelId);
        return (
          <Row
            key={seenAt}
            title={skin.name}
            detail={`${formatDate(seenAt, now)} · ${formatVP(offer.discountCost)}, ${formatVP(saving(offer))} off`}
            leading={<ItemArt item={skin} width={56} height={32} />}
            trailing={<DiscountTag percent={offer.discountPct} />}
            onPress={() => router.push(`/skin/${skin.id}`)}
          />
        );
      })}
    </Section>
  );
}
