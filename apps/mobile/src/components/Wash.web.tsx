import type { ComponentProps, ReactElement } from "react";

import { colors } from "@companion/ui/colors";

import type PhoneWash from "./Wash";

/** The library's web gradient measures itself and renders twice, which slows every list. */
export default function Wash({
  color,
  to = colors.card,
  sideways = false,
}: ComponentProps<typeof PhoneWash>): ReactElement {
  const background = `linear-gradient(${sideways ? 90 : 164}deg, ${color}, ${to})`;
  return <div style={{ position: "absolute", inset: 0, background }} />;
}
