import type { ReactElement } from "react";

import { colors, type Tone } from "@companion/ui/colors";
import { IconSet, type GLYPHS } from "@/lib/icons/icon-set";

export type IconName = keyof typeof GLYPHS;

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
    <IconSet
      name={name}
      size={size}
      color={colors[tone]}
      style={{ width: size }}
      aria-hidden
    />
  );
}
