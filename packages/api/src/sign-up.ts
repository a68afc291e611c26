import { betterAuth } from "better-auth";
import { drizzleAdapter } from "better-auth/adapters/drizzle";
import { anonymous } from "better-auth/plugins";

import { SECOND } from "@companion/core/time";
import type { Database } from "@companion/db/database";
import { session, user } from "@companion/db/schema/identity";

import type { Context } from "./context";
import { IDENTITY_LIFETIME } from "./services/identity";

/** better-auth issues the identities. None of its own endpoints is served. */
export function createSignUp(db: Database, secret: string): Context["signUp"] {
  const auth = betterAuth({
    secret,
    // Only for links and redirects, and the relay makes neither.
    baseURL: "http://localhost",
    database: drizzleAdapter(db, { provider: "pg", schema: { user, session } }),
    plugins: [anonymous()],
    telemetry: { enabled: false },
    // Its tables for passwords and e-mail checks are left out: nothing uses them.
    advanced: { database: { validateSchema: false } },
    session: { expiresIn: IDENTITY_LIFETIME / SECOND },
    databaseHooks: {
      session: {
        create: {
          before: async (data) => ({
            data: { ...data, ipAddress: null, userAgent: null },
          }),
        },
      },
    },
  });
  return async () => {
    const { user, token } = await auth.api.signInAnonymous();
    return { id: user.id, token };
  };
}
