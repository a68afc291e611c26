import { randomBytes } from "node:crypto";

import pg from "pg";

export interface ScratchDatabase {
  url: string;
  drop(): Promise<void>;
}

export const NO_POSTGRES =
  "TEST_DATABASE_URL is not set, so PostgreSQL was skipped";

async function execute(url: string, statement: string): Promise<void> {
  const client = new pg.Client(url);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** An empty database of its own for a test or benchmark, on the given server. */
export async function createScratchDatabase(
  serverUrl: string,
): Promise<ScratchDatabase> {
  const name = `scratch_${randomBytes(8).toString("hex")}`;
  await execute(serverUrl, `create database ${name}`);
  return {
    url: Object.assign(new URL(serverUrl), { pathname: name }).href,
    drop: () => execute(serverUrl, `drop database ${name} with (force)`),
  };
}
