import type { Skin } from "../catalog/catalog";
import { searchTextOf, wordsOf } from "./fold";

export const LONGEST_QUERY = 100;

export interface SkinFilter {
  weaponId: string | null;
  tierRank: number | null;
  isOwned: boolean | null;
}

export const NO_FILTER: SkinFilter = {
  weaponId: null,
  tierRank: null,
  isOwned: null,
};

interface Entry {
  skin: Skin;
  text: string;
}

/** The catalog's skins by name, folded once so that a keystroke only compares. */
export class SkinIndex {
  /** Lowest first. */
  readonly tiers: NonNullable<Skin["tier"]>[];
  readonly weaponIds: Set<string>;
  readonly #entries: Entry[];
  #last: { words: string[]; found: Entry[] };

  constructor(skins: Skin[]) {
    this.#entries = skins
      .map((skin) => ({ skin, text: searchTextOf(skin.name) }))
      .sort((a, b) => (a.text < b.text ? -1 : a.text > b.text ? 1 : 0));
    this.#last = { words: [], found: this.#entries };
    this.weaponIds = new Set(skins.map(({ weaponId }) => weaponId));
    const tiers = new Map(skins.map(({ tier }) => [tier?.rank, tier]));
    this.tiers = [...tiers.values()]
      .filter((tier) => tier !== undefined)
      .sort((a, b) => a.rank - b.rank);
  }

  /** Skins whose names hold every word of the query, in any order. */
  search(
    query: string,
    { weaponId, tierRank, isOwned }: SkinFilter = NO_FILTER,
    ownedIds: ReadonlySet<string> = new Set(),
  ): Skin[] {
    if (query.length > LONGEST_QUERY) return [];
    const skins: Skin[] = [];
    for (const { skin } of this.#matching(wordsOf(query))) {
      if (
        (weaponId === null || skin.weaponId === weaponId) &&
        (tierRank === null || skin.tier?.rank === tierRank) &&
        (isOwned === null || ownedIds.has(skin.id) === isOwned)
      )
        skins.push(skin);
    }
    return skins;
  }

  /** Typing on only narrows the last result, so that is all it searches. */
  #matching(words: string[]): Entry[] {
    const last = this.#last;
    const narrows = last.words.every((old) =>
      words.some((word) => word.includes(old)),
    );
    let found = narrows ? last.found : this.#entries;
    for (const word of words) {
      if (narrows && last.words.includes(word)) continue;
      found = found.filter(({ text }) => text.includes(word));
    }
    this.#last = { words, found };
    return found;
  }
}
