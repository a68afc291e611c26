import * as v from "valibot";

import { sum } from "./formulas";
import { participants, type MatchDetail, type Participant } from "./match";

export const OutcomeSchema = v.object({
  /** "none" is for someone who did not play, or a match that never finished. */
  result: v.picklist(["win", "loss", "draw", "remake", "placement", "none"]),
  /** The losing team gave up. */
  surrendered: v.boolean(),
  /** Rounds really won, or points: the player's side, then the best other. */
  score: v.nullable(v.tuple([v.number(), v.number()])),
  /** Set when `result` is "placement". Ties share a place. */
  placement: v.nullable(v.object({ place: v.number(), of: v.number() })),
});

export type Outcome = v.InferOutput<typeof OutcomeSchema>;
export type MatchResult = Outcome["result"];

const LONGEST_REMAKE = 2;

export function isRemake(match: MatchDetail): boolean {
  const scored = sum(match.teams.map(({ score }) => score));
  return (
    match.kind === "rounds" &&
    !match.isCustom &&
    Math.max(match.rounds.length, scored) <= LONGEST_REMAKE
  );
}

/** A player's points in a free-for-all. */
export function pointsOf(match: MatchDetail, player: Participant): number {
  return match.teams[player.team ?? -1]?.score ?? player.stats.kills;
}

export function placeOf(match: MatchDetail, player: Participant): number {
  const points = pointsOf(match, player);
  const ahead = participants(match).filter(
    (other) => pointsOf(match, other) > points,
  );
  return ahead.length + 1;
}

export function outcomeFor(
  match: MatchDetail,
  player: Participant | undefined,
): Outcome {
  const plain = { surrendered: false, score: null, placement: null };
  if (isRemake(match)) return { ...plain, result: "remake" };
  const own = match.teams[player?.team ?? -1];
  if (!player || !own) return { ...plain, result: "none" };

  const others = match.teams.filter((team) => team !== own);
  const score: Outcome["score"] = [
    own.score,
    Math.max(0, ...others.map((team) => team.score)),
  ];
  if (match.kind === "free-for-all") {
    const of = participants(match).length;
    const placement = { place: placeOf(match, player), of };
    return { ...plain, result: "placement", score, placement };
  }
  const isDecided = own.won !== others.some((team) => team.won);
  if (!isDecided || match.completion === "drawn") {
    const result = match.completion === "unfinished" ? "none" : "draw";
    return { ...plain, result, score };
  }
  return {
    ...plain,
    result: own.won ? "win" : "loss",
    surrendered: match.completion === "surrendered",
    score,
  };
}
