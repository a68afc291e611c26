import {
  toFailure,
  type Failure,
  type FailureKind,
} from "@companion/core/failure";
import { isDue } from "@companion/core/matches/retry";
import {
  PAGE_SIZE,
  type MatchRow,
  type RowProblem,
} from "@companion/core/matches/row";

import { namePlayers } from "./names";
import { fillRow, savedOrDownloaded } from "./open-match";
import { matchRows, mergeRows } from "./records";
import type { Run } from "./run";

/** What may concern one match alone. Any other failure ends the run. */
const PROBLEMS: Partial<Record<FailureKind, RowProblem>> = {
  "not-found": "missing",
  unreadable: "unreadable",
  refused: "unreadable",
  unexpected: "unreadable",
  unavailable: "failed",
  timeout: "failed",
};

/** This many failing in a row means that Riot is at fault, not the matches. */
const MOST_FAILURES = 3;

/** Fills one run's rows with their details, and has their players named beside. */
export class Downloads {
  readonly #tried = new Set<string>();
  readonly #named = new Set<string>();
  #unnamed: string[] = [];
  #naming = Promise.resolve(true);
  #failures = 0;

  constructor(private readonly run: Run) {}

  /** Rows never tried go first, so that a match that keeps failing blocks none. */
  async fill(rows: MatchRow[], listed: MatchRow[]): Promise<void> {
    const { run } = this;
    const listedIds = new Set(listed.map(({ id }) => id));
    const queue = rows
      .filter(({ id }) => !this.#tried.has(id))
      .filter((row) => isDue(row, run.sync.now(), listedIds.has(row.id)))
      .sort((a, b) => (a.problem?.at ?? 0) - (b.problem?.at ?? 0));
    run.found(queue.length);
    while (queue.length > 0) {
      if (this.#tried.size > 0) await run.pause();
      const batch = queue.splice(0, run.pace.atOnce);
      const failures = await Promise.all(
        batch.map((row) => this.#fillOne(row).then(() => null, toFailure)),
      );
      const failure = failures.find((found) => found !== null);
      if (failure) throw failure;
      if (this.#unnamed.length >= PAGE_SIZE || queue.length === 0)
        this.#startNaming();
    }
  }

  /** Resolves with whether these rows, and all that this run filled, are named. */
  finishNaming(rows: MatchRow[]): Promise<boolean> {
    for (const { id, summary } of rows)
      if (summary && !this.#named.has(id)) this.#unnamed.push(id);
    this.#startNaming();
    return this.#naming;
  }

  #startNaming(): void {
    const { sync, accountId } = this.run;
    const ids = this.#unnamed;
    this.#unnamed = [];
    ids.forEach((id) => this.#named.add(id));
    this.#naming = this.#naming
      .then(async (isWell) => {
        if (isWell) await namePlayers(sync, accountId, ids);
        return isWell;
      })
      .catch(() => false);
  }

  async #fillOne(row: MatchRow): Promise<void> {
    const { run } = this;
    const { sync, accountId } = run;
    this.#tried.add(row.id);
    try {
      const match = await run.patiently(() =>
        savedOrDownloaded(sync, accountId, row.id),
      );
      await fillRow(sync, accountId, row, match);
      this.#unnamed.push(row.id);
      this.#failures = 0;
    } catch (error) {
      await this.#mark(row, toFailure(error));
    }
    run.finishedOne();
  }

  async #mark(row: MatchRow, failure: Failure): Promise<void> {
    const { sync, accountId } = this.run;
    const kind = PROBLEMS[failure.kind];
    if (!kind) throw failure;
    const marked = { ...row, problem: { kind, at: sync.now() } };
    await matchRows.put(sync.records, accountId, [marked], mergeRows);
    const isNewlyFailing = kind === "failed" && row.problem?.kind !== "failed";
    if (isNewlyFailing && ++this.#failures >= MOST_FAILURES) throw failure;
  }
}
