import {
  agentName,
  mapName,
  queueName,
  type Names,
} from "@companion/core/match/labels";
import type { MatchFilter } from "@companion/core/matches/filter";

interface FilterWords {
  title: string;
  all: string;
  nameOf(names: Names, value: string): string;
}

export const FILTER_WORDS: Record<keyof MatchFilter, FilterWords> = {
  mode: { title: "Mode", all: "All modes", nameOf: queueName },
  agentId: { title: "Agent", all: "All agents", nameOf: agentName },
  mapId: { title: "Map", all: "All maps", nameOf: mapName },
};
