import type { StandIn } from "../stand-in";
import { DAY, dayOf, secondsUntilDay } from "../time";
import type { Recordings } from "./recordings";

/**
 * The recorded storefronts in name order, one per rotation. Their countdowns
 * are moved, all by the same amount, to end at the stand-in's own reset.
 */
export async function replayStorefront(
  standIn: StandIn,
  recordings: Recordings,
): Promise<unknown> {
  const now = standIn.now();
  const files = recordings.files
    .filter((file) => file.startsWith("storefronts/"))
    .sort();
  const file =
    files[Math.abs(dayOf(now) - standIn.state.firstDay) % files.length];
  const text = file ? await recordings.read(file) : "{}";
  const recorded = /"SingleItemOffersRemainingDurationInSeconds":\s*(\d+)/.exec(
    text,
  )?.[1];
  const shift =
    secondsUntilDay(dayOf(now) + 1, now) - Number(recorded ?? DAY / 1000);
  return JSON.parse(text, (key, value: unknown) =>
    key.endsWith("InSeconds") && typeof value === "number"
      ? Math.max(0, value + shift)
      : value,
  );
}
