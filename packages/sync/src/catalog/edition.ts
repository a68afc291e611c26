import * as v from "valibot";

import { appRecord } from "../records/record";

/** Names the version and language of the catalog that is whole on this phone. */
export const editionRecord = appRecord("catalog-edition", {
  version: 1,
  schema: v.nullable(v.string()),
  empty: null,
});
