import * as v from "valibot";

export const AlertSettingsSchema = v.object({
  wish: v.boolean(),
  lastCall: v.boolean(),
  daily: v.boolean(),
  market: v.boolean(),
  signIn: v.boolean(),
  /** Minutes past local midnight. Null is five minutes after the reset. */
  dailyMinute: v.nullable(
    v.pipe(v.number(), v.integer(), v.minValue(0), v.maxValue(24 * 60 - 1)),
  ),
});

export type AlertSettings = v.InferOutput<typeof AlertSettingsSchema>;

export const DEFAULT_ALERT_SETTINGS: AlertSettings = {
  wish: true,
  lastCall: true,
  daily: true,
  market: true,
  signIn: true,
  dailyMinute: null,
};
