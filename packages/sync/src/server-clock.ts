import * as v from "valibot";

import { SECOND } from "@companion/core/time";

import type { Clock } from "./ports";
import { appRecord } from "./records/record";
import type { Records } from "./records/records";

/** The `Date` header has whole seconds and arrives late, so less is noise. */
const TOLERANCE = 3 * SECOND;

export const clockOffsetRecord = appRecord("clock-offset", {
  version: 1,
  schema: v.number(),
  empty: 0,
});

/** The phone's clock, corrected by how far it was from Riot's last time. */
export class ServerClock {
  #offset = 0;

  constructor(
    private readonly clock: Clock,
    private readonly records: Records,
  ) {}

  async load(): Promise<void> {
    this.#offset = await this.records.read(clockOffsetRecord);
  }

  now(): number {
    return this.clock.now() + this.#offset;
  }

  /**
   * Takes a reply's `Date` header and when the phone sent its request, and
   * returns the time of that reply. It was written at some moment between then
   * and now, which are hours apart if the app was suspended.
   */
  async observe(dateHeader: string | null, sentAt: number): Promise<number> {
    const serverNow = Date.parse(dateHeader ?? "");
    if (Number.isNaN(serverNow)) return this.now();
    const now = this.now();
    const earliest = Math.min(sentAt + this.#offset, now);
    if (serverNow < earliest - TOLERANCE || serverNow > now + TOLERANCE) {
      this.#offset = serverNow - this.clock.now();
      await this.records.write(clockOffsetRecord, this.#offset);
    }
    return serverNow;
  }
}
