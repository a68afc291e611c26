import { RELAY_ROUTES } from "@companion/core/relay/routes";

import { done, DONE } from "../schemas/fields";
import { identityInput, identityOutput, nameInput } from "../schemas/identity";
import {
  createIdentity,
  eraseCaller,
  renameCaller,
} from "../services/identity";
import { openProcedure, playerProcedure, router } from "../trpc";

export const identityRouter = router({
  createIdentity: openProcedure
    .meta({ openapi: RELAY_ROUTES.createIdentity })
    .input(identityInput)
    .output(identityOutput)
    .mutation(({ ctx, input }) => createIdentity(ctx, input)),
  setName: playerProcedure
    .meta({ openapi: RELAY_ROUTES.setName })
    .input(nameInput)
    .output(done)
    .mutation(({ ctx, input }) =>
      renameCaller(ctx, input.displayName).then(() => DONE),
    ),
  deleteMe: playerProcedure
    .meta({ openapi: RELAY_ROUTES.deleteMe })
    .output(done)
    .mutation(({ ctx }) => eraseCaller(ctx).then(() => DONE)),
});
