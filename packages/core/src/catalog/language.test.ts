import assert from "node:assert/strict";
import { test } from "node:test";

import fc from "fast-check";

import { LANGUAGE_CODES, languageFor } from "./language";

test("a phone's locale picks the nearest catalog language", () => {
  const cases = {
    "en-GB": "en-US",
    de_AT: "de-DE",
    "pt-PT": "pt-BR",
    "es-ES": "es-ES",
    "es-AR": "es-MX",
    "zh-Hant-HK": "zh-TW",
    "zh-Hans-HK": "zh-CN",
    "sv-SE": "en-US",
  };
  for (const [locale, language] of Object.entries(cases))
    assert.equal(languageFor(locale), language, locale);
});

test("any text gives a language that the catalog offers", () => {
  fc.assert(
    fc.property(fc.string(), (locale) =>
      LANGUAGE_CODES.includes(languageFor(locale)),
    ),
    { seed: 1 },
  );
});
