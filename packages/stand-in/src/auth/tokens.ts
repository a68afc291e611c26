import type { Player } from "../players";
import type { StandIn } from "../stand-in";

/** In every secret that the stand-in issues, so that tests can find a leak. */
export const SECRET_MARK = "standinsecret";

type Use = "access" | "id" | "entitlement" | "ssid" | "refresh" | "code";

interface Claims {
  use: Use;
  sub: string;
  exp: number;
  nonce?: string;
}

/** A token carries all that is known of it, so it outlives a reload. */
export function issue(
  standIn: StandIn,
  use: Use,
  player: Player,
  lifetime: number,
  extra: object = {},
): string {
  const exp = Math.floor((standIn.now() + lifetime) / 1000);
  const payload = btoa(
    JSON.stringify({ use, sub: player.puuid, exp, ...extra }),
  )
    .replaceAll("+", "-")
    .replaceAll("/", "_")
    .replaceAll("=", "");
  // As long as Riot's, so that a session has to be split in the keychain.
  return `eyJhbGciOiJSUzI1NiJ9.${payload}.${SECRET_MARK.repeat(48)}`;
}

/** The token's player and claims, unless it is expired, revoked or foreign. */
export function verify(
  standIn: StandIn,
  use: Use,
  token: string | null | undefined,
): { player: Player; claims: Claims } | null {
  const [, payload, signature] = token?.split(".") ?? [];
  if (!payload || !signature?.startsWith(SECRET_MARK)) return null;
  const claims = JSON.parse(
    atob(payload.replaceAll("-", "+").replaceAll("_", "/")),
  ) as Claims;
  const player = standIn.players.find(({ puuid }) => puuid === claims.sub);
  const isLive =
    claims.exp * 1000 > standIn.now() && !standIn.has("signed-out");
  return player && isLive && claims.use === use ? { player, claims } : null;
}
