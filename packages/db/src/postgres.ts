import { drizzle } from "drizzle-orm/node-postgres";
import { migrate } from "drizzle-orm/node-postgres/migrator";
import pg from "pg";

import { DRIZZLE_OPTIONS, MIGRATIONS, type Connection } from "./database";

const MIGRATION_LOCK = 7_246_001;
/** Under the app's own limit of 10 s, so it hears an error and not silence. */
const TIMEOUT = 5000;

/** Instances that start together take turns. The lock ends with the connection. */
async function migrateAlone(connectionString: string): Promise<void> {
  const client = new pg.Client({
    connectionString,
    connectionTimeoutMillis: TIMEOUT,
  });
  await client.connect();
  try {
    await client.query("select pg_advisory_lock($1)", [MIGRATION_LOCK]);
    await migrate(drizzle(client), MIGRATIONS);
  } finally {
    await client.end();
  }
}

export async function openPostgres(url: string): Promise<Connection> {
  await migrateAlone(url);
  const pool = new pg.Pool({
    connectionString: url,
    connectionTimeoutMillis: TIMEOUT,
    statement_timeout: TIMEOUT,
  });
  // A dropped connection fails its own query and is replaced. Unheard, the
  // event would also end the process.
  pool.on("error", () => {});
  pool.on("connect", (client) => client.on("error", () => {}));
  return { db: drizzle(pool, DRIZZLE_OPTIONS), close: () => pool.end() };
}
