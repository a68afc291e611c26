import type { ReactElement } from "react";

import Text from "@/components/Text";

export default function Footnote({
  children,
}: {
  children: string;
}): ReactElement {
  return (
    <Text size="caption" tone="muted">
      {children}
    </Text>
  );
}
