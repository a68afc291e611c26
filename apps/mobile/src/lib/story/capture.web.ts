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

/** expo-image loads lazily in a browser, so never for a view out of sight. */
export function loadPictures(view: View): void {
  for (const image of (view as unknown as HTMLElement).querySelectorAll("img"))
    image.loading = "eager";
}
