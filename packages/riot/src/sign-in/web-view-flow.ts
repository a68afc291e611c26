import { parseSetCookie } from "set-cookie-parser";

import { Failure } from "@companion/core/failure";

import type { Network } from "../http/exchange";
import { rateLimitOf, refusalOf } from "../http/refusal";
import { sendToRiot } from "../http/send";
import {
  AUTH_ORIGIN,
  type Attempt,
  type Grant,
  type Tokens,
} from "./credential";
import { checkNonce, declined, otherAttempt, readTokens } from "./tokens";

// Riot's site moves the callback to a localized path, such as /vi-vn/opt_in/.
const CALLBACK =
  /^https:\/\/playvalorant\.com(?:\/[a-z]{2}-[a-z]{2})?\/opt_in\/?(?:\?[^#]*)?#(.+)$/i;
const LOGIN_PAGE =
  /^(?:https:\/\/(?:authenticate|auth)\.riotgames\.com)?\/login\b|^https:\/\/authenticate\.riotgames\.com\/?\?/;

export function webViewSignInUrl({ state, nonce }: Attempt): string {
  const query = new URLSearchParams({
    client_id: "play-valorant-web-prod",
    redirect_uri: "https://playvalorant.com/opt_in",
    response_type: "token id_token",
    scope: "account openid",
    state,
    nonce,
  });
  return `${AUTH_ORIGIN}/authorize?${String(query).replaceAll("+", "%20")}`;
}

export function isCallback(url: string): boolean {
  return CALLBACK.test(url);
}

export function canRenew(cookies: Record<string, string>): boolean {
  return !!cookies.ssid;
}

function answerIn(url: string): Record<string, string> {
  return Object.fromEntries(new URLSearchParams(CALLBACK.exec(url)?.[1] ?? ""));
}

export function tokensFromCallback(url: string, attempt: Attempt): Tokens {
  const answer = answerIn(url);
  if (answer.error) throw declined();
  if (answer.state !== attempt.state) throw otherAttempt();
  const tokens = readTokens(answer);
  checkNonce(tokens, attempt);
  return tokens;
}

/** Applies a `Set-Cookie` header, which a phone hands over joined by commas. */
export function mergeCookies(
  saved: Record<string, string>,
  header: string | null,
  now: number,
): Record<string, string> {
  const cookies = { ...saved };
  const changes = parseSetCookie(header ?? "", { decodeValues: false });
  for (const { name, value, maxAge, expires } of changes) {
    const isExpired =
      maxAge === undefined ? Number(expires) <= now : maxAge <= 0;
    if (isExpired || !value) delete cookies[name];
    else cookies[name] = value;
  }
  return cookies;
}

/** Resolves with null when Riot answers that the session is over. */
export async function renewWithCookies(
  network: Network,
  cookies: Record<string, string>,
  attempt: Attempt,
  now: number,
): Promise<Grant | null> {
  const reply = await sendToRiot(network, {
    method: "GET",
    url: webViewSignInUrl(attempt),
    headers: {
      Cookie: Object.entries(cookies)
        .map(([name, value]) => `${name}=${value}`)
        .join("; "),
    },
  });
  if (reply.status < 300 || reply.status >= 400) throw refusalOf(reply, now);

  const location = reply.header("location") ?? "";
  if (/[?&#]error=rate_limited/.test(location)) throw rateLimitOf(reply, now);
  if (LOGIN_PAGE.test(location)) return null;
  const { error, access_token } = answerIn(location);
  if (error === "interaction_required" || error === "login_required")
    return null;
  if (!access_token) throw new Failure("unavailable");

  return {
    tokens: readTokens(answerIn(location)),
    credential: {
      kind: "cookies",
      cookies: mergeCookies(
        cookies,
        reply.header("set-cookie"),
        // By Riot's clock: on a phone that runs ahead, new cookies would look expired.
        Date.parse(reply.header("date") ?? "") || now,
      ),
    },
  };
}
