import { isRankedQueue } from "@companion/core/match/labels";
import { RANKED_MODE } from "@companion/core/matches/filter";
import { isPassing } from "@companion/core/matches/retry";
import type { MatchRow } from "@companion/core/matches/row";
import { DAY, MINUTE } from "@companion/core/time";

import type { Sync } from "../sync";
import { Downloads } from "./downloads";
import { walkHistory, walkRr } from "./list-walk";
import { readBetween } from "./read-series";
import { matchRows, syncMarksRecord, type SyncMarks } from "./records";
import { Run, type RunOptions } from "./run";

/** Reading the lists to their ends now and then mends a short or lost page. */
const REWIND_EVERY = 7 * DAY;

interface SyncOptions extends RunOptions {
  /** No request is made this soon after a whole sync. */
  freshFor?: number;
}

function rewoundIfDue(marks: SyncMarks, now: number): SyncMarks {
  if (Math.abs(now - marks.rewoundAt) < REWIND_EVERY) return marks;
  const lists = Object.keys(marks.listedUntil);
  return {
    ...marks,
    listedUntil: Object.fromEntries(lists.map((list) => [list, 0])),
    settledUntil: 0,
    rewoundAt: now,
  };
}

function otherRankedQueues(marks: SyncMarks, listed: MatchRow[]): string[] {
  const queues = [
    ...Object.keys(marks.listedUntil),
    ...listed.map((row) => row.queue),
  ];
  return [...new Set(queues)].filter(
    (queue) => isRankedQueue(queue) && queue !== RANKED_MODE,
  );
}

async function archive(run: Run): Promise<void> {
  const { sync, accountId } = run;
  const ref = syncMarksRecord(accountId);
  const marks = await sync.records.update(ref, (saved) =>
    rewoundIfDue(saved, sync.now()),
  );
  const rowsSince = (time: number): Promise<MatchRow[]> =>
    readBetween(sync, accountId, matchRows, time);
  const downloads = new Downloads(run);
  const history = walkHistory(run);
  const { listed } = history;
  const oldestListed = (): number =>
    listed[listed.length - 1]?.startedAt ?? sync.now();

  // The newest page is completed first, since it is the one on screen.
  const rr = walkRr(run, RANKED_MODE);
  const firstRrPage = rr.step();
  try {
    await history.step();
    if (history.failure) throw history.failure;
    await downloads.fill(await rowsSince(oldestListed()), listed);
  } finally {
    await firstRrPage;
  }

  await history.finish();
  const others = otherRankedQueues(marks, listed).map((queue) =>
    walkRr(run, queue),
  );
  for (const walk of [rr, ...others]) await walk.finish();
  const since = Math.min(marks.settledUntil + 1, oldestListed());
  await downloads.fill(await rowsSince(since), listed);
  run.end();

  const isNamed = await downloads.finishNaming(
    await rowsSince(marks.namedUntil + 1),
  );
  const failure = [history, rr, ...others].find(
    (walk) => walk.failure,
  )?.failure;
  if (failure) throw failure;

  const rows = await rowsSince(since);
  const newest = Math.min(rows[0]?.startedAt ?? marks.settledUntil, sync.now());
  const unsettled = rows
    .filter(isPassing)
    .map(({ startedAt }) => startedAt - 1);
  await sync.records.update(ref, (saved) => ({
    ...saved,
    settledUntil: Math.min(newest, ...unsettled),
    namedUntil: isNamed ? newest : saved.namedUntil,
    syncedAt: sync.now(),
  }));
}

/**
 * Saves all the matches and RR updates that Riot has and the phone lacks. It
 * only ever adds, and after a failure or a kill it goes on where it stopped.
 */
export function syncMatches(
  sync: Sync,
  accountId: string,
  { freshFor = MINUTE, ...options }: SyncOptions = {},
): Promise<void> {
  const ref = syncMarksRecord(accountId);
  return sync.jobs.run(ref.key, async () => {
    const { syncedAt } = await sync.records.read(ref);
    if (syncedAt !== null && Math.abs(sync.now() - syncedAt) < freshFor) return;
    const run = new Run(sync, accountId, options);
    try {
      await archive(run);
    } finally {
      run.end();
    }
  });
}
