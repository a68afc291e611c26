import type { RelayInputs, RelayOutputs } from "@companion/api/router";
import { Failure, isFailure } from "@companion/core/failure";
import { RELAY_ROUTES, type RouteName } from "@companion/core/relay/routes";
import { SECOND } from "@companion/core/time";
import { exchange, type Reply } from "@companion/riot/http/exchange";

import type { Relay } from "./relay";
import { readJson, RefusalSchema, REPLIES } from "./replies";

const TIMEOUT = 10 * SECOND;

/** The relay has erased this install's identity, or has lost its database. */
export function isForgotten(error: unknown): boolean {
  return isFailure(error, "refused") && error.code === "UNAUTHORIZED";
}

function failureOf({ status, text }: Reply): Failure {
  const refusal = status < 500 ? readJson(RefusalSchema, text) : undefined;
  if (!refusal)
    return new Failure("unavailable", {
      message: "The relay is not answering properly. Try again soon.",
    });
  if (status === 401)
    return new Failure("refused", {
      code: refusal.code,
      message:
        "The relay no longer knows this phone. If that lasts, delete your relay data to start again.",
    });
  return new Failure("refused", refusal);
}

/** One call, with the path and the types of the relay's own router. */
export async function request<Name extends RouteName>(
  { sync, url, fetch }: Relay,
  name: Name,
  input: RelayInputs[Name],
  token?: string,
): Promise<RelayOutputs[Name]> {
  const { method, path } = RELAY_ROUTES[name];
  const fields = (input ?? {}) as Record<string, string>;
  const hasBody = method === "POST" || method === "PUT";
  const reply = await exchange(
    { ...sync.network, fetch },
    {
      method,
      url:
        url +
        path.replace(/\{(\w+)\}/, (_, key) =>
          encodeURIComponent(fields[key] ?? ""),
        ),
      headers: {
        ...(token && { Authorization: `Bearer ${token}` }),
        ...(hasBody && { "Content-Type": "application/json" }),
      },
      body: hasBody ? JSON.stringify(fields) : undefined,
      redirect: "manual",
      timeout: TIMEOUT,
    },
  );
  const output =
    reply.status === 200 ? readJson(REPLIES[name], reply.text) : undefined;
  if (output === undefined) throw failureOf(reply);
  return output;
}
