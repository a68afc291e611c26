import assert from "node:assert/strict";
import { test } from "node:test";

import { sql } from "drizzle-orm";

import { openPostgres } from "./postgres";
import { createScratchDatabase, NO_POSTGRES } from "./scratch";

const serverUrl = process.env.TEST_DATABASE_URL;

test(
  "a connection that the database drops fails one query, and the next one works",
  { skip: !serverUrl && NO_POSTGRES },
  async (context) => {
    const { url, drop } = await createScratchDatabase(serverUrl);
    const { db, close } = await openPostgres(url);
    context.after(() => close().then(drop));
    await assert.rejects(
      db.transaction((transaction) =>
        transaction.execute(sql`select pg_terminate_backend(pg_backend_pid())`),
      ),
    );
    const { rows } = await db.execute(sql`select count(*)::int from users`);
    assert.deepEqual(rows, [{ count: 0 }]);
  },
);
