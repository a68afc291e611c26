import type { View } from "react-native";

import { Failure } from "@companion/core/failure";
import { shareFile } from "@/lib/device/share-file";

import { captureStory } from "./capture";

/** A player who left the screen during the capture gets no share sheet. */
export async function shareStory(
  view: View,
  name: string,
  signal: AbortSignal,
): Promise<void> {
  const uri = await captureStory(view).catch(() => {
    throw new Failure("unexpected", {
      message: "The image could not be made. Try again.",
    });
  });
  if (signal.aborted) return;
  await shareFile({ name: `${name}.png`, type: "image/png", content: { uri } });
}
