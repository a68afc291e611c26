import * as v from "valibot";

import { Failure } from "@companion/core/failure";

/** Riot sends ids in either case. They go into file names and are keys of objects. */
export const Id = v.pipe(
  v.string(),
  v.toLowerCase(),
  v.check((id) => /^[\w-]+$/.test(id) && !(id in Object.prototype)),
);

/** Any figure, small enough that sums of it stay finite. */
export const Figure = v.pipe(v.number(), v.minValue(-1e9), v.maxValue(1e9));

/** A price, a count or a duration. */
export const Amount = v.pipe(v.number(), v.minValue(0), v.maxValue(1e9));

/** A date as text, read as epoch milliseconds. */
export const Time = v.pipe(v.string(), v.transform(Date.parse), v.finite());

/** `what` names the reply in the error, such as "store". */
export function unreadable(what: string, cause: string): Failure {
  return new Failure("unreadable", {
    message: `The ${what} reply could not be read: ${cause}.`,
  });
}

export function parseJson(text: string, what: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    throw unreadable(what, "it is not JSON");
  }
}

/** The error names the field at fault and never its value. */
export function readWire<S extends v.GenericSchema>(
  schema: S,
  value: unknown,
  what: string,
): v.InferOutput<S> {
  const result = v.safeParse(schema, value, { abortEarly: true });
  if (result.success) return result.output;
  const field = v.getDotPath(result.issues[0]);
  throw unreadable(
    what,
    field ? `${field} is missing or malformed` : "it has the wrong shape",
  );
}

/** Reads a list entry by entry, so that one bad entry fails alone. */
export function readEach<S extends v.GenericSchema>(
  schema: S,
  entries: readonly unknown[] | null | undefined,
): { read: v.InferOutput<S>[]; isWhole: boolean } {
  const read = (entries ?? []).flatMap((entry) => {
    const result = v.safeParse(schema, entry, { abortEarly: true });
    return result.success ? [result.output] : [];
  });
  return { read, isWhole: read.length === (entries?.length ?? 0) };
}
