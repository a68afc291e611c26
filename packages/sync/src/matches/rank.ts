import { actAt } from "@companion/core/catalog/catalog";
import { rankOf, type Rank } from "@companion/core/rank/rank";
import { MINUTE } from "@companion/core/time";
import { fetchSeasons, type Seasons } from "@companion/riot/matches/seasons";
import { fetchStandings } from "@companion/riot/matches/standings";

import type { Sync } from "../sync";
import { rankRecord } from "./records";

const FRESH_FOR = 15 * MINUTE;

export async function seasonsInCatalog(sync: Sync): Promise<Seasons> {
  const acts = (await sync.catalog.part("game"))?.acts ?? [];
  return { acts, active: actAt(acts, sync.now()) ?? null };
}

/** Makes no request while the saved rank is fresh. */
export async function refreshRank(
  sync: Sync,
  accountId: string,
  { force = false } = {},
): Promise<Rank> {
  const ref = rankRecord(accountId);
  const saved = await sync.records.read(ref);
  if (saved && !force && Math.abs(sync.now() - saved.fetchedAt) < FRESH_FOR)
    return saved;
  return sync.jobs.run(ref.key, async () => {
    const game = sync.sessions.game(accountId);
    const standings = await fetchStandings(game);
    const { acts, active } = await fetchSeasons(game).catch(() =>
      seasonsInCatalog(sync),
    );
    const rank = rankOf(standings, acts, active);
    await sync.records.write(ref, { ...rank, fetchedAt: sync.now() });
    return rank;
  });
}
