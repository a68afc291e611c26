import type { ReactElement } from "react";

import { formatTimeLeft, spokenTimeLeft } from "@companion/core/time";
import { useNow } from "@/lib/time/use-clock";

import Text from "./Text";

/** "Ends in 12 d 20 h", kept current, and then "Ended". */
export default function TimeLeft({
  endsAt,
  prefix = "Ends in",
}: {
  endsAt: number;
  prefix?: string;
}): ReactElement {
  const left = endsAt - useNow();
  return (
    <Text
      size="small"
      tone="muted"
      aria-label={left > 0 ? `${prefix} ${spokenTimeLeft(left)}` : undefined}
    >
      {left > 0 ? `${prefix} ` : "Ended"}
      {left > 0 && (
        <Text size="small" medium>
          {formatTimeLeft(left)}
        </Text>
      )}
    </Text>
  );
}
