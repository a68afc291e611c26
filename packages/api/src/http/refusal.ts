import { getTRPCErrorFromUnknown, type TRPCError } from "@trpc/server";
import { getHTTPStatusCodeFromError } from "@trpc/server/http";
import { ZodError } from "zod";

import { SECOND } from "@companion/core/time";

import { RateLimitError } from "../services/rate-limit";

/** The innermost cause only: the errors around it quote a query's parameters. */
export function describeError(error: unknown): string {
  if (!(error instanceof Error)) return String(error);
  if (error instanceof AggregateError) return describeError(error.errors[0]);
  return error.cause ? describeError(error.cause) : error.message;
}

function messageOf({ code, cause, message }: TRPCError): string {
  if (code === "PARSE_ERROR") return "The body is not valid JSON.";
  if (code === "UNSUPPORTED_MEDIA_TYPE")
    return "Send the body as application/json.";
  const issue = cause instanceof ZodError ? cause.issues[0] : undefined;
  return issue ? `${issue.path.join(".")}: ${issue.message}` : message;
}

/** Every error leaves as `{ code, message }`, with nothing of the server in it. */
export function refusal(
  thrown: unknown,
  log: (line: string) => void,
): Response {
  const error = getTRPCErrorFromUnknown(thrown);
  const status = getHTTPStatusCodeFromError(error);
  if (status >= 500) log(`A request failed: ${describeError(error)}`);
  const message =
    status >= 500 ? "The relay failed. Try again soon." : messageOf(error);
  const response = Response.json({ code: error.code, message }, { status });
  if (error instanceof RateLimitError)
    response.headers.set("retry-after", `${Math.ceil(error.waitMs / SECOND)}`);
  return response;
}
