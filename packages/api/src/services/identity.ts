import { TRPCError } from "@trpc/server";

import { DAY } from "@companion/core/time";

import type { Caller, CallerContext, Context } from "../context";
import {
  deleteIdentity,
  extendIdentity,
  findIdentity,
  updateIdentity,
} from "../repositories/identities";
import type { Identity, IdentityInput } from "../schemas/identity";
import { limitRate } from "./rate-limit";

/** Counted from the last use. */
export const IDENTITY_LIFETIME = 400 * DAY;

export async function createIdentity(
  context: Context,
  { displayName = "Player", isDemo }: IdentityInput,
): Promise<Identity> {
  await limitRate(context, "sign-ups");
  const identity = await context.signUp();
  await updateIdentity(context.db, identity.id, { name: displayName, isDemo });
  // better-auth dates it by the machine's clock, and all else goes by the relay's.
  const expiresAt = new Date(context.now.getTime() + IDENTITY_LIFETIME);
  await extendIdentity(context.db, identity.id, expiresAt);
  return identity;
}

/** Runs on every call, so it is one prepared query, and one write a day. */
export async function identifyCaller({
  db,
  token,
  now,
}: Context): Promise<Caller> {
  const identity = token ? await findIdentity(db, token) : undefined;
  if (!identity || identity.expiresAt <= now)
    throw new TRPCError({
      code: "UNAUTHORIZED",
      message: "The bearer token is missing, unknown or expired.",
    });
  const renewed = now.getTime() + IDENTITY_LIFETIME;
  if (renewed - identity.expiresAt.getTime() > DAY)
    await extendIdentity(db, identity.id, new Date(renewed));
  return identity;
}

export function renameCaller(
  { db, caller }: CallerContext,
  name: string,
): Promise<void> {
  return updateIdentity(db, caller.id, { name });
}

export function eraseCaller({ db, caller }: CallerContext): Promise<void> {
  return deleteIdentity(db, caller.id);
}
