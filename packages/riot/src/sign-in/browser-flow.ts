import * as v from "valibot";

import { Failure } from "@companion/core/failure";

import type { Network } from "../http/exchange";
import { errorCodeOf, refusalOf } from "../http/refusal";
import { sendToRiot } from "../http/send";
import { parseJson, readWire } from "../wire";
import { AUTH_ORIGIN, type Attempt, type Grant } from "./credential";
import { checkNonce, declined, otherAttempt, readTokens } from "./tokens";

const CLIENT_ID = "riot-client";
const REDIRECT_URI = "http://localhost/redirect";
// Address bars hide the scheme, and some copy the address without it.
const PASTED =
  /(?:^|[\s"'<])(?:http:\/\/)?localhost\/redirect\/?\?([^\s#"'>]+)/i;

export interface BrowserAttempt extends Attempt {
  /** The PKCE secret, and its SHA-256 in base64url. */
  verifier: string;
  challenge: string;
}

export function browserSignInUrl(attempt: BrowserAttempt): string {
  const query = new URLSearchParams({
    client_id: CLIENT_ID,
    redirect_uri: REDIRECT_URI,
    response_type: "code",
    scope: "openid link ban lol_region account offline_access",
    // The browser may hold another account's session: ask for a blank form.
    prompt: "login",
    state: attempt.state,
    nonce: attempt.nonce,
    code_challenge: attempt.challenge,
    code_challenge_method: "S256",
  });
  return `${AUTH_ORIGIN}/authorize?${String(query).replaceAll("+", "%20")}`;
}

function codeFrom(pasted: string, attempt: Attempt): string {
  const answer = new URLSearchParams(PASTED.exec(pasted)?.[1] ?? "");
  if (answer.has("error")) throw declined();
  const code = answer.get("code");
  if (!code) {
    throw new Failure("invalid", {
      message:
        "That is not the last page's address, which starts with “localhost/redirect”.",
    });
  }
  if (answer.get("state") !== attempt.state) throw otherAttempt();
  return code;
}

const WireRefresh = v.object({ refresh_token: v.nullish(v.string()) });

/** Resolves with null when Riot answers that the grant is dead. */
async function requestGrant(
  network: Network,
  form: Record<string, string>,
  now: number,
): Promise<Grant | null> {
  const reply = await sendToRiot(network, {
    method: "POST",
    url: `${AUTH_ORIGIN}/token`,
    form: { client_id: CLIENT_ID, ...form },
  });
  if (reply.status !== 200) {
    if (errorCodeOf(reply) === "invalid_grant") return null;
    throw refusalOf(reply, now);
  }
  const wire = parseJson(reply.text, "sign-in");
  const refreshToken =
    readWire(WireRefresh, wire, "sign-in").refresh_token || form.refresh_token;
  if (!refreshToken) throw declined();
  return {
    tokens: readTokens(wire),
    credential: { kind: "refresh-token", refreshToken },
  };
}

export async function grantFromPastedAddress(
  network: Network,
  pasted: string,
  attempt: BrowserAttempt,
  now: number,
): Promise<Grant> {
  const form = {
    grant_type: "authorization_code",
    code: codeFrom(pasted, attempt),
    redirect_uri: REDIRECT_URI,
    code_verifier: attempt.verifier,
  };
  const grant = await requestGrant(network, form, now);
  if (!grant) {
    throw new Failure("sign-in", {
      message: "That address has expired or was used already. Start again.",
    });
  }
  checkNonce(grant.tokens, attempt);
  return grant;
}

export function renewWithRefreshToken(
  network: Network,
  refreshToken: string,
  now: number,
): Promise<Grant | null> {
  const form = { grant_type: "refresh_token", refresh_token: refreshToken };
  return requestGrant(network, form, now);
}
