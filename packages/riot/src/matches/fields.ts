import * as v from "valibot";

import { Amount, Figure } from "../wire";

/** A moment in epoch milliseconds, before the year 2100. */
export const Moment = v.pipe(
  v.number(),
  v.minValue(1),
  v.maxValue(Date.UTC(2100, 0)),
);

export const Tier = v.nullish(v.pipe(Amount, v.integer()), 0);

export const Count = v.nullish(Figure, 0);

/** Riot leaves a list null when it is empty, but never leaves it out. */
export const Entries = v.nullable(v.array(v.unknown()), []);
