import type { Glance } from "@companion/core/glance/glance";

import { accountsRecord } from "../accounts/accounts";
import type { Sync } from "../sync";
import { glanceKeys, readGlance } from "./read-glance";
import { liveActivityRecord } from "./records";

export interface Showing {
  glance: Glance;
  /** By the phone's clock, as the payload's times are. */
  now: number;
  wantsActivity: boolean;
}

/** A place outside the app that shows the payload. */
export type Surface = (showing: Showing) => Promise<void>;

/** Keeps surfaces up to date with the records, for as long as the process lives. */
export class GlancePublisher {
  #last: Promise<void> = Promise.resolve();
  #isQueued = false;

  constructor(
    private readonly sync: Sync,
    private readonly surfaces: Surface[],
  ) {
    sync.records.subscribe((key) => {
      const activeId = sync.records.peek(accountsRecord)?.activeId ?? null;
      if (key === liveActivityRecord.key || glanceKeys(activeId).includes(key))
        void this.publish();
    });
  }

  /**
   * Runs take turns, so an older payload never lands on a newer one. It never
   * rejects: what fails keeps its last payload, which expires by itself.
   */
  publish(): Promise<void> {
    if (this.#isQueued) return this.#last;
    this.#isQueued = true;
    return (this.#last = this.#last.then(() => this.#run()).catch(() => {}));
  }

  async #run(): Promise<void> {
    this.#isQueued = false;
    const showing = {
      glance: await readGlance(this.sync),
      wantsActivity: await this.sync.records.read(liveActivityRecord),
      now: this.sync.ports.clock.now(),
    };
    await Promise.allSettled(this.surfaces.map(async (show) => show(showing)));
  }
}
