import type { Recordings } from "../replay/recordings";

export interface RecordedMatch {
  file: string;
  id: string;
  startedAt: number;
  queue: string;
}

interface MatchFile {
  matchInfo: { matchId: string; gameStartMillis: number; queueID: string };
}

async function readMatches(recordings: Recordings): Promise<RecordedMatch[]> {
  const matches: RecordedMatch[] = [];
  for (const file of recordings.files) {
    if (!file.startsWith("matches/")) continue;
    const { matchInfo } = JSON.parse(await recordings.read(file)) as MatchFile;
    matches.push({
      file,
      id: matchInfo.matchId,
      startedAt: matchInfo.gameStartMillis,
      queue: matchInfo.queueID,
    });
  }
  return matches.sort((a, b) => b.startedAt - a.startedAt);
}

const listed = new WeakMap<Recordings, Promise<RecordedMatch[]>>();

/** The history that the folder's match files make, newest first. */
export function recordedMatches(
  recordings: Recordings,
): Promise<RecordedMatch[]> {
  const matches = listed.get(recordings) ?? readMatches(recordings);
  listed.set(recordings, matches);
  return matches;
}

export async function recordedRrUpdates(
  recordings: Recordings,
): Promise<object[]> {
  const file = "player/competitive-updates.json";
  if (!recordings.files.includes(file)) return [];
  return (JSON.parse(await recordings.read(file)) as { Matches: object[] })
    .Matches;
}
