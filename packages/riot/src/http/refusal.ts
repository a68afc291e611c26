import * as v from "valibot";

import { Failure } from "@companion/core/failure";
import { SECOND } from "@companion/core/time";

import type { Reply } from "./exchange";

const SHORTEST_WAIT = 30 * SECOND;

/** One word. Longer text could quote the request, and a `Failure` keeps its code. */
const Code = v.fallback(
  v.optional(v.pipe(v.string(), v.regex(/^\w{1,48}$/))),
  undefined,
);

const ErrorBody = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({ errorCode: Code, error: Code }),
);

export function errorCodeOf(reply: Reply): string | undefined {
  const body = v.safeParse(ErrorBody, reply.text);
  return body.success
    ? (body.output.errorCode ?? body.output.error)
    : undefined;
}

export function rateLimitOf(reply: Reply, now: number): Failure {
  const header = reply.header("retry-after") ?? "";
  const asked = Number(header) * SECOND || Date.parse(header) - now || 0;
  return new Failure("rate-limited", {
    retryAt: now + Math.max(SHORTEST_WAIT, asked),
  });
}

/** What a reply other than a success means. It never means "signed out". */
export function refusalOf(reply: Reply, now: number): Failure {
  const { status } = reply;
  const code = errorCodeOf(reply);
  if (status === 429 || code === "rate_limited") return rateLimitOf(reply, now);
  if (status === 503 || code === "SCHEDULED_DOWNTIME")
    return new Failure("maintenance");
  if (status === 404) return new Failure("not-found", { code });
  if (status === 405 || status === 410) return new Failure("outdated");
  if (status >= 400 && status < 500 && code)
    return new Failure("refused", { code });
  return new Failure("unavailable");
}
