import {
  weeklyMissions,
  type MissionLine,
} from "@companion/core/progress/missions";
import { passStanding, type PassStanding } from "@companion/core/progress/pass";

import type { Sync } from "../sync";
import { progressRecord } from "./records";

export interface MissionsView {
  missions: MissionLine[];
  pass: PassStanding | null;
  refillsAt: number | null;
  fetchedAt: number;
}

/** Null until both the player's progress and the catalog are on the phone. */
export async function readMissions(
  sync: Sync,
  accountId: string,
): Promise<MissionsView | null> {
  const [progress, catalog, game] = await Promise.all([
    sync.records.read(progressRecord(accountId)),
    sync.catalog.part("progress"),
    sync.catalog.part("game"),
  ]);
  if (!progress || !catalog || !game) return null;
  const now = sync.now();
  const { refillsAt, fetchedAt } = progress;
  return {
    missions: weeklyMissions(progress, catalog.missions, now),
    pass: passStanding(progress, catalog.passes, game.acts, now),
    refillsAt: refillsAt !== null && refillsAt > now ? refillsAt : null,
    fetchedAt,
  };
}
