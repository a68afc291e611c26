import * as v from "valibot";

import { appRecord } from "../records/record";

/** Raised when the shape of a part changes, which downloads the catalog again. */
const PARTS_FORMAT = 1;

export function editionName(manifestId: string, language: string): string {
  return `${PARTS_FORMAT}-${manifestId}-${language}`;
}

/**
 * Names the version and language of the catalog that is whole on this phone.
 * One of another format reads as none, since its files are used unchecked.
 */
export const editionRecord = appRecord("catalog-edition", {
  version: 1,
  schema: v.fallback(
    v.nullable(v.pipe(v.string(), v.startsWith(`${PARTS_FORMAT}-`))),
    null,
  ),
  empty: null,
});
