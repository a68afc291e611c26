/** A file that is read in pieces, so that it is never in memory whole. */
export interface BackupFile {
  size: number;
  readBytes(start: number, length: number): Promise<Uint8Array>;
}

const PIECE_BYTES = 256 * 1024;

/** Far above any line that an export writes. */
const LONGEST_LINE = 2 * 1024 * 1024;

/**
 * Hands over each line that is not blank, with the fraction of the file read.
 * Text that runs on past any real line is handed over as it stands.
 */
export async function forEachLine(
  file: BackupFile,
  onLine: (line: string, fraction: number) => Promise<void>,
): Promise<void> {
  const decoder = new TextDecoder();
  let rest = "";
  for (let start = 0; start < file.size; start += PIECE_BYTES) {
    const length = Math.min(PIECE_BYTES, file.size - start);
    const isLast = start + length === file.size;
    const bytes = await file.readBytes(start, length);
    const text = rest + decoder.decode(bytes, { stream: !isLast });
    const lines = text.replaceAll("\r", "\n").split("\n");
    rest = lines.pop() ?? "";
    if (isLast || rest.length > LONGEST_LINE) {
      lines.push(rest);
      rest = "";
    }
    for (const line of lines.map((padded) => padded.trim()))
      if (line) await onLine(line, (start + length) / file.size);
  }
}
