import type { ReactElement } from "react";

import type { SkinLooks } from "@companion/core/catalog/catalog";
import { formatDate, formatVP, plural } from "@companion/core/format";
import { rotationStart } from "@companion/core/store/rotation";
import DiscountTag from "@/components/DiscountTag";
import Row from "@/components/Row";
import Section from "@/components/Section";
import { useSkinHistory } from "@/lib/skin/use-skin-history";
import { useNow } from "@/lib/time/use-clock";

const MOST_DATES = 12;

export default function SkinSightings({
  skinId,
  looks,
}: {
  skinId: string;
  looks: SkinLooks | null;
}): ReactElement | null {
  const now = useNow();
  const history = useSkinHistory(skinId, looks);
  if (!history) return null;
  const { stores, markets } = history;
  const dates = stores
    .slice(0, MOST_DATES)
    .map(({ resetsAt }) =>
      resetsAt > now ? "Today" : formatDate(rotationStart(resetsAt), now),
    );
  if (stores.length > MOST_DATES)
    dates.push(`${stores.length - MOST_DATES} more`);

  return (
    <>
      <Section
        title="Daily store"
        note={stores[0] && `Last price ${formatVP(stores[0].costVP)}`}
      >
        {stores.length > 0 ? (
          <Row
            title={`Seen ${plural(stores.length, "time")}`}
            detail={dates.join(" · ")}
          />
        ) : (
          <Row
            title="Not seen yet"
            detail="History starts on the day you added this account."
          />
        )}
      </Section>
      {markets.length > 0 && (
        <Section title="Night Market">
          {markets.map(({ seenAt, offer }) => (
            <Row
              key={seenAt}
              title={formatVP(offer.discountCost)}
              detail={formatDate(seenAt, now)}
              trailing={<DiscountTag percent={offer.discountPct} />}
            />
          ))}
        </Section>
      )}
    </>
  );
}
