import { Failure } from "@companion/core/failure";

export interface FetchOptions {
  method: string;
  headers: Record<string, string>;
  body?: string;
  credentials: "omit";
  redirect: "manual" | "follow";
  signal: AbortSignal;
}

/** The part of `fetch` that the app uses. */
export type Fetch = (
  url: string,
  options: FetchOptions,
) => Promise<{
  status: number;
  headers: { get(name: string): string | null };
  text(): Promise<string>;
}>;

export interface Network {
  fetch: Fetch;
  userAgent: string;
  /** Calls back after a delay, and returns the function that cancels it. */
  startTimer(ms: number, onTime: () => void): () => void;
}

export interface Reply {
  status: number;
  header(name: string): string | null;
  text: string;
}

interface Exchange extends Omit<FetchOptions, "credentials" | "signal"> {
  url: string;
  timeout: number;
}

/** One request and its whole reply, with no cookie jar and a time limit. */
export function exchange(
  network: Network,
  { url, timeout, headers, ...options }: Exchange,
): Promise<Reply> {
  const abort = new AbortController();
  const read = async (): Promise<Reply> => {
    const response = await network.fetch(url, {
      ...options,
      headers: { "User-Agent": network.userAgent, ...headers },
      credentials: "omit",
      signal: abort.signal,
    });
    return {
      status: response.status,
      header: (name) => response.headers.get(name),
      text: await response.text(),
    };
  };
  return new Promise((resolve, reject) => {
    const stopTimer = network.startTimer(timeout, () => {
      reject(new Failure("timeout"));
      abort.abort();
    });
    read()
      .then(resolve, () => reject(new Failure("offline")))
      .finally(stopTimer);
  });
}
