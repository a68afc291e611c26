import type { RequestListener } from "node:http";
import { text } from "node:stream/consumers";

import type { Relay } from "../relay";

/** Puts a relay behind Node's own HTTP server, for browser tests. */
export function listenerOf(relay: Relay): RequestListener {
  return async (request, response) => {
    const reply = await relay.handle(
      new Request(`http://relay.test${request.url}`, {
        method: request.method,
        headers: request.headers as Record<string, string>,
        body: (await text(request)) || undefined,
      }),
    );
    response.writeHead(reply.status, Object.fromEntries(reply.headers));
    response.end(await reply.text());
  };
}
