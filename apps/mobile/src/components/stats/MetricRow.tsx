import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import { useIsCramped } from "@/lib/access/use-is-cramped";

/** Metric cards abreast; one above another when the text is very large. */
export default function MetricRow({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const isCramped = useIsCramped();
  return (
    <View className={`gap-2 ${isCramped ? "" : "flex-row"}`}>{children}</View>
  );
}
