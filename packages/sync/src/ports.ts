import type { Fetch } from "@companion/riot/http/exchange";

import type { Notifier } from "./alerts/notifier";

/** Small text values. The names follow AsyncStorage. */
export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  multiRemove(keys: string[]): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
}

/** The keychain. Any call may throw while the phone is locked. */
export interface Secrets {
  get(key: string): Promise<string | null>;
  set(key: string, value: string): Promise<void>;
  remove(key: string): Promise<void>;
}

export interface Clock {
  /** The phone's own time, which may be wrong. See `Sync.now`. */
  now(): number;
  /** Calls back after a delay, and returns the function that cancels it. */
  startTimer(ms: number, onTime: () => void): () => void;
  sleep(ms: number): Promise<void>;
}

export interface Crypto {
  /** An unguessable, URL-safe string of at least 43 characters. */
  randomToken(): string;
  sha256Base64Url(text: string): Promise<string>;
}

/** Everything that the jobs need from the device. */
export interface Ports {
  storage: KeyValueStorage;
  /** Large values that can be downloaded again: the catalog. */
  files: KeyValueStorage;
  secrets: Secrets;
  notifier: Notifier;
  clock: Clock;
  crypto: Crypto;
  fetch: Fetch;
  userAgent: string;
  catalogUrl: string;
  locale: string;
}

export const systemClock: Clock = {
  now: () => Date.now(),
  startTimer(ms, onTime) {
    const timer = setTimeout(onTime, ms);
    return () => clearTimeout(timer);
  },
  sleep: (ms) => new Promise((resolve) => setTimeout(resolve, ms)),
};
