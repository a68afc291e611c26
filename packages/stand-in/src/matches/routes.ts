import {
  json,
  riotError,
  type Answer,
  type GameCall,
  type Route,
} from "../http";
import { replayFile } from "../replay/recordings";
import { detailsOf } from "./details";
import { nameEntryOf } from "./names";
import { contentOf, mmrOf, rrUpdateOf } from "./ranked";
import { recordedMatches, recordedRrUpdates } from "./replay";
import { historyOf, stillKept } from "./schedule";

const WIDEST_PAGE = 20;

function rangeOf({ searchParams }: URL): { start: number; end: number } {
  const start = Number(searchParams.get("startIndex") ?? 0);
  return { start, end: Number(searchParams.get("endIndex") ?? start + 10) };
}

const isPastEnd = (start: number, total: number): boolean =>
  start > 0 && start >= total;

async function answerHistory(call: GameCall): Promise<Answer> {
  const { standIn, player, url } = call;
  const matches = standIn.recordings
    ? await recordedMatches(standIn.recordings)
    : historyOf(standIn, player);
  const { start, end } = rangeOf(url);
  if (end - start > WIDEST_PAGE || isPastEnd(start, matches.length))
    return riotError(400, "MATCH_HISTORY_INVALID_INDICES");
  return json({
    Subject: player.puuid,
    BeginIndex: start,
    EndIndex: Math.min(end, matches.length),
    Total: matches.length,
    History: matches.slice(start, end).map((match) => ({
      MatchID: match.id,
      GameStartTime: match.startedAt,
      QueueID: match.queue,
    })),
  });
}

async function answerRrUpdates(call: GameCall): Promise<Answer> {
  const { standIn, player, url } = call;
  const { start, end } = rangeOf(url);
  if (end - start > WIDEST_PAGE) return riotError(400, "MMR_INVALID_INDICES");
  const queue = url.searchParams.get("queue");
  const Matches = standIn.recordings
    ? (await recordedRrUpdates(standIn.recordings)).slice(start, end)
    : stillKept(standIn, player)
        .filter((match) => !queue || match.queue === queue)
        .slice(start, end)
        .map((match) => rrUpdateOf(standIn, match));
  if (start > 0 && Matches.length === 0) return riotError(400, "BAD_PARAMETER");
  return json({ Version: 0, Subject: player.puuid, Matches });
}

async function answerDetails(call: GameCall): Promise<Answer> {
  const { standIn, player, params } = call;
  const { recordings } = standIn;
  const isWanted = ({ id }: { id: string }): boolean => id === params[0];
  if (recordings) {
    const recorded = (await recordedMatches(recordings)).find(isWanted);
    return replayFile(recordings, recorded?.file ?? "");
  }
  const match = historyOf(standIn, player).find(isWanted);
  return match
    ? json(detailsOf(standIn, player, match))
    : riotError(404, "RESOURCE_NOT_FOUND");
}

export const matchRoutes: Route<GameCall>[] = [
  [/^GET \/match-history\/v1\/history\//, answerHistory],
  [/^GET \/match-details\/v1\/matches\/(.+)$/, answerDetails],
  [/^GET \/mmr\/v1\/players\/[^/]+\/competitiveupdates$/, answerRrUpdates],
  [
    /^GET \/mmr\/v1\/players\/[^/]+$/,
    ({ standIn, player }) =>
      standIn.recordings
        ? replayFile(standIn.recordings, "player/mmr.json")
        : json(mmrOf(standIn, player)),
  ],
  [
    /^PUT \/name-service\/v2\/players$/,
    ({ standIn, body }) =>
      json(
        (JSON.parse(body) as string[]).map((id) => nameEntryOf(standIn, id)),
      ),
  ],
  [
    /^GET \/content-service\/v3\/content$/,
    ({ standIn }) =>
      standIn.recordings
        ? replayFile(standIn.recordings, "player/content.json")
        : json(contentOf(standIn)),
  ],
];
