import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { LinearGradient } from "expo-linear-gradient";

import { colors } from "@companion/ui/colors";

/** Fills its parent with a colour that fades downward, or rightward, into the card. */
export default function Wash({
  color,
  to = colors.card,
  sideways = false,
}: {
  color: string;
  to?: string;
  sideways?: boolean;
}): ReactElement {
  return (
    <LinearGradient
      colors={[color, to]}
      start={{ x: 0, y: 0 }}
      end={sideways ? { x: 1, y: 0 } : { x: 0.3, y: 0.9 }}
      style={StyleSheet.absoluteFill}
    />
  );
}
