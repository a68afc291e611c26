import type { ReactElement } from "react";

import { itemOf } from "@companion/core/catalog/item";
import { dayLabel } from "@companion/core/history/labels";
import type {
  HistoryMonth,
  HistorySpan,
} from "@companion/sync/history/read-history";
import Price from "@/components/Price";
import Section from "@/components/Section";
import Text from "@/components/Text";

import SkinLine from "./SkinLine";

function whyEmpty(day: string, { firstDay, today }: HistorySpan): string {
  if (day < firstDay)
    return "History begins on the day you first used the app.";
  if (day > today) return "This day's store has not opened yet.";
  return "No offers were saved on this day. Riot keeps no past stores.";
}

export default function DayOffers({
  day,
  span,
  month: { days, items },
}: {
  day: string;
  span: HistorySpan;
  month: HistoryMonth;
}): ReactElement {
  const offers = (days[day] ?? []).flatMap((snapshot) => snapshot.offers);
  return (
    <Section title={dayLabel(day, span.today)}>
      {offers.map(({ skinLevelId, costVP }, index) => {
        const skin = itemOf(items, skinLevelId);
        return (
          <SkinLine
            key={index}
            skin={skin}
            detail={skin.tier?.name}
            trailing={<Price amount={costVP} />}
          />
        );
      })}
      {offers.length === 0 && (
        <Text size="small" tone="muted">
          {whyEmpty(day, span)}
        </Text>
      )}
    </Section>
  );
}
