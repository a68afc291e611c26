import { reportOutput } from "../schemas/feedback";
import { done, DONE } from "../schemas/fields";
import { checkHealth, writeReport } from "../services/operator";
import { openProcedure, operatorProcedure, router } from "../trpc";

export const operatorRouter = router({
  health: openProcedure
    .meta({ openapi: { method: "GET", path: "/health" } })
    .output(done)
    .query(({ ctx }) => checkHealth(ctx).then(() => DONE)),
  report: operatorProcedure
    .meta({ openapi: { method: "GET", path: "/report" } })
    .output(reportOutput)
    .query(({ ctx }) => writeReport(ctx)),
});
