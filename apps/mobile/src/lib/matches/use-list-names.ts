import { useEffect, useEffectEvent } from "react";

import type { Names } from "@companion/core/match/labels";
import type { ListEntry } from "@companion/core/matches/list";
import { useCatalogPart } from "@/lib/catalog/use-catalog";
import { useCatalogUpdate } from "@/lib/catalog/use-catalog-update";
import { useSync } from "@/lib/runtime/use-runtime";

/** The catalog's names. A map or an agent that it lacks earns one version check. */
export function useListNames(entries: ListEntry[]): Names {
  const { catalog } = useSync();
  const names = useCatalogPart("game");
  const checkCatalog = useEffectEvent(useCatalogUpdate().retry);

  const unknown = entries.flatMap((entry) => {
    const summary = entry.kind === "match" ? entry.row.summary : null;
    if (!names || !summary) return [];
    if (!names.maps[summary.mapId]) return summary.mapId;
    return summary.agentId && !names.agents[summary.agentId]
      ? summary.agentId
      : [];
  })[0];
  useEffect(() => {
    if (!unknown) return;
    catalog.noteUnknown(unknown);
    checkCatalog();
  }, [catalog, unknown]);

  return names;
}
