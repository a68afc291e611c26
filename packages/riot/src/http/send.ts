import { Failure } from "@companion/core/failure";
import { SECOND } from "@companion/core/time";

import { isAllowed } from "./allow-list";
import { exchange, type Network, type Reply } from "./exchange";

export interface RiotRequest {
  method: "GET" | "POST" | "PUT";
  url: string;
  headers?: Record<string, string>;
  json?: unknown;
  form?: Record<string, string>;
}

const TIMEOUT = 10 * SECOND;

/** Every call to Riot goes through here, and so through the allow-list. */
export async function sendToRiot(
  network: Network,
  { method, url, headers, json, form }: RiotRequest,
): Promise<Reply> {
  if (!isAllowed(method, url)) {
    throw new Failure("refused", {
      message: "The app is read-only and does not send this request.",
    });
  }
  const [type, body] = form
    ? ["application/x-www-form-urlencoded", String(new URLSearchParams(form))]
    : ["application/json", JSON.stringify(json)];
  return exchange(network, {
    method,
    url,
    headers: { ...headers, ...(body && { "Content-Type": type }) },
    body,
    // A followed redirect would leave the allow-list, and hide a renewal's tokens.
    redirect: "manual",
    timeout: TIMEOUT,
  });
}
