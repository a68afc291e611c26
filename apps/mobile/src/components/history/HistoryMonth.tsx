import { useState, type ReactElement } from "react";
import { useWindowDimensions, View } from "react-native";

import { monthOf } from "@companion/core/history/calendar";
import type { HistorySpan } from "@companion/sync/history/read-history";
import Card from "@/components/Card";
import FailureNotice from "@/components/FailureNotice";
import Text from "@/components/Text";
import { useHistoryMonth } from "@/lib/history/use-history";

import DayOffers from "./DayOffers";
import MonthBar from "./MonthBar";
import MonthGrid from "./MonthGrid";

/** Below this, seven days of 44 points need the gutters too. */
const NARROW = 350;

export default function HistoryMonth({
  span,
}: {
  span: HistorySpan;
}): ReactElement {
  // Until the player picks, the calendar follows the newest store.
  const [pickedDay, setDay] = useState<string>();
  const [pickedMonth, setMonth] = useState<string>();
  const day = pickedDay ?? span.lastDay;
  const month = pickedMonth ?? monthOf(day);
  const { data, error, refetch } = useHistoryMonth(month);
  const isNarrow = useWindowDimensions().width < NARROW;

  return (
    <>
      <View className={isNarrow ? "-mx-4" : ""}>
        <Card className="pb-1">
          <MonthBar
            month={month}
            first={monthOf(span.firstDay)}
            last={span.lastMonth}
            onChange={setMonth}
          />
          <MonthGrid
            month={month}
            savedDays={Object.keys(data?.days ?? {})}
            selected={day}
            today={span.today}
            onSelect={setDay}
          />
        </Card>
      </View>
      <FailureNotice error={error} onRetry={refetch} />
      {monthOf(day) === month ? (
        data && <DayOffers day={day} span={span} month={data} />
      ) : (
        <Text size="small" tone="muted">
          Tap a day with a dot to see its offers.
        </Text>
      )}
    </>
  );
}
