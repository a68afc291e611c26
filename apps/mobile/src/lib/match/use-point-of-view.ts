import { useEffect, useEffectEvent, useState } from "react";

import { DASH } from "@companion/core/format";
import { playerName } from "@companion/core/match/labels";
import { findParticipant, type MatchDetail } from "@companion/core/match/match";
import { ranking } from "@companion/core/match/scoreboard";
import { useAccount } from "@/lib/accounts/use-account";
import { useCatalogPart } from "@/lib/catalog/use-catalog";
import { useCatalogUpdate } from "@/lib/catalog/use-catalog-update";

import type { MatchView } from "./match-view";

/**
 * Starts on the account's side, or on the top player's if the account only
 * watched. Null when nobody has stats.
 */
export function usePointOfView(match: MatchDetail): MatchView | null {
  const accountId = useAccount().id;
  const names = useCatalogPart("game");
  const checkCatalog = useEffectEvent(useCatalogUpdate().retry);
  const [picked, viewAs] = useState(accountId);

  const hasUnknownIds =
    !!names &&
    (!names.maps[match.mapId] ||
      match.players.some(({ agentId }) => agentId && !names.agents[agentId]));
  useEffect(() => {
    if (hasUnknownIds) checkCatalog();
  }, [hasUnknownIds]);

  const viewer = findParticipant(match, picked) ?? ranking(match)[0];
  if (!viewer) return null;
  return {
    match,
    viewer,
    isOwn: viewer.puuid === accountId,
    names,
    nameOf(player) {
      if (!player) return DASH;
      return player.puuid === accountId ? "You" : playerName(names, player);
    },
    viewAs,
  };
}
