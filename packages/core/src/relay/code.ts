import * as v from "valibot";

import type { TextRule } from "./text";

/** No 0 or O, and no 1, I or L. */
export const CODE_ALPHABET = "23456789ABCDEFGHJKMNPQRSTUVWXYZ";
export const CODE_LENGTH = 8;

const INVITATION = "Pair with me to see my VALORANT store. My code:";

/** "ABCD-EFGH", which is easier to read out. */
export function formatCode(code: string): string {
  return `${code.slice(0, CODE_LENGTH / 2)}-${code.slice(CODE_LENGTH / 2)}`;
}

export function invitationText(code: string): string {
  return `${INVITATION} ${formatCode(code)}`;
}

/** Takes any letter case, spaces and dashes, or a whole pasted invitation. */
export const CodeRule: TextRule = v.pipe(
  v.string(),
  v.transform((typed) =>
    typed
      .replace(INVITATION, "")
      .normalize("NFKC")
      .replace(/[\s\p{Pd}\p{Cf}\u2212]/gu, "")
      .toUpperCase(),
  ),
  v.regex(
    new RegExp(`^[${CODE_ALPHABET}]{${CODE_LENGTH}}$`),
    `Code not found. A code has ${CODE_LENGTH} letters and digits, and no 0, 1, I, L or O.`,
  ),
);
