/** What renews a sign-in without the player. */
export type Credential =
  | { kind: "cookies"; cookies: Record<string, string> }
  | { kind: "refresh-token"; refreshToken: string };

export interface Tokens {
  accessToken: string;
  idToken: string;
  /** How long the access token lasts, in milliseconds. */
  lifetime: number;
}

/** The outcome of a sign-in or a renewal. */
export interface Grant {
  tokens: Tokens;
  credential: Credential;
}

/** The random values that tie Riot's answer to one attempt. */
export interface Attempt {
  state: string;
  nonce: string;
}

export const AUTH_ORIGIN = "https://auth.riotgames.com";
