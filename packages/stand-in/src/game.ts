import { bearerOf } from "./auth/routes";
import { verify } from "./auth/tokens";
import {
  dispatch,
  riotError,
  type Answer,
  type Call,
  type GameCall,
} from "./http";
import { matchRoutes } from "./matches/routes";
import { SHARDS } from "./players";
import { progressRoutes } from "./progress/routes";
import { storeRoutes } from "./store/routes";

/** Checks what Riot checks on every game call, then routes it. */
export function answerGameCall(
  call: Omit<Call, "params">,
): Answer | Promise<Answer> {
  const { standIn, headers, url } = call;
  if (standIn.has("maintenance")) return riotError(403, "SCHEDULED_DOWNTIME");
  const player = bearerOf(call);
  if (!player) return riotError(400, "BAD_CLAIMS");
  const entitled = verify(
    standIn,
    "entitlement",
    headers["x-riot-entitlements-jwt"],
  );
  if (entitled?.player !== player) return riotError(403, "MISSING_ENTITLEMENT");
  if (!headers["x-riot-clientversion"] || !headers["x-riot-clientplatform"])
    return riotError(400, "INVALID_HEADERS");
  if (url.hostname.split(".")[1] !== (SHARDS[player.region] ?? player.region))
    return riotError(404, "RESOURCE_NOT_FOUND");
  return dispatch<GameCall>(
    [...storeRoutes, ...matchRoutes, ...progressRoutes],
    {
      ...call,
      player,
    },
  );
}
