import type { Database } from "@companion/db/database";

/** Builds a hot query once per database: building one costs more than running it. */
export function prepared<Query>(
  build: (db: Database) => Query,
): (db: Database) => Query {
  const queries = new WeakMap<Database, Query>();
  return (db) => {
    if (!queries.has(db)) queries.set(db, build(db));
    return queries.get(db) as Query;
  };
}
