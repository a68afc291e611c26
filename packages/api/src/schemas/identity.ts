import { z } from "zod";

import { DisplayNameRule } from "@companion/core/relay/text";

import { flag, textField } from "./fields";

const displayName = textField(DisplayNameRule);

export const nameInput = z.object({ displayName });

export const identityInput = z.object({
  displayName: displayName.optional(),
  isDemo: flag.optional(),
});

export const identityOutput = z.object({ id: z.string(), token: z.string() });

export type IdentityInput = z.output<typeof identityInput>;
export type Identity = z.output<typeof identityOutput>;
