import type { ReactElement } from "react";

import { isInYear } from "@companion/core/year/calendar";
import EmptyState from "@/components/EmptyState";
import { useNow } from "@/lib/time/use-clock";

/** For a year of which the phone holds nothing. */
export default function NoReview({ year }: { year: number }): ReactElement {
  const isDecember = isInYear(useNow(), year);
  return (
    <EmptyState
      icon="party-popper"
      title={isDecember ? "Nothing to review yet" : "Opens on 1 December"}
      message={`Your ${isDecember ? year : year + 1} review is made from the stores, Night Markets and ranked matches saved on this phone. Open the Store each day to fill it.`}
    />
  );
}
