import type { inferRouterInputs, inferRouterOutputs } from "@trpc/server";

import { feedbackRouter } from "./routers/feedback";
import { friendsRouter } from "./routers/friends";
import { identityRouter } from "./routers/identity";
import { operatorRouter } from "./routers/operator";
import { mergeRouters } from "./trpc";

export const relayRouter = mergeRouters(
  identityRouter,
  friendsRouter,
  feedbackRouter,
  operatorRouter,
);

export type RelayInputs = inferRouterInputs<typeof relayRouter>;
export type RelayOutputs = inferRouterOutputs<typeof relayRouter>;
