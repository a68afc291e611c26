import { after, before, beforeEach, describe } from "node:test";

import { sql } from "drizzle-orm";

import { openPostgres } from "@companion/db/postgres";
import {
  createScratchDatabase,
  NO_POSTGRES,
  type ScratchDatabase,
} from "@companion/db/scratch";

import { openStandInRelay, type StandInRelay } from "../stand-in";
import { Client } from "./client";

const TABLES = [
  "users",
  "sessions",
  "pairing_codes",
  "pairs",
  "shared_stores",
  "votes",
  "feedback",
  "rate_limits",
];

export class World {
  /** Two on PostgreSQL, which take requests in turn. */
  instances: StandInRelay[] = [];
  offset = 0;
  #turn = 0;

  readonly clock = (): number => Date.now() + this.offset;

  get relay(): StandInRelay {
    return this.instances[this.#turn++ % this.instances.length] as StandInRelay;
  }

  stranger(): Client {
    return new Client((path, options) =>
      this.relay.fetch(`http://relay.test${path}`, options),
    );
  }

  player(name?: string, isDemo?: boolean): Promise<Client> {
    return this.stranger().signUp(name, isDemo);
  }

  /** Every row of every table, as text. */
  async dump(...except: string[]): Promise<string> {
    const rows = [];
    for (const table of TABLES.filter((name) => !except.includes(name))) {
      const query = sql.raw(`select t::text from ${table} t order by 1`);
      const result = (await this.relay.db.execute(query)) as { rows: object[] };
      rows.push(...result.rows.map((row) => JSON.stringify(row)));
    }
    return rows.join("\n");
  }
}

function setUp(world: World, serverUrl?: string): World {
  let scratch: ScratchDatabase | undefined;
  const open = async (): Promise<StandInRelay> =>
    openStandInRelay({
      clock: world.clock,
      connection: scratch && (await openPostgres(scratch.url)),
    });

  before(async () => {
    if (serverUrl) scratch = await createScratchDatabase(serverUrl);
    world.instances = await Promise.all(scratch ? [open(), open()] : [open()]);
  });
  beforeEach(async () => {
    world.offset = 0;
    await world.relay.db.execute(sql`delete from users`);
    await world.relay.db.execute(sql`delete from rate_limits`);
  });
  after(async () => {
    for (const instance of world.instances) await instance.close();
    await scratch?.drop();
  });
  return world;
}

/** Runs the same tests on PGlite and on PostgreSQL, each from empty tables. */
export function onEachDatabase(define: (world: World) => void): void {
  const serverUrl = process.env.TEST_DATABASE_URL;
  describe("on PGlite", () => define(setUp(new World())));
  describe("on PostgreSQL", { skip: !serverUrl && NO_POSTGRES }, () =>
    define(setUp(new World(), serverUrl)),
  );
}
