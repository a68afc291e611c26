import type { Network } from "@companion/riot/http/exchange";

import { Catalog } from "./catalog/catalog";
import type { Ports } from "./ports";
import { Records } from "./records/records";
import { ServerClock } from "./server-clock";
import { Sessions } from "./session/sessions";
import { SingleFlight } from "./single-flight";

/**
 * What every job is handed. There is one per process, shared by the screens
 * and the background task, so that its locks hold between them.
 */
export class Sync {
  readonly ports: Ports;
  readonly network: Network;
  readonly records: Records;
  readonly serverClock: ServerClock;
  readonly jobs = new SingleFlight();
  #catalog?: Catalog;
  #sessions?: Sessions;

  private constructor(ports: Ports) {
    this.ports = ports;
    this.network = {
      fetch: ports.fetch,
      userAgent: ports.userAgent,
      startTimer: ports.clock.startTimer,
    };
    this.records = new Records(ports.storage);
    this.serverClock = new ServerClock(ports.clock, this.records);
  }

  static async open(ports: Ports): Promise<Sync> {
    const sync = new Sync(ports);
    await sync.serverClock.load();
    return sync;
  }

  // Built on first use, so that their code is not loaded before the first screen.
  get catalog(): Catalog {
    return (this.#catalog ??= new Catalog(this));
  }

  get sessions(): Sessions {
    return (this.#sessions ??= new Sessions(this));
  }

  /** The time by Riot's clock, whatever the phone's says. */
  now(): number {
    return this.serverClock.now();
  }
}
