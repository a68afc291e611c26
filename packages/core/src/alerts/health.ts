import * as v from "valibot";

import { needsSignIn, type Account } from "../account";
import { Failure } from "../failure";
import { formatDate, formatTime, plural } from "../format";
import { DAY, localDay } from "../time";

export const CheckSchema = v.object({
  /** When the store was fetched whose alerts were last dealt with in full. */
  checkedAt: v.nullable(v.number()),
  triedAt: v.number(),
  /** Why the last try failed. */
  failure: v.nullable(
    v.object({ message: v.string(), retryAt: v.optional(v.number()) }),
  ),
});

export type Check = v.InferOutput<typeof CheckSchema>;

export interface AccountCheck extends Check {
  account: Account;
}

export const BackgroundSchema = v.object({
  /** When the task was first registered. */
  since: v.nullable(v.number()),
  ranAt: v.nullable(v.number()),
});

export type Background = v.InferOutput<typeof BackgroundSchema>;

/** A whole rotation has gone by with no run. */
export function isStalled({ since, ranAt }: Background, now: number): boolean {
  return now - Math.max(ranAt ?? 0, since ?? now) > DAY;
}

export function problemOf({ account, failure }: AccountCheck): string | null {
  return needsSignIn(account)
    ? new Failure("signed-out").message
    : (failure?.message ?? null);
}

/** "today at 01:12" or "4 Jan at 01:12". */
export function describeWhen(time: number, now: number): string {
  const day =
    localDay(time) === localDay(now) ? "today" : formatDate(time, now);
  return `${day} at ${formatTime(time)}`;
}

export function describeCheck({ checkedAt }: Check, now: number): string {
  return checkedAt === null
    ? "Not checked yet"
    : `Last checked ${describeWhen(checkedAt, now)}`;
}

export interface HealthFacts {
  checks: AccountCheck[];
  wishAlertsAreOn: boolean;
  notificationsAreOff: boolean;
  backgroundIsOff: boolean;
  now: number;
}

export interface Health {
  isWell: boolean;
  title: string;
  detail: string;
}

function describeChecks(checks: AccountCheck[], now: number): string {
  const times = checks.map(({ checkedAt }) => checkedAt ?? 0);
  const oldest = Math.min(...times);
  if (times.length === 0 || oldest === 0) return "Checking…";
  const when = describeWhen(oldest, now);
  return checks.length > 1
    ? `${checks.length} accounts checked ${when}`
    : `Checked ${when}`;
}

/** One line on whether the next alert will arrive. The worst problem speaks. */
export function healthOf(facts: HealthFacts): Health {
  const { checks, now } = facts;
  const ill = (title: string, detail: string): Health => ({
    isWell: false,
    title,
    detail,
  });
  if (!facts.wishAlertsAreOn)
    return ill("Wishlist alerts are off", "Turn them on in Settings");
  const failing = checks.filter(problemOf);
  if (failing[0]) {
    const what =
      checks.length > 1 ? plural(failing.length, "account") : "your store";
    return ill(`Could not check ${what}`, problemOf(failing[0]) ?? "");
  }
  if (facts.notificationsAreOff)
    return ill("Notifications are off", "Alerts show only in the app");
  if (facts.backgroundIsOff)
    return ill("No background checks", "Alerts wait until you open the app");
  return {
    isWell: true,
    title: "Alerts are on",
    detail: describeChecks(checks, now),
  };
}
