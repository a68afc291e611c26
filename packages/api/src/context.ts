import type { Database } from "@companion/db/database";

/** What every service is handed. */
export interface Context {
  db: Database;
  secret: string;
  now: Date;
  /** The request's bearer token. */
  token: string | undefined;
  /** Where the request came from. Only rate limits ask. */
  address(): string;
  signUp(): Promise<{ id: string; token: string }>;
}

export interface Caller {
  id: string;
  isDemo: boolean;
}

export interface CallerContext extends Context {
  caller: Caller;
}
