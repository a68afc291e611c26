import * as v from "valibot";

/** Raise this when a field is removed or changes its meaning. */
export const GLANCE_VERSION = 1;

const OfferSchema = v.strictObject({ name: v.string(), price: v.string() });

const DealSchema = v.strictObject({
  name: v.string(),
  price: v.string(),
  basePrice: v.string(),
  discount: v.string(),
});

/**
 * All that widgets and the watch show, ready to draw. Times are by the phone's
 * clock, which runs their timers. What is missing is left out and never null,
 * since iOS keeps a widget's props in a property list, which cannot hold null.
 */
export const GlanceSchema = v.strictObject({
  version: v.literal(GLANCE_VERSION),
  store: v.exactOptional(
    v.strictObject({ resetsAt: v.number(), offers: v.array(OfferSchema) }),
  ),
  market: v.exactOptional(
    v.strictObject({ endsAt: v.number(), deals: v.array(DealSchema) }),
  ),
  rank: v.exactOptional(
    v.strictObject({ name: v.string(), detail: v.string() }),
  ),
  /** It ends when it would be lost without another open. */
  streak: v.exactOptional(
    v.strictObject({ endsAt: v.number(), days: v.string() }),
  ),
});

export type Glance = v.InferOutput<typeof GlanceSchema>;
export type GlanceStore = NonNullable<Glance["store"]>;

/** Published when there is no account. It reads "Open the app". */
export const EMPTY_GLANCE: Glance = { version: GLANCE_VERSION };
