import type { ReactElement } from "react";

import Text from "./Text";

export default function DiscountTag({
  percent,
}: {
  percent: number;
}): ReactElement | null {
  if (percent <= 0) return null;
  return (
    <Text size="small" medium className="bg-accent px-1.5">
      {`−${percent}%`}
    </Text>
  );
}
