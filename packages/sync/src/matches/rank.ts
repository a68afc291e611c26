import { actAt } from "@companion/core/catalog/catalog";
import { PAGE_SIZE } from "@companion/core/matches/row";
import { rankOf, type Rank } from "@companion/core/rank/rank";
import { fetchSeasons, type Seasons } from "@companion/riot/matches/seasons";
import { fetchStandings } from "@companion/riot/matches/standings";

import { refreshRecord } from "../records/refresh-record";
import type { Sync } from "../sync";
import { rankRecord } from "./records";
import { readLatestRr } from "./rr";

export async function seasonsInCatalog(sync: Sync): Promise<Seasons> {
  const acts = (await sync.catalog.part("game"))?.acts ?? [];
  return { acts, active: actAt(acts, sync.now()) ?? null };
}

/** Makes no request while the saved rank is fresh. */
export function refreshRank(
  sync: Sync,
  accountId: string,
  { force = false } = {},
): Promise<Rank> {
  return refreshRecord<Rank>(
    sync,
    rankRecord(accountId),
    force,
    async (saved) => {
      const game = sync.sessions.game(accountId);
      const standings = await fetchStandings(game);
      const { acts, active } = await fetchSeasons(game).catch(() =>
        seasonsInCatalog(sync),
      );
      const current = rankOf(standings, acts, active);
      // Riot's own records miss a tier that was reached and lost without a win there.
      const seen = await readLatestRr(sync, accountId, PAGE_SIZE);
      const tiers = [saved?.peakTier ?? 0, ...seen.map(({ tier }) => tier)];
      return { ...current, peakTier: Math.max(current.peakTier, ...tiers) };
    },
  );
}
