import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import { CanvasContext, STORY_GRID } from "@/lib/story/canvas";

const BORDERS = 2;

/** A story drawn as large as fits the room. */
export default function StoryPreview({
  room,
  isAside,
  children,
}: {
  room: { width: number; height: number };
  /** Waiting beside the screen, where a screen reader should not find it. */
  isAside?: boolean;
  children: ReactNode;
}): ReactElement {
  const unit = Math.min(
    (room.width - BORDERS) / STORY_GRID.width,
    (room.height - BORDERS) / STORY_GRID.height,
  );
  return (
    <View aria-hidden={isAside} className="flex-1 items-center justify-center">
      <View className="border-outline border">
        <CanvasContext value={{ unit }}>{children}</CanvasContext>
      </View>
    </View>
  );
}
