import type { ReactElement, ReactNode } from "react";
import { Text, type TextStyle } from "react-native";

import { colors } from "@companion/ui/colors";
import { fonts } from "@companion/ui/fonts";
import { useCanvasStyle } from "@/lib/story/canvas";

/** Part of an image, so it ignores the phone's text size. */
export default function StoryText({
  size,
  medium = false,
  lines = 1,
  children,
  ...style
}: TextStyle & {
  size: number;
  medium?: boolean;
  lines?: number;
  children: ReactNode;
}): ReactElement {
  const scaled = useCanvasStyle<TextStyle>({
    color: colors.ink,
    fontFamily: medium ? fonts.medium : fonts.regular,
    fontSize: size,
    lineHeight: size * 1.3,
    ...style,
  });
  return (
    <Text allowFontScaling={false} numberOfLines={lines} style={scaled}>
      {children}
    </Text>
  );
}
