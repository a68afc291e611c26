import * as v from "valibot";

import type { RelayOutputs } from "@companion/api/router";
import { FeatureSchema } from "@companion/core/relay/features";
import { FriendSchema, PairingCodeSchema } from "@companion/core/relay/friend";
import type { RouteName } from "@companion/core/relay/routes";

export const IdentitySchema = v.object({ id: v.string(), token: v.string() });

const done = v.object({ ok: v.literal(true) });

const features = v.object({
  features: v.array(v.object({ ...FeatureSchema.entries, votes: v.number() })),
});

/** A Wi-Fi portal answers 200 too, so replies are checked. The router types this table. */
export const REPLIES: {
  [Name in RouteName]: v.GenericSchema<unknown, RelayOutputs[Name]>;
} = {
  createIdentity: IdentitySchema,
  setName: done,
  deleteMe: done,
  createCode: PairingCodeSchema,
  joinPair: FriendSchema,
  removePair: done,
  shareStore: done,
  withdrawStore: done,
  listFriends: v.object({ friends: v.array(FriendSchema) }),
  listFeatures: features,
  vote: features,
  sendFeedback: done,
};

export const RefusalSchema = v.object({
  code: v.string(),
  message: v.string(),
});

/** Undefined for text that is not JSON of this shape. */
export function readJson<T>(
  schema: v.GenericSchema<unknown, T>,
  text: string,
): T | undefined {
  const result = v.safeParse(v.pipe(v.string(), v.parseJson(), schema), text);
  return result.success ? result.output : undefined;
}
