import { TRPCError } from "@trpc/server";

import { PROPOSALS } from "@companion/core/relay/features";

import type { CallerContext } from "../context";
import { insertFeedback } from "../repositories/feedback";
import {
  countVotes,
  deleteVote,
  findVotedIds,
  insertVote,
} from "../repositories/votes";
import type {
  FeatureList,
  FeedbackInput,
  VoteInput,
} from "../schemas/feedback";
import { limitRate } from "./rate-limit";

export async function listFeatures({
  db,
  caller,
}: CallerContext): Promise<FeatureList> {
  const [totals, votedIds] = await Promise.all([
    countVotes(db, caller.isDemo),
    findVotedIds(db, caller.id),
  ]);
  return {
    features: PROPOSALS.map((proposal) => ({
      ...proposal,
      votes: totals.get(proposal.id) ?? 0,
      voted: votedIds.includes(proposal.id),
    })),
  };
}

export async function castVote(
  context: CallerContext,
  { featureId, voted }: VoteInput,
): Promise<FeatureList> {
  if (!PROPOSALS.some(({ id }) => id === featureId))
    throw new TRPCError({
      code: "NOT_FOUND",
      message: "That feature is not open for voting.",
    });
  const vote = { userId: context.caller.id, featureId };
  await (voted ? insertVote : deleteVote)(context.db, vote);
  return listFeatures(context);
}

export async function sendFeedback(
  context: CallerContext,
  input: FeedbackInput,
): Promise<void> {
  const { db, caller, now } = context;
  await limitRate(context, "messages");
  await insertFeedback(db, { ...input, userId: caller.id, sentAt: now });
}
