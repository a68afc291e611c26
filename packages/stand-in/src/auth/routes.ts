import {
  json,
  redirect,
  riotError,
  type Answer,
  type Call,
  type Route,
} from "../http";
import type { Player } from "../players";
import type { StandIn } from "../stand-in";
import { DAY, HOUR } from "../time";
import { issue, SECRET_MARK, verify } from "./tokens";

const COOKIE_LIFE = 30 * DAY;

export interface LoginResult {
  /** Where the page ends up. */
  address: string;
  cookies: Record<string, string>;
}

function tokensFor(
  standIn: StandIn,
  player: Player,
  nonce?: string | null,
): Record<string, string> {
  const acct = { game_name: player.gameName, tag_line: player.tag };
  return {
    access_token: issue(standIn, "access", player, HOUR),
    id_token: issue(standIn, "id", player, HOUR, { nonce, acct }),
    token_type: "Bearer",
    expires_in: "3600",
  };
}

export function submitLogin(
  standIn: StandIn,
  url: URL,
  player: Player,
): LoginResult {
  const query = url.searchParams;
  const [nonce, state] = [query.get("nonce"), query.get("state") ?? ""];
  const answer =
    query.get("response_type") === "code"
      ? `?${new URLSearchParams({ code: issue(standIn, "code", player, 300_000, { nonce }), state })}`
      : `#${new URLSearchParams({ ...tokensFor(standIn, player, nonce), state })}`;
  return {
    address: query.get("redirect_uri") + answer,
    cookies: {
      ssid: issue(standIn, "ssid", player, COOKIE_LIFE),
      clid: "ec1",
      tdid: `device-${SECRET_MARK}`,
    },
  };
}

function authorize({ standIn, url, headers }: Call): Answer {
  const ssid = /(?:^|; )ssid=([^;]+)/.exec(headers.cookie ?? "")?.[1];
  const session = verify(standIn, "ssid", ssid);
  if (!session)
    return redirect(
      "https://authenticate.riotgames.com/login?method=riot_identity",
    );
  const { address, cookies } = submitLogin(standIn, url, session.player);
  const expires = new Date(standIn.now() + COOKIE_LIFE).toUTCString();
  // Only some cookies rotate, and a phone sees them joined in one header.
  const rotated = ["clid", "ssid"]
    .map(
      (name) =>
        `${name}=${cookies[name]}; Expires=${expires}; Path=/; HttpOnly`,
    )
    .join(", ");
  return redirect(address, rotated);
}

function token({ standIn, body }: Call): Answer {
  const form = new URLSearchParams(body);
  const grant =
    form.get("grant_type") === "refresh_token"
      ? verify(standIn, "refresh", form.get("refresh_token"))
      : form.has("code_verifier") && verify(standIn, "code", form.get("code"));
  if (!grant) return json({ error: "invalid_grant" }, 400);
  return json({
    ...tokensFor(standIn, grant.player, grant.claims.nonce),
    expires_in: 3600,
    refresh_token: issue(standIn, "refresh", grant.player, 365 * DAY),
  });
}

export function bearerOf({
  standIn,
  headers,
}: Omit<Call, "params">): Player | undefined {
  return verify(
    standIn,
    "access",
    headers.authorization?.replace("Bearer ", ""),
  )?.player;
}

function forBearer(
  answer: (player: Player, standIn: StandIn) => unknown,
): Route[1] {
  return (call) => {
    const player = bearerOf(call);
    return player
      ? json(answer(player, call.standIn))
      : riotError(401, "CREDENTIALS_INVALID");
  };
}

export const authRoutes: Route[] = [
  [/^GET \/authorize$/, authorize],
  [/^POST \/token$/, token],
  [
    /^POST \/api\/token\/v1$/,
    forBearer((player, standIn) => ({
      entitlements_token: issue(standIn, "entitlement", player, HOUR),
    })),
  ],
  [
    /^GET \/userinfo$/,
    forBearer((player) => ({
      sub: player.puuid,
      acct: { game_name: player.gameName, tag_line: player.tag },
    })),
  ],
  [
    /^PUT \/pas\/v1\/product\/valorant$/,
    forBearer((player) => ({ affinities: { pbe: "na", live: player.region } })),
  ],
];
