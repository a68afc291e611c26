import * as v from "valibot";

import type { Act } from "@companion/core/catalog/catalog";

import type { Game } from "../game";
import { Id, parseJson, readEach, readWire, Time } from "../wire";
import { Entries } from "./fields";

export interface Seasons {
  acts: Act[];
  active: Act | null;
}

const WireAct = v.object({
  ID: Id,
  Name: v.string(),
  Type: v.literal("act"),
  StartTime: Time,
  EndTime: Time,
  IsActive: v.boolean(),
});

export function parseSeasons(text: string): Seasons {
  const what = "seasons";
  const wire = readWire(
    v.object({ Seasons: Entries }),
    parseJson(text, what),
    what,
  );
  const { read } = readEach(WireAct, wire.Seasons);
  const acts = read.map((act) => ({
    id: act.ID,
    name: act.Name,
    startsAt: act.StartTime,
    endsAt: act.EndTime,
  }));
  return { acts, active: acts[read.findIndex((act) => act.IsActive)] ?? null };
}

/** Riot's own list of acts, which knows of a new one before the catalog does. */
export async function fetchSeasons(game: Game): Promise<Seasons> {
  const path = "/content-service/v3/content";
  return parseSeasons((await game.call({ host: "shared", path })).text);
}
