import { subscribe } from "node:diagnostics_channel";
import type { IncomingMessage } from "node:http";

import { describeError } from "@companion/api/http/refusal";
import { openRelay } from "@companion/api/open-relay";
import type { Relay } from "@companion/api/relay";
import { readSettings } from "@companion/env/settings";

declare global {
  /** Next bundles each route apart, and they must share one database. */
  var relay: Relay;
}

// Next hides the socket from routes, and keeps an X-Forwarded-For that a client made up.
function appendPeerAddress(message: unknown): void {
  const { headers, socket } = (message as { request: IncomingMessage }).request;
  headers["x-forwarded-for"] = [
    headers["x-forwarded-for"],
    socket.remoteAddress,
  ]
    .filter(Boolean)
    .join(",");
}

export async function startRelay(): Promise<void> {
  subscribe("http.server.request.start", appendPeerAddress);
  try {
    globalThis.relay = await openRelay(readSettings(process.env));
  } catch (error) {
    console.error(`The relay did not start: ${describeError(error)}`);
    process.exit(1);
  }
}
