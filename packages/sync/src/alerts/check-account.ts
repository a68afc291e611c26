import type { Check } from "@companion/core/alerts/health";
import { Failure, isFailure, toFailure } from "@companion/core/failure";
import { MINUTE } from "@companion/core/time";

import { storeRecord, type CurrentStore } from "../store/records";
import { refreshStore } from "../store/refresh-store";
import type { Sync } from "../sync";
import type { Outbox } from "./outbox";
import { raiseAlerts } from "./raise-alerts";
import { checkRecord } from "./records";

const ASK_AGAIN_AFTER = 5 * MINUTE;

/** A wished skin could be in the part that was not read. */
function isPartial({ unread }: CurrentStore): boolean {
  return unread.some((section) => section !== "accessories");
}

/** A rate limit is saved, since the next run may be in another process. */
function standingLimit(
  { failure, triedAt }: Check,
  now: number,
): Failure | null {
  return failure?.retryAt && triedAt <= now && now < failure.retryAt
    ? new Failure("rate-limited", failure)
    : null;
}

async function fetchStore(
  sync: Sync,
  accountId: string,
  saved: CurrentStore | null,
  force: boolean,
): Promise<CurrentStore> {
  const now = sync.now();
  const last = await sync.records.read(checkRecord(accountId));
  const limit = standingLimit(last, now);
  if (limit) throw limit;
  const asksAgain =
    !!saved &&
    (isPartial(saved) || saved.offers.length === 0) &&
    Math.abs(now - saved.fetchedAt) >= ASK_AGAIN_AFTER;
  const store = await refreshStore(sync, accountId, {
    force: force || asksAgain,
  });
  if (isPartial(store))
    throw new Failure("unreadable", {
      message: "Part of Riot's reply could not be read. It will be retried.",
    });
  return store;
}

/** Checks one account and saves how it went. Resolves with whether it succeeded. */
export async function checkAccount(
  sync: Sync,
  outbox: Outbox,
  accountId: string,
  force: boolean,
): Promise<boolean> {
  const { records } = sync;
  const saved = await records.read(storeRecord(accountId));
  const fetched = await fetchStore(sync, accountId, saved, force).catch(
    toFailure,
  );
  // After a failure too: the saved store may hold an alert that was never sent.
  const isStoreNew = !(fetched instanceof Failure) && fetched !== saved;
  const outcome = await raiseAlerts(sync, outbox, accountId, {
    isStoreNew,
  }).then(() => fetched, toFailure);

  await records.update(checkRecord(accountId), (last) => {
    const triedAt = sync.now();
    if (outcome instanceof Failure) {
      const { message, retryAt } = outcome;
      // The account itself says that it needs a sign-in, and only until it has one.
      const failure = isFailure(outcome, "signed-out")
        ? null
        : { message, retryAt };
      return { ...last, triedAt, failure };
    }
    return last.checkedAt === outcome.fetchedAt && !last.failure
      ? last
      : { checkedAt: outcome.fetchedAt, triedAt, failure: null };
  });
  return !(outcome instanceof Failure);
}
