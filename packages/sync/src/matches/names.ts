import type { MatchDetail } from "@companion/core/match/match";
import { fetchNames, type PlayerName } from "@companion/riot/matches/names";

import { unpackMatch } from "../match/packed-match";
import { matchRecord } from "../match/records";
import { packToFit, readMatch } from "../match/saved-match";
import type { Sync } from "../sync";

const MATCHES_PER_CALL = 5;
const PAUSE = 300;
const HIDDEN: PlayerName = { name: "", tag: "" };

function unnamedIn(match: MatchDetail | null): string[] {
  return (match?.players ?? []).flatMap(({ puuid, name }) =>
    name === null ? puuid : [],
  );
}

function withNames(
  match: MatchDetail,
  names: Map<string, PlayerName>,
): MatchDetail {
  const players = match.players.map((player) =>
    player.name === null
      ? { ...player, ...(names.get(player.puuid) ?? HIDDEN) }
      : player,
  );
  return { ...match, players };
}

/** Resolves with whether a call was needed. */
async function nameBatch(
  sync: Sync,
  accountId: string,
  matchIds: string[],
): Promise<boolean> {
  const unnamed = await Promise.all(
    matchIds.map(async (id) => unnamedIn(await readMatch(sync, accountId, id))),
  );
  const puuids = [...new Set(unnamed.flat())];
  if (puuids.length === 0) return false;
  const names = await fetchNames(sync.sessions.game(accountId), puuids);
  for (const id of matchIds.filter((_, index) => unnamed[index]?.length)) {
    await sync.records.update(
      matchRecord(accountId, id),
      (packed) => packed && packToFit(withNames(unpackMatch(packed), names)),
    );
  }
  return true;
}

/**
 * Saves players' names into these saved matches. Each match is asked about
 * once: a name that comes back blank is hidden, and stays so.
 */
export async function namePlayers(
  sync: Sync,
  accountId: string,
  matchIds: string[],
): Promise<void> {
  let hasCalled = false;
  for (let start = 0; start < matchIds.length; start += MATCHES_PER_CALL) {
    if (hasCalled) await sync.ports.clock.sleep(PAUSE);
    const batch = matchIds.slice(start, start + MATCHES_PER_CALL);
    hasCalled = await sync.jobs.run(`names/${accountId}/${batch.join()}`, () =>
      nameBatch(sync, accountId, batch),
    );
  }
}
