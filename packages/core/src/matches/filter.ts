import { baseQueue } from "../match/labels";
import type { MatchRow } from "./row";

/** Null lets every value through. A mode is a queue without its console prefix. */
export interface MatchFilter {
  mode: string | null;
  agentId: string | null;
  mapId: string | null;
}

export const NO_FILTER: MatchFilter = {
  mode: null,
  agentId: null,
  mapId: null,
};

export const RANKED_MODE = "competitive";

function valueOf(row: MatchRow, field: keyof MatchFilter): string | null {
  return field === "mode"
    ? baseQueue(row.queue)
    : (row.summary?.[field] ?? null);
}

const FIELDS = Object.keys(NO_FILTER) as (keyof MatchFilter)[];

export function isFiltering(filter: MatchFilter): boolean {
  return FIELDS.some((field) => filter[field] !== null);
}

export function passes(row: MatchRow, filter: MatchFilter): boolean {
  return FIELDS.every(
    (field) => filter[field] === null || filter[field] === valueOf(row, field),
  );
}

/** Whether all of ranked play is in view, dodges too, which have no agent or map. */
export function includesRanked({ mode, agentId, mapId }: MatchFilter): boolean {
  return (mode ?? RANKED_MODE) === RANKED_MODE && !agentId && !mapId;
}

export interface FilterChoice {
  value: string;
  matches: number;
}

/** What one field can be set to under the other two, most played first. */
export function choicesFor(
  rows: readonly MatchRow[],
  filter: MatchFilter,
  field: keyof MatchFilter,
): FilterChoice[] {
  const others = { ...filter, [field]: null };
  const counts = new Map<string, number>();
  for (const row of rows) {
    const value = valueOf(row, field);
    if (value !== null && passes(row, others))
      counts.set(value, (counts.get(value) ?? 0) + 1);
  }
  return [...counts]
    .map(([value, matches]) => ({ value, matches }))
    .sort((a, b) => b.matches - a.matches);
}
