import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

import { failingAs, Failure } from "@companion/core/failure";

export interface SharedFile {
  /** With its extension, from which iOS takes the type. */
  name: string;
  type: string;
  /**
   * `uri` is a captured image: a file on a phone, a data URI on web. `write`
   * is for text too large to hold whole, and hands it over piece by piece.
   */
  content:
    | { uri: string }
    | { text: string }
    | { write(append: (text: string) => void): Promise<unknown> };
}

async function fill(file: File, content: SharedFile["content"]): Promise<void> {
  if ("uri" in content) {
    // On iOS a capture is a bare path.
    const source = new File(content.uri.replace(/^\//, "file:///"));
    await source.copy(file, { overwrite: true });
  } else if ("text" in content) {
    file.write(content.text);
  } else {
    file.write("");
    await content.write((text) => file.write(text, { append: true }));
  }
}

/**
 * Opens the share sheet. The file stays in the cache folder, since on Android
 * the receiving app may still be reading it when the sheet closes.
 */
export async function shareFile({
  name,
  type,
  content,
}: SharedFile): Promise<void> {
  const file = new File(Paths.cache, name);
  await failingAs("storage", () => fill(file, content));
  await shareAsync(file.uri, { mimeType: type }).catch(() => {
    throw new Failure("unexpected", {
      message: "The share sheet could not be opened. Try again.",
    });
  });
}
