import type { Clock } from "../ports";

/** Waits for the work or for the time, whichever ends first. The work goes on. */
export function waitAtMost(
  clock: Clock,
  ms: number,
  work: Promise<unknown>,
): Promise<void> {
  return new Promise((resolve, reject) => {
    const stopTimer = clock.startTimer(ms, resolve);
    work.then(() => resolve(), reject).finally(stopTimer);
  });
}
