import * as v from "valibot";

import { FeatureSchema } from "@companion/core/relay/features";
import { FriendSchema, PairingCodeSchema } from "@companion/core/relay/friend";

import { appRecord } from "../records/record";

const RelayStateSchema = v.object({
  /** False until the player uses the relay. The token itself is in the keychain. */
  hasIdentity: v.boolean(),
  /** Null until the player has set Friends up. */
  displayName: v.nullable(v.string()),
  sharedAccountId: v.nullable(v.string()),
  /** The store that the relay may hold. `json` is null until it has said so. */
  sent: v.nullable(
    v.object({ accountId: v.string(), json: v.nullable(v.string()) }),
  ),
  /** The newest code made here, until someone uses it. */
  code: v.nullable(PairingCodeSchema),
});

export type RelayState = v.InferOutput<typeof RelayStateSchema>;

export const relayRecord = appRecord("relay", {
  version: 1,
  schema: RelayStateSchema,
  empty: {
    hasIdentity: false,
    displayName: null,
    sharedAccountId: null,
    sent: null,
    code: null,
  },
});

/** The last list that the relay sent. */
export const friendsRecord = appRecord("friends", {
  version: 1,
  schema: v.nullable(v.array(FriendSchema)),
  empty: null,
});

export const featuresRecord = appRecord("features", {
  version: 1,
  schema: v.nullable(v.array(FeatureSchema)),
  empty: null,
});

/** Feedback that is typed and not yet sent. */
export const draftRecord = appRecord("feedback-draft", {
  version: 1,
  schema: v.string(),
  empty: "",
});
