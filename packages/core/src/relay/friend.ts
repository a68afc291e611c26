import * as v from "valibot";

import { nextReset, rotationNumber } from "../store/rotation";
import { OfferSchema } from "../store/storefront";
import { DAY } from "../time";

const SharedStoreSchema = v.object({
  /** See `sharedDate`. */
  date: v.pipe(v.string(), v.isoDate()),
  offers: v.array(OfferSchema),
  streakCount: v.number(),
});

export const FriendSchema = v.object({
  friendId: v.string(),
  displayName: v.string(),
  pairedAt: v.number(),
  /** Null when the friend shares none. */
  store: v.nullable(SharedStoreSchema),
});

export const PairingCodeSchema = v.object({
  code: v.string(),
  expiresAt: v.number(),
});

export type SharedStore = v.InferOutput<typeof SharedStoreSchema>;
export type Friend = v.InferOutput<typeof FriendSchema>;
export type PairingCode = v.InferOutput<typeof PairingCodeSchema>;

/** The UTC date on which a rotation began, so it reads the same in every time zone. */
export function sharedDate(resetsAt: number): string {
  const start = (rotationNumber(resetsAt) - 1) * DAY;
  return new Date(start).toISOString().slice(0, 10);
}

export function sharedStart({ date }: SharedStore): number {
  return Date.parse(date);
}

/** `knownReset` is any reset that Riot has named, else midnight UTC is taken. */
export function isTodaysStore(
  { date }: SharedStore,
  now: number,
  knownReset = 0,
): boolean {
  return date >= sharedDate(nextReset(knownReset, now));
}
