import { z } from "zod";

import { MAX_SHARED_OFFERS } from "@companion/core/relay/limits";
import { PlainTextRule } from "@companion/core/relay/text";

import { identityId, textField, wholeNumber } from "./fields";

export const joinInput = z.object({ code: textField(PlainTextRule) });

export const pairInput = z.object({ friendId: identityId });

export const storeInput = z.object({
  ownerId: identityId,
  date: z.iso
    .date("Expected a date such as 2027-01-06.")
    .refine((date) => date >= "2020", "The game did not exist then."),
  offers: z
    .array(z.object({ skinLevelId: z.guid(), costVP: wholeNumber(1_000_000) }))
    .max(MAX_SHARED_OFFERS),
  streakCount: wholeNumber(100_000),
});

export const codeOutput = z.object({ code: z.string(), expiresAt: z.number() });

export const friendOutput = z.object({
  friendId: z.string(),
  displayName: z.string(),
  pairedAt: z.number(),
  store: z
    .object({
      date: z.string(),
      offers: z.array(
        z.object({ skinLevelId: z.string(), costVP: z.number() }),
      ),
      streakCount: z.number(),
    })
    .nullable(),
});

export const friendsOutput = z.object({ friends: z.array(friendOutput) });

export type StoreInput = z.output<typeof storeInput>;
