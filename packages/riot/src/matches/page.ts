import { isFailure } from "@companion/core/failure";
import { PAGE_SIZE } from "@companion/core/matches/row";

import type { Game } from "../game";

/** One page of a list that runs newest first. */
export interface Page<T> {
  entries: T[];
  isLast: boolean;
}

const END_CODES = [
  "MATCH_HISTORY_INVALID_INDICES",
  "MMR_INVALID_INDICES",
  "BAD_PARAMETER",
];

/** A page's text, or null past the list's end, where Riot answers 400. */
export async function fetchPageText(
  game: Game,
  path: string,
  page: number,
  query = "",
): Promise<string | null> {
  const range = `startIndex=${page * PAGE_SIZE}&endIndex=${(page + 1) * PAGE_SIZE}`;
  try {
    return (await game.call({ path: `${path}?${range}${query}` })).text;
  } catch (error) {
    if (isFailure(error, "refused") && END_CODES.includes(error.code ?? ""))
      return null;
    throw error;
  }
}
