import * as v from "valibot";

/** Raise it when a part is added or a part's shape changes, and keep reading the old. */
export const BACKUP_FORMAT = 1;

/** As much as Android's storage is allowed to hold. Three years take about 30 MB. */
export const MOST_BACKUP_BYTES = 1024 ** 3;

export const SIGNATURE = "companion-backup";

/** The first line. Every format must keep `file` and `format`. */
export const SignatureSchema = v.object({
  file: v.literal(SIGNATURE),
  format: v.pipe(v.number(), v.integer(), v.minValue(1)),
});

export const HeaderSchema = v.object({
  ...SignatureSchema.entries,
  isDemo: v.boolean(),
  savedAt: v.number(),
});

/** The last line. Without it the file is cut short. */
export const EndSchema = v.object({ entries: v.number() });

/** Pure ASCII, so that an editor saving in another 8-bit encoding changes no name. */
export function encodeLine(value: object): string {
  const ascii = JSON.stringify(value).replace(
    /[\u007f-\uffff]/g,
    (char) => `\\u${char.charCodeAt(0).toString(16).padStart(4, "0")}`,
  );
  return `${ascii}\n`;
}

/** Undefined for text that is not JSON. An overflowing number is left out. */
export function decodeLine(line: string): unknown {
  try {
    return JSON.parse(line, (_, value: unknown) =>
      value === Infinity || value === -Infinity ? undefined : value,
    );
  } catch {
    return undefined;
  }
}
