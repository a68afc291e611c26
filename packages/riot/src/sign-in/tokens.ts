import { jwtDecode } from "jwt-decode";
import * as v from "valibot";

import { PlayerIdSchema } from "@companion/core/account";
import { Failure } from "@companion/core/failure";
import { SECOND } from "@companion/core/time";

import { Id, readWire, unreadable } from "../wire";
import type { Attempt, Tokens } from "./credential";

const Token = v.pipe(v.string(), v.nonEmpty());

const WireTokens = v.object({
  access_token: Token,
  id_token: v.optional(v.string(), ""),
  expires_in: v.fallback(
    v.pipe(v.unknown(), v.toNumber(), v.minValue(1)),
    3600,
  ),
});

export function readTokens(wire: unknown): Tokens {
  const tokens = readWire(WireTokens, wire, "sign-in");
  return {
    accessToken: tokens.access_token,
    idToken: tokens.id_token,
    lifetime: tokens.expires_in * SECOND,
  };
}

export const WireName = v.object({ game_name: Token, tag_line: v.string() });

const Claims = v.object({
  sub: v.pipe(Id, PlayerIdSchema),
  nonce: v.optional(v.string()),
  acct: v.fallback(v.optional(WireName), undefined),
});

/** Tokens come straight from Riot over TLS, so their signatures go unchecked. */
export function claimsOf(token: string): v.InferOutput<typeof Claims> {
  let payload: unknown;
  try {
    payload = jwtDecode(token);
  } catch {
    throw unreadable("sign-in", "its token is malformed");
  }
  return readWire(Claims, payload, "sign-in");
}

export function otherAttempt(): Failure {
  return new Failure("sign-in", {
    message: "That answer belongs to another sign-in attempt. Start again.",
  });
}

export function checkNonce(tokens: Tokens, attempt: Attempt): void {
  if (claimsOf(tokens.idToken).nonce !== attempt.nonce) throw otherAttempt();
}

export function declined(): Failure {
  return new Failure("sign-in", {
    message: "Riot did not approve the sign-in. Try again.",
  });
}
