import type { ReactElement } from "react";

import { formatDiscount, formatPercent } from "@companion/core/format";

import Text from "./Text";

export default function DiscountTag({
  percent,
}: {
  percent: number;
}): ReactElement | null {
  if (percent <= 0) return null;
  return (
    <Text
      aria-label={`${formatPercent(percent)} off`}
      size="small"
      medium
      className="bg-accent px-1.5"
    >
      {formatDiscount(percent)}
    </Text>
  );
}
