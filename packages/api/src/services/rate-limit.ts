import { createHmac } from "node:crypto";

import { TRPCError } from "@trpc/server";

import { formatTimeLeft, HOUR, MINUTE } from "@companion/core/time";

import type { Caller, Context } from "../context";
import { countAttempt } from "../repositories/rate-limits";

const RATE_WINDOW = HOUR;

/** Attempts per window. Many players can share an address, so it is allowed more. */
export const RATE_LIMITS = {
  "sign-ups": { perAddress: 60 },
  "new codes": { perIdentity: 20 },
  "pairing attempts": { perIdentity: 20, perAddress: 200 },
  messages: { perIdentity: 5, perAddress: 50 },
} as const;

export class RateLimitError extends TRPCError {
  constructor(
    action: string,
    readonly waitMs: number,
  ) {
    const wait = formatTimeLeft(Math.ceil(waitMs / MINUTE) * MINUTE);
    super({
      code: "TOO_MANY_REQUESTS",
      message: `Too many ${action}. Try again in ${wait}.`,
    });
  }
}

export async function limitRate(
  { db, secret, now, address, caller }: Context & { caller?: Caller },
  action: keyof typeof RATE_LIMITS,
): Promise<void> {
  const count = async (subject: string, limit: number): Promise<void> => {
    const key = createHmac("sha256", secret)
      .update(`${action}/${subject}`)
      .digest("base64url");
    const endsAt = new Date(now.getTime() + RATE_WINDOW);
    const window = await countAttempt(db, key, now, endsAt);
    if (window.count > limit)
      throw new RateLimitError(action, window.endsAt.getTime() - now.getTime());
  };
  const limits: { perIdentity?: number; perAddress?: number } =
    RATE_LIMITS[action];
  // The identity goes first, so one that is refused uses up nothing of its neighbours'.
  if (caller && limits.perIdentity) await count(caller.id, limits.perIdentity);
  if (limits.perAddress) await count(address(), limits.perAddress);
}
