import { riotError, type Answer } from "../http";
import type { Player } from "../players";

/** A folder of saved replies: storefronts/, matches/, player/ and catalog/. */
export interface Recordings {
  /** Paths inside the folder, such as "player/wallet.json". */
  files: string[];
  read(file: string): Promise<string>;
}

/** The player to whom a replay serves everything. */
export const RECORDED_PLAYER: Player = {
  puuid: "00000000-0000-5000-8000-000000000001",
  gameName: "Replay",
  tag: "DEMO",
  region: "eu",
};

export async function replayFile(
  recordings: Recordings,
  file: string,
): Promise<Answer> {
  return recordings.files.includes(file)
    ? { status: 200, body: await recordings.read(file) }
    : riotError(404, "RESOURCE_NOT_FOUND");
}

/** Reads the folder that `serveRecordings` serves. Undefined if there is none. */
export async function fetchRecordings(
  baseUrl: string,
): Promise<Recordings | undefined> {
  const index = await fetch(`${baseUrl}/index.json`);
  if (!index.ok) return undefined;
  return {
    files: (await index.json()) as string[],
    read: async (file) => (await fetch(`${baseUrl}/${file}`)).text(),
  };
}
