import type { SharedFile } from "./share-file";

/** The browser needs the address until it has begun the download. */
const KEEP_ADDRESS_MS = 60_000;

async function addressOf({ type, content }: SharedFile): Promise<string> {
  if ("uri" in content) return content.uri;
  const pieces: string[] = [];
  if ("text" in content) pieces.push(content.text);
  else await content.write((text) => void pieces.push(text));
  const address = URL.createObjectURL(new Blob(pieces, { type }));
  setTimeout(() => URL.revokeObjectURL(address), KEEP_ADDRESS_MS);
  return address;
}

/** Few browsers can share a file, so it is downloaded. */
export async function shareFile(file: SharedFile): Promise<void> {
  const link = document.createElement("a");
  link.href = await addressOf(file);
  link.download = file.name;
  link.click();
}
