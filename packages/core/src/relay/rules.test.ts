import assert from "node:assert/strict";
import { test } from "node:test";

import fc from "fast-check";

import { DAY, HOUR, MINUTE } from "../time";
import { CODE_ALPHABET, CodeRule, formatCode, invitationText } from "./code";
import { isTodaysStore, sharedDate } from "./friend";
import { checkText, DisplayNameRule, FeedbackRule } from "./text";

test("a code reads the same however it is typed or pasted", () => {
  const codes = fc.string({
    unit: fc.constantFrom(...CODE_ALPHABET),
    minLength: 8,
    maxLength: 8,
  });
  const gaps = fc.constantFrom("", " ", "-", "–", "\u00a0", "\u200b", "\n");
  fc.assert(
    fc.property(codes, gaps, (code, gap) => {
      const spread = gap + [...code.toLowerCase()].join(gap) + gap;
      for (const typed of [spread, formatCode(code), invitationText(code)])
        assert.deepEqual(checkText(CodeRule, typed), { text: code });
    }),
    { seed: 1 },
  );
});

test("what a form accepts, the relay accepts unchanged", () => {
  const texts = fc.oneof(
    fc.string({ unit: "binary" }),
    fc.string({ unit: fc.constantFrom(..."e\u0301 \r\n\u202e\u2003x") }),
  );
  fc.assert(
    fc.property(
      fc.constantFrom(DisplayNameRule, FeedbackRule),
      texts,
      (rule, typed) => {
        const { text, problem } = checkText(rule, typed);
        if (!problem) assert.deepEqual(checkText(rule, text), { text });
      },
    ),
    { seed: 1, numRuns: 500 },
  );
});

test("feedback takes 1,000 characters, counting an emoji as one", () => {
  assert.equal(checkText(FeedbackRule, "🔥".repeat(1000)).problem, undefined);
  assert.match(checkText(FeedbackRule, "a".repeat(1001)).problem, /at most/);
});

test("a name must be visible", () => {
  for (const typed of ["", "   ", "\u200b", "\u3164", "\u202e"])
    assert.match(checkText(DisplayNameRule, typed).problem, /Enter a name/);
});

test("a shared store is today's until the reset, whatever the time zone", () => {
  const reset = Date.UTC(2027, 0, 7);
  assert.equal(sharedDate(reset - MINUTE), "2027-01-06");
  const store = { date: sharedDate(reset), offers: [], streakCount: 1 };
  assert.equal(isTodaysStore(store, reset - MINUTE), true);
  assert.equal(isTodaysStore(store, reset), false);
  assert.equal(isTodaysStore(store, reset, reset - 9 * DAY + HOUR), true);
});
