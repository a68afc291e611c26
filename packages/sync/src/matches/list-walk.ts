import { toFailure, type Failure } from "@companion/core/failure";
import type { MatchRow } from "@companion/core/matches/row";
import type { RrUpdate } from "@companion/core/rank/rr";
import { fetchHistory } from "@companion/riot/matches/history";
import type { Page } from "@companion/riot/matches/page";
import { fetchRrUpdates } from "@companion/riot/matches/rr-updates";

import type { Series } from "../records/series";
import {
  matchRows,
  mergeRows,
  mergeRrUpdates,
  rrUpdates,
  syncMarksRecord,
} from "./records";
import type { Run } from "./run";

interface List<T> {
  name: string;
  series: Series<T>;
  merge(saved: T, incoming: T): T;
  fetchPage(page: number): Promise<Page<T>>;
}

/**
 * Pages down one of Riot's lists until it meets what an earlier walk saved.
 * A match that ends meanwhile pushes entries down, so none can be skipped.
 */
export class ListWalk<T extends { startedAt: number }> {
  /** What Riot has listed in this walk, newest first. */
  readonly listed: T[] = [];
  isOver = false;
  /** What cut the walk short. It is kept, so that the other lists can go on. */
  failure: Failure | null = null;
  #page = 0;

  constructor(
    private readonly run: Run,
    private readonly list: List<T>,
  ) {}

  async step(): Promise<void> {
    try {
      await this.#saveNextPage();
    } catch (error) {
      this.failure = toFailure(error);
      this.isOver = true;
    }
  }

  async finish(): Promise<void> {
    while (!this.isOver) {
      if (this.#page > 0) await this.run.pause();
      await this.step();
    }
  }

  async #saveNextPage(): Promise<void> {
    const { run, list } = this;
    const { records } = run.sync;
    const { entries, isLast } = await run.patiently(() =>
      list.fetchPage(this.#page),
    );
    this.#page++;
    await list.series.put(records, run.accountId, entries, list.merge);

    const ref = syncMarksRecord(run.accountId);
    const mark = (await records.read(ref)).listedUntil[list.name] ?? 0;
    const before = this.listed[this.listed.length - 1]?.startedAt;
    const oldest = entries[entries.length - 1]?.startedAt ?? 0;
    this.listed.push(...entries);
    // A server that ignores the range would repeat its page for ever.
    this.isOver = isLast || oldest <= mark || oldest === before;
    const newest = Math.min(this.listed[0]?.startedAt ?? 0, run.sync.now());
    if (this.isOver && newest > mark) {
      await records.update(ref, (marks) => ({
        ...marks,
        listedUntil: { ...marks.listedUntil, [list.name]: newest },
      }));
    }
  }
}

export function walkHistory(run: Run): ListWalk<MatchRow> {
  const game = run.sync.sessions.game(run.accountId);
  return new ListWalk(run, {
    name: "history",
    series: matchRows,
    merge: mergeRows,
    fetchPage: (page) => fetchHistory(game, page),
  });
}

/** Each ranked queue has its own list, and a mark under the queue's name. */
export function walkRr(run: Run, queue: string): ListWalk<RrUpdate> {
  const game = run.sync.sessions.game(run.accountId);
  return new ListWalk(run, {
    name: queue,
    series: rrUpdates,
    merge: mergeRrUpdates,
    fetchPage: (page) => fetchRrUpdates(game, queue, page),
  });
}
