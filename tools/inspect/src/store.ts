import type { Storefront } from "@companion/core/store/storefront";
import { parseStorefront } from "@companion/riot/store/storefront";

/** A saved reply has no `Date` header, so its times are counted from now. */
export function inspectStore(text: string): Storefront {
  return parseStorefront(text, Date.now());
}
