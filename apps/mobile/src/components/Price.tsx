import type { ReactElement } from "react";

import { formatNumber } from "@companion/core/format";

import Text from "./Text";

/** "1,385 VP", followed by the price it was, crossed out, when that was higher. */
export default function Price({
  amount,
  was = amount,
  unit = "VP",
}: {
  amount: number;
  was?: number;
  unit?: "VP" | "KC";
}): ReactElement {
  const spoken =
    was > amount
      ? `${formatNumber(amount)} ${unit}, was ${formatNumber(was)}`
      : undefined;
  return (
    <Text medium aria-label={spoken}>
      {formatNumber(amount)}
      <Text size="caption" tone="muted">
        {` ${unit}`}
      </Text>
      {was > amount && (
        <>
          {" "}
          <Text size="caption" tone="muted" className="line-through">
            {formatNumber(was)}
          </Text>
        </>
      )}
    </Text>
  );
}
