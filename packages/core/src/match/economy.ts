import { mean, winRate } from "./formulas";
import type { MatchDetail, Participant, Round } from "./match";
import { opensHalf } from "./sides";
import { countedRounds } from "./totals";

const BUY_TYPES = ["pistol", "eco", "half", "full"] as const;
export type BuyType = (typeof BUY_TYPES)[number];

export const ECO_BELOW = 1500;
export const HALF_BELOW = 3900;

export function buyType(meanLoadout: number, isPistolRound: boolean): BuyType {
  if (isPistolRound) return "pistol";
  if (meanLoadout < ECO_BELOW) return "eco";
  return meanLoadout < HALF_BELOW ? "half" : "full";
}

export interface TeamBuy {
  /** The mean over the team's players. */
  loadout: number;
  type: BuyType;
}

export interface EconomyLine {
  /** From 1. */
  number: number;
  won: boolean;
  spent: number | null;
  /** The mean over everyone who played, the player too. */
  lobbySpent: number | null;
  own: TeamBuy | null;
  other: TeamBuy | null;
}

/** False where nothing is bought, as in Spike Rush. */
export function hasEconomy(match: MatchDetail): boolean {
  return countedRounds(match).some(({ buys }) => buys.some((b) => b?.spent));
}

export function economyLines(
  match: MatchDetail,
  { seat, team }: Participant,
): EconomyLine[] {
  const teamBuy = (
    round: Round,
    index: number,
    isOwn: boolean,
  ): TeamBuy | null => {
    const loadout = mean(
      round.buys.flatMap((buy, at) =>
        buy && (match.players[at]?.team === team) === isOwn ? buy.loadout : [],
      ),
    );
    return loadout === null
      ? null
      : { loadout, type: buyType(loadout, opensHalf(match, index)) };
  };
  return countedRounds(match).map((round, index) => ({
    number: index + 1,
    won: round.winner === team,
    spent: round.buys[seat]?.spent ?? null,
    lobbySpent: mean(round.buys.flatMap((buy) => buy?.spent ?? [])),
    own: teamBuy(round, index, true),
    other: teamBuy(round, index, false),
  }));
}

/** Mean credits per round, and how far the player's is above the lobby's. */
export function meanSpend(lines: EconomyLine[]): {
  player: number | null;
  lobby: number | null;
  difference: number | null;
} {
  const player = mean(lines.flatMap(({ spent }) => spent ?? []));
  const lobby = mean(lines.flatMap(({ lobbySpent }) => lobbySpent ?? []));
  const difference = player === null || lobby === null ? null : player - lobby;
  return { player, lobby, difference };
}

export interface BuyResult {
  type: BuyType;
  won: number;
  lost: number;
  winRate: number | null;
}

/** How the player's team did with each type of buy. */
export function buyResults(lines: EconomyLine[]): BuyResult[] {
  return BUY_TYPES.map((type) => {
    const rounds = lines.filter(({ own }) => own?.type === type);
    const won = rounds.filter((line) => line.won).length;
    const lost = rounds.length - won;
    return { type, won, lost, winRate: winRate(won, lost) };
  });
}
