import { z } from "zod";

import { FeedbackRule } from "@companion/core/relay/text";

import { flag, textField } from "./fields";

export const voteInput = z.object({ featureId: z.string(), voted: flag });

export const feedbackInput = z.object({
  text: textField(FeedbackRule),
  appVersion: z
    .string()
    .regex(/^[\w.+-]{1,32}$/, "Expected a version such as 1.0.0.")
    .optional(),
});

export const featuresOutput = z.object({
  features: z.array(
    z.object({
      id: z.string(),
      title: z.string(),
      description: z.string(),
      votes: z.number(),
      voted: z.boolean(),
    }),
  ),
});

export const reportOutput = z.object({
  votes: z.array(z.object({ title: z.string(), votes: z.number() })),
  feedback: z.array(
    z.object({
      text: z.string(),
      appVersion: z.string().nullable(),
      sentAt: z.number(),
      isDemo: z.boolean(),
    }),
  ),
});

export type VoteInput = z.output<typeof voteInput>;
export type FeedbackInput = z.output<typeof feedbackInput>;
export type FeatureList = z.output<typeof featuresOutput>;
export type Report = z.output<typeof reportOutput>;
