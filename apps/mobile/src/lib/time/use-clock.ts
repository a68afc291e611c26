import { useEffect, useReducer } from "react";

import { HOUR, MINUTE } from "@companion/core/time";
import { clockOffsetRecord } from "@companion/sync/server-clock";
import { onForeground } from "@/lib/device/app-state";
import { useRuntime } from "@/lib/runtime/use-runtime";

/**
 * Renders again at `wakeAt`, and whenever time may have jumped: timers stop in
 * the background, Riot can correct the clock, and the demo can move it.
 */
function useWake(wakeAt: number | null): void {
  const { sync, demo } = useRuntime();
  const [wakes, wake] = useReducer((count: number) => count + 1, 0);

  useEffect(() => {
    if (wakeAt === null) return;
    const timer = setTimeout(
      wake,
      Math.min(Math.max(wakeAt - sync.now(), 0), HOUR),
    );
    return () => clearTimeout(timer);
  }, [sync, wakeAt, wakes]);

  useEffect(() => {
    const stops = [
      onForeground(wake),
      sync.records.subscribe((key) => key === clockOffsetRecord.key && wake()),
      demo?.subscribe(wake),
    ];
    return () => stops.forEach((stop) => stop?.());
  }, [sync, demo]);
}

/** The time by Riot's clock. The component renders again at each `step`. */
export function useNow(step = MINUTE): number {
  const now = useRuntime().sync.now();
  useWake(now - (now % step) + step);
  return now;
}

/** Renders again only when the moment passes. */
export function useHasPassed(time: number | undefined): boolean {
  const hasPassed = useRuntime().sync.now() >= (time ?? Infinity);
  useWake(hasPassed ? null : (time ?? null));
  return hasPassed;
}
