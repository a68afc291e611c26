import { createContext, use } from "react";

import type { Names } from "@companion/core/match/labels";
import type {
  MatchDetail,
  MatchPlayer,
  Participant,
} from "@companion/core/match/match";

/** A match from one player's side. */
export interface MatchView {
  match: MatchDetail;
  viewer: Participant;
  /** The viewer is the active account. */
  isOwn: boolean;
  names: Names;
  /** "You" for the active account. */
  nameOf(player: MatchPlayer | undefined): string;
  viewAs(puuid: string): void;
}

export const MatchViewContext = createContext<MatchView | null>(null);

export function useMatchView(): MatchView {
  const view = use(MatchViewContext);
  if (!view) throw new Error("No match is provided above this component.");
  return view;
}
