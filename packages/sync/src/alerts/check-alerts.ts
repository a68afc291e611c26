import { Semaphore } from "async-mutex";

import { needsSignIn } from "@companion/core/account";
import { SECOND } from "@companion/core/time";

import type { Sync } from "../sync";
import { checkAccount } from "./check-account";
import type { Notifier } from "./notifier";
import { Outbox } from "./outbox";
import { raiseReminders } from "./raise-alerts";
import { readChecks } from "./read-alerts";
import { backgroundRecord } from "./records";
import { waitAtMost } from "./time-limit";

const AT_ONCE = 5;
/** A background run has 25 seconds. This leaves some for reminders and widgets. */
const BACKGROUND_LIMIT = 20 * SECOND;

interface CheckOptions {
  notifier?: Notifier;
  /** Asks Riot however fresh the saved stores are. */
  force?: boolean;
  timeLimit?: number;
}

/**
 * Checks every account, the longest untried first, so that a run which is cut
 * short is taken up by the next. Resolves with whether all of them succeeded.
 */
export async function checkAlerts(
  sync: Sync,
  { notifier = sync.ports.notifier, force, timeLimit }: CheckOptions = {},
): Promise<boolean> {
  const outbox = new Outbox(sync, notifier);
  const checks = (await readChecks(sync)).sort((a, b) => a.triedAt - b.triedAt);
  const turns = new Semaphore(AT_ONCE);
  let succeeded = 0;
  const work = Promise.allSettled([
    outbox.sweep(),
    ...checks.map(({ account }) =>
      turns.runExclusive(async () => {
        // A store that is still fresh must not pass for a working sign-in.
        const insists = !!force || needsSignIn(account);
        if (await checkAccount(sync, outbox, account.id, insists)) succeeded++;
        // Now, since a slower account must not let a replaced reminder fire.
        await raiseReminders(sync, outbox);
      }),
    ),
  ]);
  await (timeLimit ? waitAtMost(sync.ports.clock, timeLimit, work) : work);
  turns.cancel();
  const ending = await Promise.allSettled([
    raiseReminders(sync, outbox),
    outbox.rearm(),
  ]);
  return (
    succeeded === checks.length &&
    ending.every(({ status }) => status === "fulfilled")
  );
}

/** What the system's task runs. */
export async function checkInBackground(sync: Sync): Promise<boolean> {
  const ranAt = sync.now();
  const [succeeded] = await Promise.all([
    checkAlerts(sync, { timeLimit: BACKGROUND_LIMIT }),
    sync.records
      .update(backgroundRecord, (saved) => ({ ...saved, ranAt }))
      .catch(() => {}),
  ]);
  return succeeded;
}
