import { uuidOf } from "./random";

export interface Player {
  puuid: string;
  gameName: string;
  tag: string;
  region: string;
}

const REGIONS = ["eu", "br", "na", "ap", "kr", "latam"];

export const SHARDS: Record<string, string> = { br: "na", latam: "na" };

export function makePlayers(seed: number, count: number): Player[] {
  return Array.from({ length: count }, (_, index) => ({
    puuid: uuidOf(`player/${seed}/${index}`),
    gameName: ["Demo Main", "Demo Alt"][index] ?? `Demo ${index + 1}`,
    tag: "DEMO",
    region: REGIONS[index % REGIONS.length] as string,
  }));
}
