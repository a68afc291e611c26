import { Failure } from "@companion/core/failure";
import { checkText, type TextRule } from "@companion/core/relay/text";

/** The tidied text. What the relay would refuse is refused here, with no call. */
export function checked(rule: TextRule, typed: string): string {
  const { text, problem } = checkText(rule, typed);
  if (problem) throw new Failure("invalid", { message: problem });
  return text;
}
