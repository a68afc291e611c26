import { PixelRatio, Platform, type View } from "react-native";

import { captureRef } from "react-native-view-shot";

import { STORY_PIXELS } from "./canvas";

/** Resolves with the address of a PNG of exactly `STORY_PIXELS`. */
export function captureStory(view: View): Promise<string> {
  // view-shot takes pixels on Android. On iOS it takes points, and draws them
  // at the screen's scale.
  const scale = Platform.OS === "ios" ? PixelRatio.get() : 1;
  return captureRef(view, {
    format: "png",
    result: "tmpfile",
    width: STORY_PIXELS.width / scale,
    height: STORY_PIXELS.height / scale,
  });
}
