import type { Player } from "../players";
import { Random, uuidOf } from "../random";
import type { StandIn } from "../stand-in";
import type { Arena } from "./fight";
import { seatLobby } from "./lobby";
import { modeOf } from "./modes";
import { playMatch } from "./outcome";
import { isRanked, type Ending } from "./plan";
import { actIdAt } from "./ranked";
import type { Played } from "./schedule";

const COMPLETION: Partial<Record<Ending, string>> = {
  surrender: "Surrendered",
  draw: "VoteDraw",
  remake: "VoteDraw",
};

function spectatorOf(matchId: string): object {
  return {
    subject: uuidOf(`${matchId}/spectator`),
    gameName: "",
    tagLine: "",
    teamId: "Neutral",
    partyId: uuidOf(`${matchId}/spectator/party`),
    characterId: null,
    stats: null,
    competitiveTier: 0,
    isObserver: true,
  };
}

/** A match-details reply. As at Riot, its names are blank. */
export function detailsOf(
  standIn: StandIn,
  player: Player,
  match: Played,
  { isLean = false } = {},
): object {
  const random = new Random(match.id);
  const seats = seatLobby(random, match, player.puuid);
  const arena: Arena = {
    random,
    scenery: new Random(`${match.id}/scenery`),
    seats,
    isLean,
    kills: [],
    gameTime: 55_000,
  };
  const { teams, roundResults, roundsClaimed } = playMatch(arena, match);
  const isCustom = match.queue === "";
  const players = seats.map((seat, index) => ({
    subject: seat.subject,
    gameName: "",
    tagLine: "",
    teamId: seat.teamId,
    partyId: seat.partyId,
    characterId: seat.characterId,
    competitiveTier: seat.competitiveTier,
    isObserver: false,
    accountLevel: 20 + seat.skill * 31,
    stats: {
      ...seat.totals,
      ...(index === 0 && match.stats),
      roundsPlayed: roundsClaimed,
      playtimeMillis: arena.gameTime,
    },
  }));
  return {
    matchInfo: {
      matchId: match.id,
      mapId: match.mapPath,
      gameLengthMillis: arena.gameTime,
      gameStartMillis: match.startedAt,
      provisioningFlowID: isCustom ? "CustomGame" : "Matchmaking",
      isCompleted: true,
      queueID: match.queue,
      gameMode: `/Game/GameModes/${modeOf(match.queue).folder}/GameMode.GameMode_C`,
      isRanked: isRanked(match),
      seasonId: actIdAt(standIn, match.startedAt),
      completionState: COMPLETION[match.ending] ?? "Completed",
    },
    players: isCustom ? [...players, spectatorOf(match.id)] : players,
    bots: [],
    coaches: [],
    teams,
    roundResults,
    kills: arena.kills,
  };
}
