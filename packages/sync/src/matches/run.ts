import { isFailure } from "@companion/core/failure";

import type { Sync } from "../sync";

export interface SyncProgress {
  /** Matches downloaded in this run, out of those found so far. */
  done: number;
  total: number;
  /** Set while the run waits out a rate limit. */
  resumesAt: number | null;
}

export interface RunOptions {
  /** Asked before each step. While nobody is looking, the run goes slowly. */
  isWatched?: () => boolean;
  /** Hears null once every row is as full as it will get. */
  onProgress?: (progress: SyncProgress | null) => void;
}

const BRISK = { atOnce: 2, pause: 300 };
const GENTLE = { atOnce: 1, pause: 1500 };
const MOST_WAITS = 3;

/** One run of the match sync: its pace, its patience and its progress. */
export class Run {
  #progress: SyncProgress = { done: 0, total: 0, resumesAt: null };

  constructor(
    readonly sync: Sync,
    readonly accountId: string,
    private readonly options: RunOptions,
  ) {}

  get pace(): { atOnce: number; pause: number } {
    return (this.options.isWatched?.() ?? true) ? BRISK : GENTLE;
  }

  pause(): Promise<void> {
    return this.sync.ports.clock.sleep(this.pace.pause);
  }

  found(matches: number): void {
    this.#report({ total: this.#progress.total + matches });
  }

  finishedOne(): void {
    this.#report({ done: this.#progress.done + 1 });
  }

  end(): void {
    this.options.onProgress?.(null);
  }

  /** Waits out a rate limit and asks again, a few times. */
  async patiently<T>(call: () => Promise<T>): Promise<T> {
    for (let waits = 0; ; waits++) {
      try {
        return await call();
      } catch (error) {
        if (!isFailure(error, "rate-limited") || waits === MOST_WAITS)
          throw error;
        const resumesAt = error.retryAt ?? this.sync.now();
        this.#report({ resumesAt });
        await this.sync.ports.clock.sleep(
          Math.max(0, resumesAt - this.sync.now()),
        );
        this.#report({ resumesAt: null });
      }
    }
  }

  #report(changes: Partial<SyncProgress>): void {
    this.#progress = { ...this.#progress, ...changes };
    this.options.onProgress?.(this.#progress);
  }
}
