import type { ReactElement } from "react";
import { View, type ViewProps } from "react-native";

export default function Card({
  className = "",
  ...props
}: ViewProps): ReactElement {
  return (
    <View className={`border-border bg-card border ${className}`} {...props} />
  );
}
