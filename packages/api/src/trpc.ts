import { initTRPC } from "@trpc/server";
import type { OpenApiMeta } from "trpc-to-openapi";

import type { Context } from "./context";
import { identifyCaller } from "./services/identity";
import { checkOperator } from "./services/operator";

const t = initTRPC.context<Context>().meta<OpenApiMeta>().create();

export const { router, mergeRouters } = t;

export const openProcedure = t.procedure;

export const playerProcedure = t.procedure.use(async ({ ctx, next }) =>
  next({ ctx: { caller: await identifyCaller(ctx) } }),
);

export const operatorProcedure = t.procedure.use(({ ctx, next }) => {
  checkOperator(ctx);
  return next();
});
