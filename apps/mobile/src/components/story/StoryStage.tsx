import type { ReactElement, ReactNode } from "react";
import { PixelRatio, View } from "react-native";

import { CanvasContext, STORY_GRID, STORY_PIXELS } from "@/lib/story/canvas";
import { useStoryExport } from "@/lib/story/use-story-export";

/** Draws a story out of sight, one screen pixel to each of the image's, and shares it. */
export default function StoryStage({
  name,
  onDone,
  children,
}: {
  name: string;
  onDone(): void;
  children: ReactNode;
}): ReactElement {
  const { view, hold } = useStoryExport(name, onDone);
  const width = STORY_PIXELS.width / PixelRatio.get();
  return (
    <View
      ref={view}
      testID="story-stage"
      aria-hidden
      collapsable={false}
      style={{ position: "absolute", left: -2000, bottom: 0, width }}
    >
      <CanvasContext value={{ unit: width / STORY_GRID.width, hold }}>
        {children}
      </CanvasContext>
    </View>
  );
}
