import { z } from "zod";

import { checkText, type TextRule } from "@companion/core/relay/text";

// trpc-to-openapi turns on coercion for a plain boolean or number, which would
// read "false" as true and null as 0. It leaves literals and pipes alone.
export const flag = z.literal([true, false], "Expected true or false.");

export function wholeNumber(max: number): z.ZodType<number, number> {
  return z.number().pipe(z.int().min(0).max(max));
}

/** The rule that the app's form applies, applied again. */
export function textField(rule: TextRule): z.ZodType<string, string> {
  return z.string().transform((typed, context) => {
    const { text, problem } = checkText(rule, typed);
    if (problem) context.addIssue(problem);
    return text;
  });
}

export const identityId = z
  .string()
  .regex(/^[\w-]{1,64}$/, "Expected the id of a relay identity.");

export const done = z.object({ ok: z.literal(true) });
export const DONE = { ok: true } as const;
