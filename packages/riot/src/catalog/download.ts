import * as v from "valibot";

import type { CatalogParts } from "@companion/core/catalog/catalog";
import type { Language } from "@companion/core/catalog/language";
import { Failure } from "@companion/core/failure";
import { MINUTE } from "@companion/core/time";

import { compactExtras } from "./extras";
import { LIST_PATHS, type ListName, type RawLists } from "./fields";
import { compactGameData } from "./game-data";
import { compactProgress, rewardIdsOf } from "./progress";
import { compactSkins } from "./skins";
import { fetchData, type CatalogSource } from "./source";

/** A source may lack these. Without any other list, a download is not whole. */
const OPTIONAL: ListName[] = ["flex", "missions", "queues"];

function compactCatalog(lists: RawLists): CatalogParts {
  const parts = {
    ...compactSkins(lists, rewardIdsOf(lists.contracts)),
    extras: compactExtras(lists),
    game: compactGameData(lists),
    progress: compactProgress(lists),
  };
  if (Object.keys(parts.skins).length === 0) throw new Failure("catalog");
  return parts;
}

export async function downloadCatalog(
  source: CatalogSource,
  language: Language,
  onProgress: (fraction: number) => void,
): Promise<CatalogParts> {
  const names = Object.keys(LIST_PATHS) as ListName[];
  let done = 0;
  const lists = await Promise.all(
    names.map(async (name) => {
      const path = LIST_PATHS[name];
      const list = await fetchData(
        source,
        `${path}${path.includes("?") ? "&" : "?"}language=${language}`,
        v.array(v.unknown()),
        2 * MINUTE,
      );
      if (!list && !OPTIONAL.includes(name)) throw new Failure("catalog");
      onProgress(++done / names.length);
      return [name, list ?? []];
    }),
  );
  return compactCatalog(Object.fromEntries(lists) as RawLists);
}
