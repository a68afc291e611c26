import * as v from "valibot";

import { ItemSchema } from "@companion/core/catalog/item";
import { KeptMarketSchema } from "@companion/core/market/market";
import { rotationNumber } from "@companion/core/store/rotation";
import { SightingSchema } from "@companion/core/store/sightings";
import {
  SnapshotSchema,
  StorefrontSchema,
} from "@companion/core/store/storefront";
import { WalletSchema } from "@companion/core/store/wallet";
import { DAY } from "@companion/core/time";

import { accountRecord } from "../records/record";
import { Series } from "../records/series";

const CurrentStoreSchema = v.object({
  ...StorefrontSchema.entries,
  /** Names and art for the ids on offer. An id may be missing: use `itemOf`. */
  items: v.record(v.string(), ItemSchema),
  /** The catalog edition that `items` came from. */
  edition: v.nullable(v.string()),
  /** Each daily offer's sightings before this rotation. */
  seenBefore: v.record(v.string(), SightingSchema),
});

export type CurrentStore = v.InferOutput<typeof CurrentStoreSchema>;

/** All that the Store screen shows, so that a launch reads no catalog or history. */
export const storeRecord = accountRecord("store", {
  version: 1,
  schema: v.nullable(CurrentStoreSchema),
  empty: null,
});

/** One snapshot per rotation, in chunks of a month. */
export const storeHistory = new Series("stores", {
  version: 1,
  entry: SnapshotSchema,
  idOf: ({ resetsAt }) => rotationNumber(resetsAt),
  timeOf: ({ resetsAt }) => resetsAt,
  chunkOf: ({ resetsAt }) =>
    new Date(rotationNumber(resetsAt) * DAY).toISOString().slice(0, 7),
});

/** Every Night Market, newest first. */
export const marketsRecord = accountRecord("markets", {
  version: 1,
  schema: v.array(KeptMarketSchema),
  empty: [],
});

export const walletRecord = accountRecord("wallet", {
  version: 1,
  schema: v.nullable(
    v.object({ ...WalletSchema.entries, fetchedAt: v.number() }),
  ),
  empty: null,
});

/** Owned skin levels. A skin is owned when its id is among them. */
export const ownedRecord = accountRecord("owned", {
  version: 1,
  schema: v.nullable(
    v.object({ levelIds: v.array(v.string()), fetchedAt: v.number() }),
  ),
  empty: null,
});
