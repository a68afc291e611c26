const MESSAGES = {
  offline: "No connection. Check your network and try again.",
  timeout: "The request took too long. Try again.",
  "rate-limited": "Riot asked the app to slow down.",
  maintenance: "VALORANT is down for maintenance.",
  unavailable: "Riot's servers did not answer properly. Try again soon.",
  "signed-out": "This sign-in has ended. Sign in again to continue.",
  "sign-in": "The sign-in did not finish. Try again.",
  "not-found": "Riot does not have this.",
  refused: "Riot refused the request.",
  outdated: "Riot's service has changed, so the app may need an update.",
  unreadable: "Riot's reply could not be read.",
  catalog: "The skin catalog could not be downloaded.",
  keychain: "The phone's keychain is locked. Unlock the phone and try again.",
  storage: "The phone's storage failed or is full. Nothing saved was lost.",
  invalid: "That input cannot be used.",
  unexpected: "Something went wrong. Try again.",
} as const;

export type FailureKind = keyof typeof MESSAGES;

interface FailureDetails {
  message?: string;
  /** When a rate limit ends. */
  retryAt?: number;
  /** Riot's own error code, where it sent one. */
  code?: string;
}

/**
 * The one error that reaches screens. Its message is written for the player
 * and never quotes a request or a reply, so it is safe to show and to store.
 */
export class Failure extends Error {
  readonly kind: FailureKind;
  readonly retryAt?: number;
  readonly code?: string;

  constructor(kind: FailureKind, details: FailureDetails = {}) {
    super(details.message ?? MESSAGES[kind]);
    this.name = "Failure";
    this.kind = kind;
    this.retryAt = details.retryAt;
    this.code = details.code;
  }
}

export function toFailure(error: unknown): Failure {
  return error instanceof Failure ? error : new Failure("unexpected");
}

export function isFailure(
  error: unknown,
  ...kinds: FailureKind[]
): error is Failure {
  return error instanceof Failure && kinds.includes(error.kind);
}

/** Runs a call to the device, and reports whatever it throws as `kind`. */
export async function failingAs<T>(
  kind: FailureKind,
  call: () => Promise<T>,
): Promise<T> {
  try {
    return await call();
  } catch {
    throw new Failure(kind);
  }
}
