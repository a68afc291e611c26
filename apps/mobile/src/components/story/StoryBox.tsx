import type { ReactElement, ReactNode } from "react";
import { View, type ViewStyle } from "react-native";

import { useCanvasStyle } from "@/lib/story/canvas";

/** A view whose props are its style, with lengths in steps of the story's grid. */
export default function StoryBox({
  children,
  ...style
}: ViewStyle & { children?: ReactNode }): ReactElement {
  return <View style={useCanvasStyle(style)}>{children}</View>;
}
