import * as v from "valibot";

import { AlertSchema } from "@companion/core/alerts/alert";
import { BackgroundSchema, CheckSchema } from "@companion/core/alerts/health";
import {
  AlertSettingsSchema,
  DEFAULT_ALERT_SETTINGS,
} from "@companion/core/alerts/settings";

import { accountRecord, appRecord } from "../records/record";

export const alertSettingsRecord = appRecord("alert-settings", {
  version: 1,
  schema: AlertSettingsSchema,
  empty: DEFAULT_ALERT_SETTINGS,
});

const LEDGER = { version: 1, schema: v.array(AlertSchema), empty: [] };

/** An account's coming and recent alerts: the in-app list, and what stops a repeat. */
export const alertsRecord = accountRecord("alerts", LEDGER);

/** The same for the plain reminders, which belong to no account. */
export const remindersRecord = appRecord("alert-reminders", LEDGER);

export const checkRecord = accountRecord("alert-check", {
  version: 1,
  schema: CheckSchema,
  empty: { checkedAt: null, triedAt: 0, failure: null },
});

export const backgroundRecord = appRecord("alert-background", {
  version: 1,
  schema: BackgroundSchema,
  empty: { since: null, ranAt: null },
});

/** How far asking for notifications has gone on this phone. */
export const promptRecord = appRecord("alert-prompt", {
  version: 1,
  schema: v.object({
    isCardDismissed: v.boolean(),
    wasAskedAtWish: v.boolean(),
  }),
  empty: { isCardDismissed: false, wasAskedAtWish: false },
});
