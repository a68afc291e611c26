import type {
  Completion,
  MatchDetail,
  MatchKind,
  Team,
} from "@companion/core/match/match";

import type { Game } from "../game";
import { parseJson, readWire, unreadable } from "../wire";
import { readKind, readMode } from "./modes";
import { readRoster, type Roster } from "./roster";
import { isPadding, readRound } from "./rounds";
import { WireMatch } from "./wire-match";

/** Ten times the longest real reply. */
const LONGEST_REPLY = 16 * 1024 * 1024;

function readCompletion({ matchInfo, teams }: WireMatch): Completion {
  const state = matchInfo.completionState;
  if (teams.length === 0) return "unfinished";
  if (state === "Surrendered") return "surrendered";
  if (state === "VoteDraw") return "drawn";
  return matchInfo.isCompleted || state === "Completed"
    ? "completed"
    : "unfinished";
}

function readTeams(wire: WireMatch, kind: MatchKind, roster: Roster): Team[] {
  return roster.teamIds.map((id) => {
    const team = wire.teams.find(({ teamId }) => teamId === id);
    const won = wire.roundResults.filter((round) => round.winningTeam === id);
    const roundsWon =
      wire.roundResults.length > 0
        ? won.filter((round) => !isPadding(round)).length
        : (team?.numPoints ?? team?.roundsWon ?? 0);
    return {
      won: team?.won ?? false,
      score: kind === "rounds" ? roundsWon : (team?.numPoints ?? 0),
      mvp: roster.seatOf(team?.mvp ?? ""),
    };
  });
}

/** Throws an "unreadable" `Failure` that names the field at fault. */
export function parseMatch(text: string): MatchDetail {
  if (text.length > LONGEST_REPLY) throw unreadable("match", "it is too long");
  const wire = readWire(WireMatch, parseJson(text, "match"), "match");
  const info = wire.matchInfo;
  const mode = readMode(wire);
  const kind = readKind(wire, mode);
  const roster = readRoster(wire);
  const rounds = wire.roundResults
    .filter((round) => !isPadding(round))
    .map((round, index) => readRound(round, index, mode, roster));

  return {
    id: info.matchId,
    startedAt: info.gameStartMillis,
    duration: info.gameLengthMillis,
    mapId: info.mapId,
    queue: info.queueID,
    actId: info.seasonId || null,
    mode,
    kind,
    isCustom: info.provisioningFlowID === "CustomGame" || info.queueID === "",
    completion: readCompletion(wire),
    mvp: roster.seatOf(wire.matchMvp || info.matchMvp),
    teams: readTeams(wire, kind, roster),
    players: roster.players,
    rounds,
  };
}

export async function fetchMatch(
  game: Game,
  matchId: string,
): Promise<MatchDetail> {
  const { text } = await game.call({
    path: `/match-details/v1/matches/${matchId}`,
  });
  const match = parseMatch(text);
  if (match.id !== matchId.toLowerCase())
    throw unreadable("match", "it is of another match");
  return match;
}
