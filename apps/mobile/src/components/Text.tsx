import type { ReactElement } from "react";
import { Text as NativeText, type TextProps } from "react-native";

import type { Tone } from "@companion/ui/colors";

const SIZES = {
  caption: "text-caption",
  small: "text-small",
  body: "text-body",
  heading: "text-heading",
  title: "text-title",
  display: "text-display",
};

const TONES: Record<Tone, string> = {
  ink: "text-ink",
  muted: "text-muted",
  "accent-ink": "text-accent-ink",
  win: "text-win",
  loss: "text-loss",
  warning: "text-warning",
};

/** IBM Plex Sans, whose figures are tabular. Nested text inherits none of these props. */
export default function Text({
  size = "body",
  tone = "ink",
  medium = false,
  className = "",
  ...props
}: TextProps & {
  size?: keyof typeof SIZES;
  tone?: Tone;
  medium?: boolean;
}): ReactElement {
  const font = medium ? "font-plex-medium" : "font-plex";
  return (
    <NativeText
      className={`${font} ${SIZES[size]} ${TONES[tone]} ${className}`}
      {...props}
    />
  );
}
