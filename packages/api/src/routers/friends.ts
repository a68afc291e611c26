import { RELAY_ROUTES } from "@companion/core/relay/routes";

import { done, DONE } from "../schemas/fields";
import {
  codeOutput,
  friendOutput,
  friendsOutput,
  joinInput,
  pairInput,
  storeInput,
} from "../schemas/friends";
import { createCode, joinPair, removePair } from "../services/pairing";
import { listFriends, shareStore, withdrawStore } from "../services/sharing";
import { playerProcedure, router } from "../trpc";

export const friendsRouter = router({
  createCode: playerProcedure
    .meta({ openapi: RELAY_ROUTES.createCode })
    .output(codeOutput)
    .mutation(({ ctx }) => createCode(ctx)),
  joinPair: playerProcedure
    .meta({ openapi: RELAY_ROUTES.joinPair })
    .input(joinInput)
    .output(friendOutput)
    .mutation(({ ctx, input }) => joinPair(ctx, input.code)),
  removePair: playerProcedure
    .meta({ openapi: RELAY_ROUTES.removePair })
    .input(pairInput)
    .output(done)
    .mutation(({ ctx, input }) =>
      removePair(ctx, input.friendId).then(() => DONE),
    ),
  shareStore: playerProcedure
    .meta({ openapi: RELAY_ROUTES.shareStore })
    .input(storeInput)
    .output(done)
    .mutation(({ ctx, input }) => shareStore(ctx, input).then(() => DONE)),
  withdrawStore: playerProcedure
    .meta({ openapi: RELAY_ROUTES.withdrawStore })
    .output(done)
    .mutation(({ ctx }) => withdrawStore(ctx).then(() => DONE)),
  listFriends: playerProcedure
    .meta({ openapi: RELAY_ROUTES.listFriends })
    .output(friendsOutput)
    .query(({ ctx }) => listFriends(ctx)),
});
