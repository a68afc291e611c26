import type { ComponentProps, ReactElement } from "react";

import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";

import { colors, type Tone } from "@companion/ui/colors";

export type IconName = ComponentProps<typeof MaterialCommunityIcons>["name"];

/** Decoration only: what it means is in the label beside or around it. */
export default function Icon({
  name,
  tone = "ink",
  size = 24,
}: {
  name: IconName;
  tone?: Tone;
  size?: number;
}): ReactElement {
  return (
    <MaterialCommunityIcons
      name={name}
      size={size}
      color={colors[tone]}
      style={{ width: size }}
      aria-hidden
    />
  );
}
