import { RELAY_ROUTES } from "@companion/core/relay/routes";

import { featuresOutput, feedbackInput, voteInput } from "../schemas/feedback";
import { done, DONE } from "../schemas/fields";
import { castVote, listFeatures, sendFeedback } from "../services/feedback";
import { playerProcedure, router } from "../trpc";

export const feedbackRouter = router({
  listFeatures: playerProcedure
    .meta({ openapi: RELAY_ROUTES.listFeatures })
    .output(featuresOutput)
    .query(({ ctx }) => listFeatures(ctx)),
  vote: playerProcedure
    .meta({ openapi: RELAY_ROUTES.vote })
    .input(voteInput)
    .output(featuresOutput)
    .mutation(({ ctx, input }) => castVote(ctx, input)),
  sendFeedback: playerProcedure
    .meta({ openapi: RELAY_ROUTES.sendFeedback })
    .input(feedbackInput)
    .output(done)
    .mutation(({ ctx, input }) => sendFeedback(ctx, input).then(() => DONE)),
});
