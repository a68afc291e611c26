import type { ReactElement, ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";

/** Metric cards abreast; one above another when the text is very large. */
export default function MetricRow({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const { fontScale } = useWindowDimensions();
  return (
    <View className={`gap-2 ${fontScale > 1.3 ? "" : "flex-row"}`}>
      {children}
    </View>
  );
}
