import { Mutex } from "async-mutex";

import type { Alert } from "@companion/core/alerts/alert";
import {
  draftOf,
  ID_PREFIX,
  isHeld,
  reviseAlerts,
  withNewAlerts,
  withStage,
  type Drafts,
} from "@companion/core/alerts/ledger";
import { isNight } from "@companion/core/alerts/timing";
import { Failure } from "@companion/core/failure";
import { DAY, MINUTE } from "@companion/core/time";

import { readAccounts } from "../accounts/accounts";
import type { RecordRef } from "../records/record";
import type { Sync } from "../sync";
import type { Notifier } from "./notifier";
import { alertsRecord, remindersRecord } from "./records";

type Ledger = RecordRef<Alert[]>;

const PARKED_FOR = 3650 * DAY;
/** iOS holds 64. The rest of the room is for alerts that are due at once. */
const MOST_PENDING = 48;
/** This close to its time, a notification may be showing as it is sent again. */
const TOO_CLOSE = 10 * MINUTE;

const NOT_TAKEN = "The phone did not take a notification. It will be retried.";

const locks = new WeakMap<Sync, Mutex>();

/**
 * Hands alerts to the system exactly once, wherever the app is killed.
 *
 * Posting and then recording would repeat an alert after a kill in between, and
 * the reverse would lose it. So an alert is first parked with the system for a
 * time that never comes, then recorded as parked, then moved to its real time.
 * After a kill, a parked alert that the system still holds was never shown,
 * and one that it no longer holds was, even if it has been swiped away since.
 */
export class Outbox {
  readonly #lock: Mutex;

  constructor(
    private readonly sync: Sync,
    private readonly notifier: Notifier,
  ) {
    this.#lock = locks.get(sync) ?? new Mutex();
    locks.set(sync, this.#lock);
  }

  /** Brings a ledger, and what the system holds for it, up to its drafts. */
  settle(ledger: Ledger, readDrafts: () => Promise<Drafts>): Promise<void> {
    return this.#exclusively(async () => {
      const { records } = this.sync;
      const drafts = await readDrafts();
      // Listed first, so that the app shows it even if the system fails.
      const before = await records.update(ledger, (alerts) =>
        withNewAlerts(alerts, drafts),
      );
      const pending = new Set(await this.notifier.pending());
      const alerts = await records.update(ledger, (alerts) =>
        reviseAlerts(alerts, drafts, pending),
      );
      for (const old of before) {
        const kept = alerts.find(({ id }) => id === old.id);
        if (kept && !(isHeld(old) && kept.stage === "waiting")) continue;
        await this.notifier.cancel(old.id);
        pending.delete(old.id);
      }

      const unsent = alerts.filter(
        (alert) =>
          (alert.stage === "waiting" || alert.stage === "parked") &&
          alert.endsAt > drafts.now &&
          draftOf(alert, drafts),
      );
      if (unsent.length === 0) return;
      const due = unsent.filter(({ at }) => at <= drafts.now);
      if ((await this.notifier.permission()) !== "granted") {
        await this.#mark(ledger, due, "done");
        for (const { id } of due.filter(isHeld)) await this.notifier.cancel(id);
        return;
      }
      const later = unsent
        .filter(({ at }) => at > drafts.now)
        .sort((a, b) => a.at - b.at);
      const fitting = later
        .filter((alert) => !isHeld(alert))
        .slice(0, Math.max(0, MOST_PENDING - pending.size));
      await this.#send(ledger, [
        ...due.map((alert) => ({ ...alert, at: drafts.now })),
        ...later.filter(isHeld),
        ...fitting,
      ]);
    });
  }

  /** Cancels what no ledger has, such as the notifications of a removed account. */
  sweep(): Promise<void> {
    return this.#exclusively(async () => {
      const held = new Set((await this.#held()).map(({ id }) => id));
      for (const id of await this.notifier.pending())
        if (id.startsWith(ID_PREFIX) && !held.has(id))
          await this.notifier.cancel(id);
    });
  }

  /**
   * Schedules the pending ones again. The phone's clock or zone may have changed,
   * and Android drops a force-stopped app's alarms while still listing them.
   */
  rearm(): Promise<void> {
    return this.#exclusively(async () => {
      const alerts = await this.#held();
      const pending = new Set(await this.notifier.pending());
      for (const alert of alerts) {
        const now = this.sync.now();
        if (
          alert.stage === "scheduled" &&
          pending.has(alert.id) &&
          alert.endsAt > now &&
          Math.abs(alert.at - now) > TOO_CLOSE
        )
          await this.#schedule(alert, alert.at);
      }
    });
  }

  /** One that the system refuses does not hold up the others. */
  async #send(ledger: Ledger, alerts: Alert[]): Promise<void> {
    const tryEach = async (
      list: Alert[],
      timeOf: (alert: Alert) => number,
    ): Promise<Alert[]> => {
      const taken: Alert[] = [];
      for (const alert of list)
        await this.#schedule(alert, timeOf(alert)).then(
          () => taken.push(alert),
          () => {},
        );
      return taken;
    };

    const newlyParked = await tryEach(
      alerts.filter((alert) => !isHeld(alert)),
      () => this.sync.now() + PARKED_FOR,
    );
    await this.#mark(ledger, newlyParked, "parked");
    const parked = alerts.filter(
      (alert) => isHeld(alert) || newlyParked.includes(alert),
    );
    const sent = await tryEach(parked, ({ at }) => at);
    // A refusal may have cost it its parking place, which would read as shown.
    const refused = parked.filter((alert) => !sent.includes(alert));
    await this.#mark(ledger, refused, "waiting");
    await this.#mark(ledger, sent, "scheduled");
    if (sent.length < alerts.length) throw new Error(NOT_TAKEN);
  }

  async #schedule(alert: Alert, at: number): Promise<void> {
    const { id, kind, accountId, title, body, link, isQuiet } = alert;
    const now = this.sync.now();
    const time = Math.max(at, now);
    const byPhone = this.sync.ports.clock.now() + (time - now);
    await this.notifier.schedule(byPhone, title, body, {
      id,
      kind,
      accountId,
      link,
      isSilent: isQuiet || isNight(time),
    });
  }

  async #mark(
    ledger: Ledger,
    chosen: Alert[],
    stage: Alert["stage"],
  ): Promise<void> {
    await this.sync.records.update(ledger, (alerts) =>
      withStage(alerts, chosen, stage),
    );
  }

  async #held(): Promise<Alert[]> {
    const accounts = await readAccounts(this.sync);
    const ledgers = await Promise.all(
      [remindersRecord, ...accounts.map(({ id }) => alertsRecord(id))].map(
        (ledger) => this.sync.records.read(ledger),
      ),
    );
    return ledgers.flat().filter(isHeld);
  }

  #exclusively(work: () => Promise<void>): Promise<void> {
    return this.#lock.runExclusive(work).catch((error: unknown) => {
      throw error instanceof Failure
        ? error
        : new Failure("unexpected", { message: NOT_TAKEN });
    });
  }
}
