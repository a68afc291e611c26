import { getDocumentAsync } from "expo-document-picker";

import type { PickedFile } from "./pick-file";

export async function pickFile(): Promise<PickedFile | null> {
  const { assets } = await getDocumentAsync({ base64: false });
  const { file, uri = "" } = assets?.[0] ?? {};
  if (!file) return null;
  return {
    size: file.size,
    readBytes: async (start, length) =>
      new Uint8Array(await file.slice(start, start + length).arrayBuffer()),
    discard: () => URL.revokeObjectURL(uri),
  };
}
