import * as v from "valibot";

import { formatNumber } from "../format";
import { MAX_FEEDBACK_LENGTH, MAX_NAME_LENGTH } from "./limits";

/** Tidies typed text and says what is wrong with it, for a form and the relay alike. */
export type TextRule = v.GenericSchema<string, string>;

export function checkText(
  rule: TextRule,
  typed: string,
): { text: string; problem?: string } {
  const result = v.safeParse(rule, typed, { abortPipeEarly: true });
  return result.success
    ? { text: result.output }
    : { text: typed, problem: result.issues[0].message };
}

/** Code points, so that an emoji is one character and not two. */
export function characterCount(text: string): number {
  return [...text].length;
}

// Control characters other than tabs and line breaks, and halves of an emoji.
const UNSTORABLE = /[^\P{Cc}\t\n\r]|\p{Cs}/u;
const VISIBLE = /[^\s\p{Cf}\p{M}\u115F\u1160\u2800\u3164\uFFA0]/u;
// These would reverse the text that follows a name on a friend's screen.
const DIRECTION_MARKS = /[\u202A-\u202E\u2066-\u2069]/g;

export const PlainTextRule = v.pipe(
  v.string(),
  v.check(
    (text) => !UNSTORABLE.test(text),
    "Remove the NUL, control or broken characters.",
  ),
);

function boundedText(
  tidy: (text: string) => string,
  maxLength: number,
  whenBlank: string,
): TextRule {
  return v.pipe(
    PlainTextRule,
    v.transform(tidy),
    v.regex(VISIBLE, whenBlank),
    v.check(
      (text) => characterCount(text) <= maxLength,
      () => `Use at most ${formatNumber(maxLength)} characters.`,
    ),
  );
}

function tidyName(text: string): string {
  return text
    .replace(DIRECTION_MARKS, "")
    .normalize()
    .replace(/\s+/g, " ")
    .trim();
}

export function tidyFeedback(text: string): string {
  return text.normalize().replace(/\r\n?/g, "\n").trim();
}

export const DisplayNameRule = boundedText(
  tidyName,
  MAX_NAME_LENGTH,
  "Enter a name for your friends to see.",
);

export const FeedbackRule = boundedText(
  tidyFeedback,
  MAX_FEEDBACK_LENGTH,
  "Write something first.",
);
