import { useState, type ReactElement } from "react";

import {
  DAILY_MINUTES,
  describeDailyMinute,
} from "@companion/core/alerts/timing";
import ChoiceList from "@/components/ChoiceList";
import Row from "@/components/Row";
import Sheet from "@/components/Sheet";

const TITLE = "Daily notification time";

export default function DailyTimeSetting({
  value,
  onChange,
}: {
  value: number | null;
  onChange(value: number | null): void;
}): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Row
        title={TITLE}
        detail={describeDailyMinute(value)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={TITLE} onClose={() => setIsOpen(false)}>
          <ChoiceList
            label={TITLE}
            choices={[null, ...DAILY_MINUTES].map((minute) => ({
              value: minute,
              label: describeDailyMinute(minute),
            }))}
            value={value}
            onChange={(minute) => {
              setIsOpen(false);
              onChange(minute);
            }}
          />
        </Sheet>
      )}
    </>
  );
}
