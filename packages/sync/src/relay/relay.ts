import { Mutex } from "async-mutex";

import type { Fetch } from "@companion/riot/http/exchange";

import type { Sync } from "../sync";

/** What the relay's jobs are handed. There is one for each `Sync`. */
export class Relay {
  readonly url: string;
  /** Held while the shared store is sent or erased, so that those keep their order. */
  readonly sharing = new Mutex();

  constructor(
    readonly sync: Sync,
    url: string,
    readonly fetch: Fetch,
    readonly isDemo = false,
  ) {
    this.url = url.trim().replace(/\/+$/, "");
  }
}
