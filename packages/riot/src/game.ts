import { shardOf, type Region } from "@companion/core/account";

import type { Network, Reply } from "./http/exchange";
import { errorCodeOf } from "./http/refusal";
import { sendToRiot, type RiotRequest } from "./http/send";

export interface GameRequest {
  method?: RiotRequest["method"];
  host?: "pd" | "shared";
  path: string;
  json?: unknown;
}

/** One signed-in account's line to the game's endpoints. */
export interface Game {
  puuid: string;
  /** Resolves with a success only, and Riot's time; else throws a `Failure`. */
  call(request: GameRequest): Promise<{ text: string; serverNow: number }>;
}

export interface GameAccess {
  region: Region;
  accessToken: string;
  entitlementToken: string;
  clientVersion: string;
}

const PLATFORM = JSON.stringify({
  platformType: "PC",
  platformOS: "Windows",
  platformOSVersion: "10.0.19042.1.256.64bit",
  platformChipset: "Unknown",
});

export function sendToGame(
  network: Network,
  access: GameAccess,
  { method = "GET", host = "pd", path, json }: GameRequest,
): Promise<Reply> {
  return sendToRiot(network, {
    method,
    url: `https://${host}.${shardOf(access.region)}.a.pvp.net${path}`,
    json,
    headers: {
      Authorization: `Bearer ${access.accessToken}`,
      "X-Riot-Entitlements-JWT": access.entitlementToken,
      "X-Riot-ClientVersion": access.clientVersion,
      "X-Riot-ClientPlatform": btoa(PLATFORM),
    },
  });
}

/** What would cure a refused call, where anything would. */
export function remedyFor(reply: Reply): "renew" | "new-version" | null {
  if (reply.status < 400) return null;
  const code = errorCodeOf(reply);
  if (reply.status === 401 || code === "BAD_CLAIMS") return "renew";
  if (code === "MISSING_ENTITLEMENT") return "renew";
  return code === "INVALID_HEADERS" ? "new-version" : null;
}
