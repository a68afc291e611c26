import { createOpenApiFetchHandler } from "trpc-to-openapi";

import type { Database } from "@companion/db/database";
import type { Settings } from "@companion/env/settings";

import type { Context } from "./context";
import { clientAddress } from "./http/address";
import { withBoundedBody } from "./http/body";
import { describeError, refusal } from "./http/refusal";
import { relayRouter } from "./router";
import { sweep } from "./services/sweep";
import { createSignUp } from "./sign-up";

export interface Relay {
  handle(request: Request): Promise<Response>;
  /** Deletes what has run out. It never throws. */
  sweep(): Promise<void>;
}

interface RelayOptions extends Pick<Settings, "secret" | "trustedProxies"> {
  db: Database;
  clock?: () => number;
  log?: (line: string) => void;
}

// Any origin may call: there are no cookies, so a page has only its own token.
const HEADERS = Object.entries({
  "access-control-allow-origin": "*",
  "cache-control": "no-store",
  "x-content-type-options": "nosniff",
});

const PREFLIGHT = {
  "access-control-allow-methods": "GET, POST, PUT, DELETE",
  "access-control-allow-headers": "authorization, content-type, user-agent",
  "access-control-max-age": "7200",
};

/** The whole relay as a function from request to response. It keeps no state of its own. */
export function createRelay({
  db,
  secret,
  trustedProxies,
  clock = Date.now,
  log = console.error,
}: RelayOptions): Relay {
  const signUp = createSignUp(db, secret);

  const contextOf = ({ headers }: Request): Context => ({
    db,
    secret,
    signUp,
    now: new Date(clock()),
    token: /^Bearer +(\w+)$/i.exec(headers.get("authorization") ?? "")?.[1],
    address: () => clientAddress(headers, trustedProxies),
  });

  async function route(request: Request): Promise<Response> {
    if (request.method === "OPTIONS")
      return new Response(null, { status: 204, headers: PREFLIGHT });
    let failure: unknown;
    const response = await createOpenApiFetchHandler({
      endpoint: "/",
      router: relayRouter,
      req: await withBoundedBody(request),
      createContext: () => contextOf(request),
      onError: ({ error }) => (failure = error),
    });
    if (failure) throw failure;
    return response;
  }

  return {
    async handle(request) {
      const response = await route(request).catch((error) =>
        refusal(error, log),
      );
      for (const [name, value] of HEADERS) response.headers.set(name, value);
      return response;
    },
    sweep: () =>
      sweep(db, new Date(clock())).catch((error) =>
        log(`The sweep failed: ${describeError(error)}`),
      ),
  };
}
