import type { View } from "react-native";

import { captureRef } from "react-native-view-shot";

import { STORY_PIXELS } from "./canvas";

export function captureStory(view: View): Promise<string> {
  return captureRef(view, {
    format: "png",
    result: "data-uri",
    ...STORY_PIXELS,
  });
}
