import * as v from "valibot";

import type { Game } from "../game";
import { Id, parseJson, readEach, readWire } from "../wire";

export interface PlayerName {
  name: string;
  tag: string;
}

const Text = v.pipe(v.nullish(v.string(), ""), v.trim());
const WireName = v.object({ Subject: Id, GameName: Text, TagLine: Text });

/** By player id. A hidden name is blank, or is not there at all. */
export async function fetchNames(
  game: Game,
  puuids: string[],
): Promise<Map<string, PlayerName>> {
  const { text } = await game.call({
    method: "PUT",
    path: "/name-service/v2/players",
    json: puuids,
  });
  const list = readWire(
    v.array(v.unknown()),
    parseJson(text, "names"),
    "names",
  );
  return new Map(
    readEach(WireName, list).read.map(({ Subject, GameName, TagLine }) => [
      Subject,
      { name: GameName, tag: TagLine },
    ]),
  );
}
